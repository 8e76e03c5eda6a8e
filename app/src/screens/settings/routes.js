import { SettingsScreen } from './SettingsScreen';
import { SettingsSectionScreen } from './SettingsSectionScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'SettingsSection', component: SettingsSectionScreen },
];
