import fieldLimits from '../../api/fieldLimits.json';
import { TextField } from '../../components';

/** The account's existing password. */
export function PasswordField(props) {
  return (
    <TextField
      name="password"
      type="password"
      icon="lock-closed-outline"
      limits={fieldLimits.SignInRequest.password}
      isRequired
      {...props}
    />
  );
}
