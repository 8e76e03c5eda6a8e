import { StockCountScreen } from './StockCountScreen';
import { StockHistoryScreen } from './StockHistoryScreen';

export const stockRoutes = [
  { name: 'StockCount', component: StockCountScreen },
  { name: 'StockHistory', component: StockHistoryScreen },
];
