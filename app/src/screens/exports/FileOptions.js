import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OptionCard, SectionHeader, SelectInput, TextLink } from '../../components';
import { CSV_DIALECTS } from '../../documents/csv';

const FORMS = ['list', 'journal'];

export function FileOptions({ options, onChange }) {
  const { t } = useTranslation('exports');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('file')} />
      {FORMS.map((form) => (
        <OptionCard
          key={form}
          title={t(`forms.${form}.title`)}
          description={t(`forms.${form}.description`)}
          isSelected={options.form === form}
          onPress={() => onChange({ ...options, form })}
        />
      ))}
      {options.form === 'journal' && (
        <TextLink
          label={t('codes.open')}
          icon="create-outline"
          onPress={() => navigation.navigate('AccountCodes')}
        />
      )}
      <SelectInput
        label={t('dialect')}
        options={Object.keys(CSV_DIALECTS).map((value) => ({
          value,
          label: t(`dialects.${value}`),
        }))}
        value={options.dialect}
        onChange={(dialect) => onChange({ ...options, dialect })}
      />
    </>
  );
}
