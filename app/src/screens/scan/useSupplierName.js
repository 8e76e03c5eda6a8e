import { listSuppliers } from '../../db/supplierRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** Returns the name of the review's existing or new supplier, or an empty string. */
export function useSupplierName({ supplierId, newSupplierName }) {
  const { data: suppliers = [] } = useStoreQuery(['suppliers'], listSuppliers);
  if (supplierId === null) return newSupplierName;
  return suppliers.find(({ id }) => id === supplierId)?.name ?? '';
}
