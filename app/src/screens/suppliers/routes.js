import { SupplierFormScreen } from './SupplierFormScreen';
import { SuppliersScreen } from './SuppliersScreen';

export const suppliersRoutes = [
  { name: 'Suppliers', component: SuppliersScreen },
  { name: 'SupplierForm', component: SupplierFormScreen },
];
