import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwitchRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function TaxAddedSwitch({ mapping, onChange }) {
  const { t } = useTranslation('till');
  const { taxTerms } = useFormat();

  return (
    <SwitchRow
      title={t('formats.isTaxAdded', taxTerms)}
      subtitle={t('formats.isTaxAddedHint', taxTerms)}
      value={mapping.isTaxAdded}
      onChange={(isTaxAdded) => onChange({ ...mapping, isTaxAdded })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
