import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowCard } from '../../components';
import { useEntitlement } from '../../hooks/useEntitlement';
import { FEATURE_ICONS } from './premiumFeatures';

/** Without premium, replaces `children` with a card that opens the Paywall. */
export function PremiumGate({ feature, children }) {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const { isPremium } = useEntitlement();
  if (isPremium) return children;

  return (
    <RowCard>
      <ListRow
        icon={FEATURE_ICONS[feature]}
        iconTone="primary"
        title={t(`features.${feature}.title`)}
        subtitle={t(`features.${feature}.description`)}
        trailing={<Badge label={t('title')} tone="primary" icon="lock-closed" />}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </RowCard>
  );
}
