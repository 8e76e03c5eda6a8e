import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { TextField } from '../../components';

const LIMITS = fieldLimits.SignUpRequest.password;

export function NewPasswordField(props) {
  const { t } = useTranslation('auth');

  // The server counts `maxLength` in UTF-8 bytes, which is bcrypt's limit.
  function validateByteLength(password) {
    const byteLength = new TextEncoder().encode(password).length;
    return byteLength <= LIMITS.maxLength || t('fields.passwordTooLong');
  }

  return (
    <TextField
      type="newPassword"
      icon="lock-closed-outline"
      hint={t('fields.passwordHint', { count: LIMITS.minLength })}
      limits={LIMITS}
      validate={validateByteLength}
      isRequired
      {...props}
    />
  );
}
