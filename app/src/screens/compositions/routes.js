import { CompositionEditorScreen } from './CompositionEditorScreen';

export const compositionsRoutes = [
  { name: 'CompositionEditor', component: CompositionEditorScreen },
];
