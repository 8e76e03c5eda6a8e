import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { TextField } from '../../components';
import { CountryFields } from './fields/CountryFields';

export function ShopFields() {
  const { t } = useTranslation('setup');
  const { control } = useFormContext();

  return (
    <>
      <TextField
        control={control}
        name="shopName"
        label={t('shopName')}
        icon="storefront-outline"
        autoCapitalize="words"
        limits={fieldLimits.ContactDetails.shopName}
      />
      <CountryFields />
    </>
  );
}
