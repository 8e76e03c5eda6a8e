import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ContactDetailsScreen } from './ContactDetailsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'ContactDetails', component: ContactDetailsScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'VerifyEmail', component: VerifyEmailScreen },
];
