import { PaywallScreen } from './PaywallScreen';

export const premiumRoutes = [{ name: 'Paywall', component: PaywallScreen }];
