import { PriceImpactScreen } from './PriceImpactScreen';
import { PurchaseDetailScreen } from './PurchaseDetailScreen';
import { PurchaseFormScreen } from './PurchaseFormScreen';
import { PurchasesScreen } from './PurchasesScreen';

export const purchasesRoutes = [
  { name: 'Purchases', component: PurchasesScreen },
  { name: 'PurchaseDetail', component: PurchaseDetailScreen },
  { name: 'PurchaseForm', component: PurchaseFormScreen },
  { name: 'PriceImpact', component: PriceImpactScreen },
];
