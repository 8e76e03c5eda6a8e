import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { TextField } from '../../components';

const CODE_LENGTH = fieldLimits.ConfirmEmailRequest.code.maxLength;

/** A code pasted from an e-mail may bring spaces with it. */
export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

export function CodeField(props) {
  const { t } = useTranslation('auth');

  function validateCode(code) {
    const isComplete = extractDigits(code).length === CODE_LENGTH;
    return isComplete || t('fields.codeFormat', { count: CODE_LENGTH });
  }

  return (
    <TextField
      name="code"
      type="code"
      icon="keypad-outline"
      label={t('fields.code')}
      validate={validateCode}
      {...props}
    />
  );
}
