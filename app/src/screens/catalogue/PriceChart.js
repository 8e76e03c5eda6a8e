import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { Colors, Fonts } from '../../constants/theme';
import { parseDate, toDateString } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';

const CHART_HEIGHT = 160;
const LABEL_GAP = 28;
const PRICE_PADDING = 0.02;

const CHART_THEME = {
  background: Colors.card,
  plotBackground: Colors.card,
  grid: Colors.divider,
  axis: Colors.divider,
  text: Colors.textMuted,
  mutedText: Colors.textMuted,
  series: [Colors.primary],
  typography: { fontFamily: Fonts.regular, axisLabelSize: 11 },
};

const SERIES = [{ yKey: 'unitPrice', strokeWidth: 2.5, area: true }];

/** The padding keeps the axis labels of a steady price at least a cent apart. */
function getPriceDomain(points) {
  const prices = points.map((point) => point.unitPrice);
  const min = Math.max(Math.min(...prices) - PRICE_PADDING, 0);
  return { min, max: Math.max(...prices) + PRICE_PADDING, nice: true };
}

/** @param {{points: {date: string, unitPrice: number}[]}} props Two points or more, oldest first. */
export function PriceChart({ points }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const summary = t('history.summary', {
    firstPrice: format.unitPrice(points[0].unitPrice),
    firstDate: format.longDate(points[0].date),
    lastPrice: format.unitPrice(points.at(-1).unitPrice),
    lastDate: format.longDate(points.at(-1).date),
  });

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={summary}
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={points.map(({ date, unitPrice }) => ({ date: parseDate(date), unitPrice }))}
          xKey="date"
          series={SERIES}
          width={width}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          yDomain={getPriceDomain(points)}
          showDots={false}
          selectedIndex={points.length - 1}
          activeDot={{ fill: Colors.primary, stroke: Colors.card, radius: 5 }}
          showHorizontalGridLines
          labelStrategy="skip"
          labelMinGap={LABEL_GAP}
          formatXLabel={(date) => format.shortDate(toDateString(date))}
          formatYLabel={format.unitPrice}
          accessibilityLabel={summary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
});
