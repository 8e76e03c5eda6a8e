import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, Screen, SectionHeader } from '../../components';
import { ShopCard } from './ShopCard';

const MENU_GROUPS = {
  figures: [
    { routeName: 'Analysis', icon: 'stats-chart', tone: 'primary' },
    { routeName: 'FixedCosts', icon: 'wallet', tone: 'warning' },
    { routeName: 'Exports', icon: 'document-text', tone: 'good' },
  ],
  shop: [
    { routeName: 'Suppliers', icon: 'storefront', tone: 'good' },
    { routeName: 'Reminders', icon: 'notifications', tone: 'warning' },
  ],
  app: [
    { routeName: 'Paywall', icon: 'sparkles', tone: 'primary' },
    { routeName: 'Settings', icon: 'settings', tone: 'neutral' },
  ],
};

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');

  return (
    <Screen title={t('tabs.More')}>
      <ShopCard
        onAccountPress={() => navigation.navigate('Account')}
        onSyncPress={() => navigation.navigate('SyncStatus')}
      />
      {Object.entries(MENU_GROUPS).map(([groupName, entries]) => (
        <Fragment key={groupName}>
          <SectionHeader title={t(`groups.${groupName}`)} />
          <RowCard>
            {entries.map(({ routeName, icon, tone }) => (
              <ListRow
                key={routeName}
                icon={icon}
                iconTone={tone}
                title={t(`menu.${routeName}.title`)}
                subtitle={t(`menu.${routeName}.subtitle`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </Screen>
  );
}
