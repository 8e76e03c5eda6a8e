import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSettings } from '../../context/SettingsContext';
import { roundMoney } from '../../domain/rounding';
import { createSaleDraft, getSellingPrice } from '../../domain/saleDraft';
import { getVatRate } from '../../domain/tax';

/** Returns null when there is no composition, or when it has no price yet. */
function getListPrice(composition) {
  const price = composition?.pricing ? getSellingPrice(composition.pricing) : 0;
  return price > 0 ? price : null;
}

/**
 * `useForm` for a SaleDraft, whose total follows the quantity until the user types one.
 * Changing the composition of a stored sale leaves its total alone, since that was paid.
 */
export function useSaleForm({ sale, composition: initialComposition, today }) {
  const settings = useSettings();
  const newSale = {
    compositionId: initialComposition?.id,
    totalTTC: getListPrice(initialComposition),
    date: today,
    vatRate: getVatRate(settings),
  };
  const form = useForm({ defaultValues: createSaleDraft(sale ?? newSale) });
  const [composition, setComposition] = useState(initialComposition);
  const [isTotalTyped, setIsTotalTyped] = useState(false);

  function getUnitPrice(selectedComposition) {
    const { qty, totalTTC } = form.formState.defaultValues;
    if (sale) return qty > 0 ? totalTTC / qty : null;
    return getListPrice(selectedComposition);
  }

  function prefillTotal(unitPrice, qty) {
    if (isTotalTyped || unitPrice === null) return;
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('totalTTC', roundMoney(unitPrice * qty), options);
  }

  function selectComposition(selectedComposition) {
    setComposition(selectedComposition);
    form.setValue('compositionId', selectedComposition?.id ?? null, { shouldDirty: true });
    prefillTotal(getUnitPrice(selectedComposition), form.getValues('qty'));
  }

  return {
    ...form,
    composition,
    selectComposition,
    handleQtyChange: (qty) => prefillTotal(getUnitPrice(composition), qty),
    handleTotalChange: (totalTTC) => setIsTotalTyped(totalTTC !== null),
  };
}
