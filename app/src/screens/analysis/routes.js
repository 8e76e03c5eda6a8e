import { withPremium } from '../premium/withPremium';
import { AnalysisScreen } from './AnalysisScreen';
import { WasteScreen } from './WasteScreen';

export const analysisRoutes = [
  { name: 'Analysis', component: withPremium(AnalysisScreen, 'analysis') },
  { name: 'Waste', component: withPremium(WasteScreen, 'analysis') },
];
