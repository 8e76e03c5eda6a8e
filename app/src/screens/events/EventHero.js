import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, HeroCard, Icon, Row, Stat } from '../../components';
import { Spacing } from '../../constants/theme';
import { getQuoteTotalLabel } from '../../documents/listQuoteTotalRows';
import { useFormat } from '../../hooks/useFormat';
import { StatusSteps } from './StatusSteps';

export function EventHero({ event, quote }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const facts = [
    { icon: 'calendar-outline', text: format.longDate(event.date) },
    { icon: 'person-outline', text: event.client },
    { icon: 'location-outline', text: event.venue },
  ].filter(({ text }) => text);

  return (
    <HeroCard testID="event-hero">
      <View style={styles.facts}>
        <AppText role="heading" variant="figureSmall" tone="onPrimary">
          {event.name}
        </AppText>
        {facts.map(({ icon, text }) => (
          <Row key={icon} gap={Spacing.sm}>
            <Icon name={icon} size={16} tone="onPrimaryMuted" />
            <AppText variant="bodySmall" tone="onPrimaryMuted" style={styles.fact}>
              {text}
            </AppText>
          </Row>
        ))}
      </View>
      <Stat
        size="large"
        tone="onPrimary"
        label={getQuoteTotalLabel({ t, format }, quote)}
        value={format.money(quote.totalTTC)}
      />
      {event.status === 'cancelled' ? (
        <Badge icon="close-circle" label={t('status.cancelled')} />
      ) : (
        <StatusSteps status={event.status} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  facts: { gap: Spacing.xs },
  fact: { flex: 1 },
});
