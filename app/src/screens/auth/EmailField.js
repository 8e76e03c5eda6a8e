import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { TextField } from '../../components';

export function EmailField(props) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="email"
      type="email"
      icon="mail-outline"
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      limits={fieldLimits.SignUpRequest.email}
      isRequired
      {...props}
    />
  );
}
