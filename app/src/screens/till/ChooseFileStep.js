import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { Badge, Banner, Button, EmptyState, ListRow, RowCard, Screen } from '../../components';
import { countUnlinkedSales } from '../../db/till/unlinkedSales';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { TaskProgress } from './TaskProgress';

export function ChooseFileStep({ error, progress, onPickFile }) {
  const { t } = useTranslation('till');
  const navigation = useNavigation();
  const { data: unlinkedCount } = useStoreQuery(['unlinkedSaleCount'], countUnlinkedSales);

  const footer = progress ? (
    <TaskProgress progress={progress} />
  ) : (
    <Button icon="document-text-outline" label={t('choose.action')} onPress={onPickFile} />
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {error ? <Banner tone="error" title={t('choose.refused')} message={error} /> : null}
      <EmptyState
        picture={<EmptyPicture name="sales" size={120} />}
        title={t('choose.title')}
        message={t('choose.message')}
      />
      <RowCard>
        <ListRow
          icon="link-outline"
          title={t('linking.title')}
          subtitle={t('choose.linkingHint')}
          trailing={
            unlinkedCount > 0 && (
              <Badge tone="warning" label={t('sales', { count: unlinkedCount })} />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('TillLinking')}
        />
        <ListRow
          icon="time-outline"
          title={t('imports.title')}
          subtitle={t('choose.importsHint')}
          onPress={() => navigation.navigate('TillImports')}
        />
      </RowCard>
    </Screen>
  );
}
