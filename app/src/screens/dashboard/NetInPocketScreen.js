import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowCard, Screen, SegmentedControl } from '../../components';
import { loadPeriodResult } from '../../db/dashboard/loadPeriodResult';
import { usePeriodQuery } from '../../hooks/usePeriodQuery';
import { NetStatement } from './NetStatement';
import { PeriodSelector } from './PeriodSelector';
import { UnlinkedSalesLink } from './UnlinkedSalesLink';

export function NetInPocketScreen({ navigation, route }) {
  const { t } = useTranslation('dashboard');
  const { query, selection } = usePeriodQuery(
    'periodResult',
    loadPeriodResult,
    route.params?.period,
  );
  const [isProjected, setIsProjected] = useState(false);

  return (
    <Screen title={t('net.title')}>
      <PeriodSelector {...selection} />
      <QueryView query={query}>
        {({ period, statement, projectedStatement, estimatedSharePct, hasFixedCosts }) => (
          <>
            {projectedStatement && (
              <SegmentedControl
                label={t('net.view')}
                options={[
                  { value: false, label: t('net.soFar') },
                  { value: true, label: t('gauge.projection') },
                ]}
                value={isProjected}
                onChange={setIsProjected}
              />
            )}
            {isProjected && projectedStatement ? (
              <NetStatement statement={projectedStatement} period={period} isProjected />
            ) : (
              <NetStatement statement={statement} period={period} />
            )}
            <UnlinkedSalesLink sharePct={estimatedSharePct} />
            <RowCard>
              <ListRow
                icon="wallet"
                iconTone="warning"
                title={t(hasFixedCosts ? 'net.editFixedCosts' : 'addFixedCosts')}
                onPress={() => navigation.navigate('FixedCosts')}
              />
              <ListRow
                icon="settings"
                title={t('net.editRates')}
                onPress={() => navigation.navigate('Settings')}
              />
            </RowCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
