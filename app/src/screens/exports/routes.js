import { withPremium } from '../premium/withPremium';
import { AccountCodesScreen } from './AccountCodesScreen';
import { ExportsScreen } from './ExportsScreen';

export const exportsRoutes = [
  { name: 'Exports', component: withPremium(ExportsScreen, 'exports') },
  { name: 'AccountCodes', component: withPremium(AccountCodesScreen, 'exports') },
];
