import { useTranslation } from 'react-i18next';
import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, EmptyState, QueryView, Screen } from '../../components';
import { loadAnalysis } from '../../db/analysis/loadAnalysis';
import { usePeriodQuery } from '../../hooks/usePeriodQuery';
import { PeriodSelector } from '../dashboard/PeriodSelector';
import { MarginCard } from './MarginCard';
import { RankingRow } from './RankingRow';
import { UnrankedRow } from './UnrankedRow';

const getEntryKey = (entry) => entry.compositionId ?? entry.kind;

export function AnalysisScreen({ navigation, route }) {
  const { t } = useTranslation('analysis');
  const { query, selection } = usePeriodQuery('analysis', loadAnalysis, route.params?.period);
  const wasteAction = {
    label: t('waste.title'),
    icon: 'trash-outline',
    onPress: () => navigation.navigate('Waste', { period: selection.period }),
  };

  return (
    <Screen title={t('title')} action={wasteAction} isScrollable={false}>
      <QueryView query={query}>
        {(analysis) => (
          <CardList
            header={
              <>
                <PeriodSelector {...selection} />
                {analysis.saleCount > 0 && <MarginCard analysis={analysis} />}
              </>
            }
            sections={[
              { title: t('ranking.title'), items: analysis.ranking },
              { title: t('unranked.title'), items: analysis.unrankedGroups },
            ]}
            getKey={getEntryKey}
            renderItem={(entry) =>
              entry.compositionId ? (
                <RankingRow entry={entry} highestMargin={analysis.ranking[0].margin} />
              ) : (
                <UnrankedRow group={entry} />
              )
            }
            empty={
              <EmptyState
                picture={<EmptyPicture name="sales" />}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Sales' }),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
