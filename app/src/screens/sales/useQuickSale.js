import { useNavigation } from '@react-navigation/native';

import { getSellingPrice } from '../../domain/saleDraft';
import { useSaleRecording } from './useSaleRecording';

/** Adds `sellComposition(composition)`, which records one unit at its displayed price. */
export function useQuickSale() {
  const navigation = useNavigation();
  const { recordSale, ...recording } = useSaleRecording();

  function sellComposition({ id: compositionId, pricing }) {
    const totalTTC = getSellingPrice(pricing);
    // A composition with no price yet needs a typed total.
    if (totalTTC === 0) navigation.navigate('SaleForm', { compositionId });
    else recordSale({ compositionId, totalTTC });
  }

  return { ...recording, sellComposition };
}
