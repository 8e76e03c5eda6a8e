import { RemindersScreen } from './RemindersScreen';

export const remindersRoutes = [{ name: 'Reminders', component: RemindersScreen }];
