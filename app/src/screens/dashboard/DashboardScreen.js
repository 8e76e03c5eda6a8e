import { StyleSheet } from 'react-native';
import { Columns, QueryView, Screen } from '../../components';
import { Spacing } from '../../constants/theme';
import { loadPeriodResult } from '../../db/dashboard/loadPeriodResult';
import { usePeriodQuery } from '../../hooks/usePeriodQuery';
import { UpcomingEvents } from '../events/UpcomingEvents';
import { SyncBanner } from '../sync/SyncBanner';
import { FirstSteps } from './FirstSteps';
import { GaugeCard } from './GaugeCard';
import { LowStockCard } from './LowStockCard';
import { NetInPocketCard } from './NetInPocketCard';
import { PeriodSelector } from './PeriodSelector';
import { SeasonalSection } from './SeasonalSection';
import { useShopOverview } from './useShopOverview';

export function DashboardScreen() {
  const { query, selection } = usePeriodQuery('periodResult', loadPeriodResult);
  const overviewQuery = useShopOverview();

  return (
    <Screen>
      <PeriodSelector {...selection} style={styles.header} />
      <SyncBanner />
      <QueryView query={query}>
        {(result) => (
          <>
            <GaugeCard result={result} />
            <QueryView query={overviewQuery}>
              {({ firstSteps, stockCounts, seasonalItems, promotions }) => (
                <>
                  {firstSteps && <FirstSteps steps={firstSteps} onHide={overviewQuery.refetch} />}
                  <Columns>
                    <NetInPocketCard result={result} />
                    <LowStockCard {...stockCounts} />
                  </Columns>
                  <UpcomingEvents />
                  <SeasonalSection items={seasonalItems} promotions={promotions} />
                </>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Puts the gauge where the other tabs' content starts.
  header: { marginBottom: -Spacing.md / 2 },
});
