import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, Columns, MarginBadge, Stat } from '../../components';
import { isOpenEvent } from '../../domain/events';
import { buildUpdatedQuote, isLineLocked } from '../../domain/quote';
import { useFormat } from '../../hooks/useFormat';

/** The margin after labour: today's, beside the quoted one once prices are locked. */
export function MarginCard({ event, quote, costing, onUpdatePrices }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const isLocked = event.lines.some(isLineLocked);
  const isOpen = isOpenEvent(event);
  const updatedQuote = isOpen ? buildUpdatedQuote(costing, event) : null;
  const marginKeys = [isLocked && 'quotedMargin', (isOpen || !isLocked) && 'currentMargin'];

  return (
    <Card>
      <Columns>
        {marginKeys.filter(Boolean).map((key) => (
          <View key={key} testID={key}>
            <Stat
              label={t(`margin.${key}`)}
              value={format.money(quote[key].amount)}
              tone={quote[key].amount < 0 ? 'error' : 'default'}
            />
            <MarginBadge marginPct={quote[key].pct} />
          </View>
        ))}
      </Columns>
      {isOpen && (
        <AppText variant="caption" tone="muted">
          {t(isLocked ? 'margin.locked' : 'margin.unlocked', {
            context: updatedQuote ? 'changed' : undefined,
          })}
        </AppText>
      )}
      {updatedQuote && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('updatePrices.action')}
          onPress={() => onUpdatePrices(updatedQuote)}
        />
      )}
    </Card>
  );
}
