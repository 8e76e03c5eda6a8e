import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { AppText, Button, Row } from '../../components';
import { findNumberError } from '../../components/fields/findLimitError';
import { getUnitCost } from '../../domain/prices';
import { useFormat } from '../../hooks/useFormat';

/** Returns null while the draft has no price, or holds a value out of range. */
function getDraftUnitCost({ packPrice, unitsPerPack, lossPct }, estimate) {
  const price = packPrice === null ? estimate : { packPrice, unitsPerPack };
  const isInvalid =
    packPrice < 0 ||
    findNumberError(unitsPerPack, fieldLimits.Item.unitsPerPack) ||
    findNumberError(lossPct ?? 0, fieldLimits.Item.lossPct);
  return price && !isInvalid ? getUnitCost(price, lossPct ?? 0) : null;
}

/** The live cost of one stem or piece, above the submit button. */
export function ItemFormFooter({ control, estimate, submitLabel, onSubmit }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const draft = useWatch({ control });
  return (
    <>
      <Row isSpread>
        <AppText variant="label" tone="secondary">
          {t(`unitCost.${draft.unit}`)}
        </AppText>
        <AppText variant="figure" aria-live="polite">
          {format.unitPrice(getDraftUnitCost(draft, estimate))}
        </AppText>
      </Row>
      <Button label={submitLabel} onPress={onSubmit} />
    </>
  );
}
