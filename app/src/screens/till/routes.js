import { TillImportScreen } from './TillImportScreen';
import { TillImportsScreen } from './TillImportsScreen';
import { TillLinkingScreen } from './TillLinkingScreen';

export const tillRoutes = [
  { name: 'TillImport', component: TillImportScreen },
  { name: 'TillImports', component: TillImportsScreen },
  { name: 'TillLinking', component: TillLinkingScreen },
];
