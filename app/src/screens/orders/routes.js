import { withPremium } from '../premium/withPremium';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrderFormScreen } from './OrderFormScreen';
import { OrderHistoryScreen } from './OrderHistoryScreen';

// Sent orders stay visible, and can be received, after premium lapses.
export const ordersRoutes = [
  { name: 'OrderForm', component: withPremium(OrderFormScreen, 'orderForm') },
  { name: 'OrderHistory', component: OrderHistoryScreen },
  { name: 'OrderDetail', component: OrderDetailScreen },
];
