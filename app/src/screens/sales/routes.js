import { RecalculateCostsScreen } from './RecalculateCostsScreen';
import { SaleFormScreen } from './SaleFormScreen';
import { SalesHistoryScreen } from './SalesHistoryScreen';

export const salesRoutes = [
  { name: 'SaleForm', component: SaleFormScreen },
  { name: 'SalesHistory', component: SalesHistoryScreen },
  { name: 'RecalculateCosts', component: RecalculateCostsScreen },
];
