import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { EmptyState, QueryView, Screen } from '../../components';
import { loadCompositionList } from '../../db/compositions/loadCompositionList';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { CompositionList } from './CompositionList';

export function CompositionsScreen({ navigation }) {
  const { t } = useTranslation('compositions');
  const query = useStoreQuery(['compositionList'], loadCompositionList);
  const hasCompositions = query.data?.compositions.length > 0;

  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate('CompositionEditor'),
  };
  const starterAction = {
    label: t('list.openStarterCatalogue'),
    onPress: () => navigation.navigate('StarterCatalogue'),
  };
  const eventsAction = {
    label: t('list.events'),
    icon: 'calendar-outline',
    onPress: () => navigation.navigate('Events'),
  };

  function renderContent({ compositions, hasItems }) {
    if (hasCompositions) return <CompositionList compositions={compositions} />;
    return (
      <EmptyState
        picture={<EmptyPicture name="compositions" />}
        title={t('list.emptyTitle')}
        message={t(hasItems ? 'list.empty' : 'list.emptyCatalogue')}
        action={hasItems ? addAction : starterAction}
        secondaryAction={hasItems ? undefined : addAction}
      />
    );
  }

  return (
    <Screen
      title={t('list.title')}
      action={eventsAction}
      addAction={hasCompositions ? addAction : undefined}
      isScrollable={!hasCompositions}
    >
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
