import { useNavigation } from '@react-navigation/native';
import { countUnlinkedSales } from '../../db/till/unlinkedSales';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/**
 * Returns a function that opens the screen where sales with an estimated cost are linked:
 * TillLinking lists imported sales only, and a manual sale is edited from SalesHistory.
 */
export function useOpenUnlinkedSales() {
  const navigation = useNavigation();
  const { data: importedSaleCount } = useStoreQuery(['unlinkedSaleCount'], countUnlinkedSales);
  return () => navigation.navigate(importedSaleCount === 0 ? 'SalesHistory' : 'TillLinking');
}
