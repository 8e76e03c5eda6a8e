import { SyncStatusScreen } from './SyncStatusScreen';

export const syncRoutes = [{ name: 'SyncStatus', component: SyncStatusScreen }];
