import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLanguage } from '../../hooks/useLanguage';

// Not translated, so that a user can find their language from the other one.
const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const { language, setLanguage } = useLanguage();
  const { choose } = useDialog();
  const showError = useErrorToast();

  async function chooseLanguage() {
    const options = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
      value,
      label,
      icon: value === language ? 'radio-button-on' : 'radio-button-off',
    }));
    const chosenLanguage = await choose({ title: t('language'), options });
    if (!chosenLanguage) return;
    await setLanguage(chosenLanguage).catch(showError);
  }

  return (
    <ListRow
      icon="language"
      iconTone="neutral"
      title={t('language')}
      subtitle={LANGUAGE_NAMES[language]}
      onPress={chooseLanguage}
    />
  );
}
