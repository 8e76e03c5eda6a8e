import { FixedCostAssistantScreen } from './FixedCostAssistantScreen';
import { FixedCostFormScreen } from './FixedCostFormScreen';
import { FixedCostsScreen } from './FixedCostsScreen';

export const fixedCostsRoutes = [
  { name: 'FixedCosts', component: FixedCostsScreen },
  { name: 'FixedCostForm', component: FixedCostFormScreen },
  { name: 'FixedCostAssistant', component: FixedCostAssistantScreen },
];
