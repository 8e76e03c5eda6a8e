import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, SectionHeader } from '../../components';
import { FEATURE_ICONS } from './premiumFeatures';

export function BenefitList() {
  const { t } = useTranslation('premium');

  return (
    <>
      <SectionHeader title={t('benefits')} />
      <RowCard>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <ListRow
            key={feature}
            icon={icon}
            iconTone="primary"
            title={t(`features.${feature}.title`)}
            subtitle={t(`features.${feature}.description`)}
          />
        ))}
      </RowCard>
    </>
  );
}
