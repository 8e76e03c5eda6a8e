import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useStarterCatalogue } from './useStarterCatalogue';

/** Imports the whole starter catalogue in one tap. */
export function ImportStarterButton() {
  const { t } = useTranslation('catalogue');
  const { starterItems, importItems } = useStarterCatalogue();
  return (
    <Button
      icon="flower-outline"
      label={t('starter.addWhole')}
      onPress={() => importItems(starterItems)}
    />
  );
}
