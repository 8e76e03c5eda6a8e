import { withPremium } from '../premium/withPremium';
import { InvoiceScanScreen } from './InvoiceScanScreen';

export const scanRoutes = [
  { name: 'InvoiceScan', component: withPremium(InvoiceScanScreen, 'invoiceScan') },
];
