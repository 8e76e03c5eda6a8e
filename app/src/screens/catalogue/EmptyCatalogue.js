import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { EmptyState, Screen } from '../../components';
import { useStarterCatalogue } from './useStarterCatalogue';

export function EmptyCatalogue() {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const { starterItems, importItems } = useStarterCatalogue();
  return (
    <Screen
      title={t('title')}
      addAction={{ label: t('add'), onPress: () => navigation.navigate('ItemForm') }}
    >
      <EmptyState
        picture={<EmptyPicture name="catalogue" />}
        title={t('empty.title')}
        message={t('empty.message', { count: starterItems.length })}
        action={{ label: t('starter.addWhole'), onPress: () => importItems(starterItems) }}
        secondaryAction={{
          label: t('empty.choose'),
          onPress: () => navigation.navigate('StarterCatalogue'),
        }}
      />
    </Screen>
  );
}
