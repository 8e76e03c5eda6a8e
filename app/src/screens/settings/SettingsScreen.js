import { useTranslation } from 'react-i18next';
import appPackage from '../../../package.json';
import { AppText, ListRow, RowCard, Screen, SectionHeader } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';
import { LeaveAccountCard } from '../account/LeaveAccountCard';
import { LanguageRow } from './LanguageRow';
import { SETTINGS_SECTIONS } from './settingsSections';
import { summarizeSettings } from './summarizeSettings';

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation('settings');
  const { account } = useAuth();
  const format = useFormat();
  const summaries = summarizeSettings(useSettings(), {
    t,
    format,
    language: i18n.resolvedLanguage,
  });

  function renderSectionRow(name) {
    return (
      <ListRow
        key={name}
        icon={SETTINGS_SECTIONS[name].icon}
        iconTone={SETTINGS_SECTIONS[name].tone}
        title={t(`sections.${name}.title`, { tax: format.taxName })}
        subtitle={summaries[name]}
        onPress={() => navigation.navigate('SettingsSection', { name })}
      />
    );
  }

  return (
    <Screen title={t('title')}>
      <SectionHeader title={t('groups.prices')} />
      <RowCard>{['tax', 'pricing', 'categoryPricing', 'labour'].map(renderSectionRow)}</RowCard>
      <SectionHeader title={t('groups.figures')} />
      <RowCard>
        {['contributions', 'gauge'].map(renderSectionRow)}
        <ListRow
          icon="calculator"
          iconTone="warning"
          title={t('recalculate.title')}
          subtitle={t('recalculate.subtitle')}
          onPress={() => navigation.navigate('RecalculateCosts')}
        />
      </RowCard>
      <SectionHeader title={t('groups.account')} />
      <RowCard>
        <ListRow
          icon="person"
          iconTone="neutral"
          title={t('account:title')}
          subtitle={account.email}
          onPress={() => navigation.navigate('Account')}
        />
        <LanguageRow />
      </RowCard>
      <LeaveAccountCard />
      <AppText variant="caption" tone="muted" align="center">
        {t('version', { version: appPackage.version })}
      </AppText>
    </Screen>
  );
}
