import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Stat } from '../../components';
import { getQuoteTotalLabel } from '../../documents/listQuoteTotalRows';
import { useFormat } from '../../hooks/useFormat';

/** The live total beside the button of `action`. It shows no margin, since the client may be watching. */
export function QuoteTotalBar({ quote, action }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  return (
    <Row isSpread>
      <Stat label={getQuoteTotalLabel({ t, format }, quote)} value={format.money(quote.totalTTC)} />
      <Button {...action} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 120 },
});
