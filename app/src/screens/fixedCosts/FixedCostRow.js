import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, SwipeRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getPresetIcon } from './getPresetIcon';

export function FixedCostRow({ fixedCost, onDelete }) {
  const { t } = useTranslation('fixedCosts');
  const format = useFormat();
  const navigation = useNavigation();
  const { id, label, amount, frequency, presetKey, monthlyAmount } = fixedCost;
  const deleteAction = {
    label: t('actions.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onDelete(fixedCost),
  };

  return (
    <SwipeRow itemId={id} title={label} actions={[deleteAction]}>
      <ListRow
        icon={getPresetIcon(presetKey)}
        iconTone="primary"
        title={label}
        subtitle={frequency !== 'month' && t('monthly', { amount: format.money(monthlyAmount) })}
        value={format.money(amount)}
        trailing={
          <AppText variant="caption" tone="muted">
            {t(`perPeriod.${frequency}`)}
          </AppText>
        }
        onPress={() => navigation.navigate('FixedCostForm', { id })}
      />
    </SwipeRow>
  );
}
