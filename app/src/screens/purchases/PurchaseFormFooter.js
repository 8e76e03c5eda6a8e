import { useTranslation } from 'react-i18next';

import { AppText, Button, Columns, Row } from '../../components';
import { getPurchaseTotal } from '../../domain/purchases';
import { useFormat } from '../../hooks/useFormat';
import { useTotalLabel } from './useTotalLabel';

export function PurchaseFormFooter({ draft, isConfirmed, isSubmitting, onConfirm, onSaveDraft }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const totalLabel = useTotalLabel();

  return (
    <>
      <Row isSpread isWrapping>
        <AppText variant="label" tone="muted">
          {totalLabel}
        </AppText>
        <AppText variant="figure">{format.money(getPurchaseTotal(draft))}</AppText>
      </Row>
      <Columns>
        {!isConfirmed && (
          <Button
            variant="outline"
            label={t('form.saveDraft')}
            isDisabled={isSubmitting}
            onPress={onSaveDraft}
          />
        )}
        <Button
          label={t(isConfirmed ? 'actions.save' : 'form.confirm')}
          isDisabled={isSubmitting}
          onPress={onConfirm}
        />
      </Columns>
    </>
  );
}
