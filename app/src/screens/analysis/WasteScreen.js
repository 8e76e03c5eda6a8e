import { useTranslation } from 'react-i18next';
import { EmptyPicture } from '../../artwork/EmptyPicture';
import { AppText, CardList, EmptyState, QueryView, Screen } from '../../components';
import { loadWaste } from '../../db/analysis/loadWaste';
import { MIN_SAMPLE_QTY } from '../../domain/waste';
import { usePeriodQuery } from '../../hooks/usePeriodQuery';
import { PeriodSelector } from '../dashboard/PeriodSelector';
import { useAdoptLoss } from './useAdoptLoss';
import { WasteRow } from './WasteRow';
import { WasteSummary } from './WasteSummary';

const getItemId = (entry) => entry.item.id;

export function WasteScreen({ navigation, route }) {
  const { t } = useTranslation('analysis');
  const { query, selection } = usePeriodQuery('waste', loadWaste, route.params?.period);
  const adoptLoss = useAdoptLoss();

  return (
    <Screen title={t('waste.title')} isScrollable={false}>
      <QueryView query={query}>
        {(waste) => (
          <CardList
            header={
              <>
                <PeriodSelector {...selection} />
                {waste.entries.length > 0 && <WasteSummary waste={waste} />}
              </>
            }
            sections={[{ title: t('waste.listTitle'), items: waste.entries }]}
            getKey={getItemId}
            renderItem={(entry) => <WasteRow entry={entry} onAdopt={() => adoptLoss(entry)} />}
            footer={
              waste.entries.length > 0 && (
                <AppText variant="caption" tone="muted">
                  {t('waste.method', { minimumQty: MIN_SAMPLE_QTY })}
                </AppText>
              )
            }
            empty={
              <EmptyState
                picture={<EmptyPicture name="stock" />}
                title={t('waste.empty.title')}
                message={t('waste.empty.message')}
                action={{
                  label: t('waste.empty.action'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Stock' }),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
