import { NetInPocketScreen } from './NetInPocketScreen';
import { SeasonalScreen } from './SeasonalScreen';

export const dashboardRoutes = [
  { name: 'NetInPocket', component: NetInPocketScreen },
  { name: 'Seasonal', component: SeasonalScreen },
];
