import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card, RowCard, Screen, SectionHeader } from '../../components';
import { isOpenEvent } from '../../domain/events';
import { buildQuote } from '../../domain/quote';
import { ConflictCard } from './ConflictCard';
import { DocumentsCard } from './DocumentsCard';
import { EventHero } from './EventHero';
import { MarginCard } from './MarginCard';
import { NextStepButton } from './NextStepButton';
import { QuoteLineRow } from './QuoteLineRow';
import { QuoteTotalsCard } from './QuoteTotalsCard';
import { UnconfirmedPricesBanner } from './UnconfirmedPricesBanner';
import { useEventActions } from './useEventActions';

export function EventDetail({ event, costing }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const quote = buildQuote(costing, event);
  const actions = useEventActions(event, quote);
  const { id, status, salesConflict } = event;
  const isOpen = isOpenEvent(event);
  const hasLines = event.lines.length > 0;
  const openForm = () => navigation.navigate('EventForm', { id });

  function buildMenuAction(transition, icon) {
    const label = t(`transitions.${transition}.action`);
    return { label, icon, onPress: () => actions.runTransition(transition) };
  }

  const menuActions = [
    {
      label: t('actions.duplicate'),
      icon: 'copy-outline',
      onPress: () => navigation.navigate('EventForm', { duplicateOf: id }),
    },
    isOpen && status === 'booked' && buildMenuAction('unbook', 'arrow-undo-outline'),
    isOpen && status === 'quoted' && buildMenuAction('unlock', 'lock-open-outline'),
    isOpen && buildMenuAction('cancel', 'close-circle-outline'),
    status !== 'done' && {
      label: t('actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: actions.removeEvent,
    },
  ].filter(Boolean);

  const footer =
    isOpen && !hasLines ? (
      <Button label={t('form.addCompositions')} onPress={openForm} />
    ) : (
      <NextStepButton event={event} actions={actions} />
    );

  return (
    <Screen
      title={t('detail.title')}
      action={isOpen ? { label: t('actions.edit'), onPress: openForm } : undefined}
      menuActions={menuActions}
      footer={salesConflict ? undefined : footer}
    >
      {salesConflict && <ConflictCard event={event} actions={actions} />}
      <EventHero event={event} quote={quote} />
      {status === 'done' && !salesConflict && <Banner tone="good" message={t('detail.recorded')} />}
      {hasLines ? (
        <>
          {!event.deleted && (
            <DocumentsCard event={event} quote={quote} costing={costing} actions={actions} />
          )}
          <SectionHeader title={t('margin.title')} />
          <MarginCard
            event={event}
            quote={quote}
            costing={costing}
            onUpdatePrices={actions.updatePrices}
          />
          {isOpen && <UnconfirmedPricesBanner quote={quote} />}
          <SectionHeader title={t('detail.lines')} />
          <RowCard>
            {quote.lines.map((line) => (
              <QuoteLineRow key={line.id} line={line} />
            ))}
          </RowCard>
          <QuoteTotalsCard event={event} quote={quote} />
        </>
      ) : (
        <Banner message={t('detail.noLines')} />
      )}
      {event.notes !== '' && (
        <>
          <SectionHeader title={t('fields.notes')} />
          <Card>
            <AppText selectable>{event.notes}</AppText>
          </Card>
        </>
      )}
    </Screen>
  );
}
