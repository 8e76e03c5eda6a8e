import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { TextField } from '../../components';

export function SupplierFields({ form: { control, setFocus }, autoFocus }) {
  const { t } = useTranslation('suppliers');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        limits={fieldLimits.Supplier.name}
        isRequired
        autoFocus={autoFocus}
        autoCapitalize="words"
        onNext={() => setFocus('contact')}
      />
      <TextField
        control={control}
        name="contact"
        label={t('form.contact')}
        placeholder={t('form.contactPlaceholder')}
        limits={fieldLimits.Supplier.contact}
        onNext={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        type="email"
        autoComplete="off"
        label={t('form.email')}
        hint={t('form.emailHint')}
        limits={fieldLimits.Supplier.email}
      />
    </>
  );
}
