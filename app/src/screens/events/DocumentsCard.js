import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowCard } from '../../components';
import { renderQuote } from '../../documents/renderQuote';
import { renderWorkshopSheet } from '../../documents/renderWorkshopSheet';
import { isQuoteExpired } from '../../domain/events';
import { buildQuote, isFee } from '../../domain/quote';
import { countStems, listEventIngredients } from '../../domain/shoppingList';
import { useFormat } from '../../hooks/useFormat';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useToday } from '../../hooks/useToday';

export function DocumentsCard({ event, quote, costing, actions }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const format = useFormat();
  const sharePdf = useSharePdf('events');
  const isExpired = isQuoteExpired(event, useToday());
  const stems = format.quantity(countStems(listEventIngredients(quote.lines)), 'stem');
  const hasCompositions = !event.lines.every(isFee);
  const shareIcon = <Icon name="share-outline" size={20} tone="primary" />;

  /** A price that the client has seen must not follow the catalogue, so a draft is quoted first. */
  async function shareQuote() {
    const quotedEvent =
      event.status === 'draft' ? await actions.runTransition('quoteAndShare') : event;
    if (!quotedEvent) return;
    await sharePdf({
      title: t('quote.fileName', { name: event.name }),
      render: (context) =>
        renderQuote(context, { event: quotedEvent, quote: buildQuote(costing, quotedEvent) }),
    });
  }

  function shareWorkshopSheet() {
    return sharePdf({
      title: t('workshop.fileName', { name: event.name }),
      render: (context) => renderWorkshopSheet(context, { event, quote }),
    });
  }

  function describeQuote() {
    if (event.status !== 'quoted' || !event.validUntil) return t('quote.subtitle');
    return t(isExpired ? 'quote.expired' : 'quote.validUntil', {
      date: format.date(event.validUntil),
    });
  }

  return (
    <RowCard>
      <ListRow
        icon="document-text"
        iconTone="primary"
        title={t('quote.title')}
        subtitle={describeQuote()}
        subtitleTone={isExpired ? 'warning' : 'muted'}
        trailing={shareIcon}
        onPress={shareQuote}
      />
      {hasCompositions && (
        <ListRow
          icon="cut"
          iconTone="primary"
          title={t('workshop.label')}
          subtitle={t('workshop.subtitle', { stems })}
          trailing={shareIcon}
          onPress={shareWorkshopSheet}
        />
      )}
      {hasCompositions && (
        <ListRow
          icon="cart"
          iconTone="primary"
          title={t('shopping.title')}
          subtitle={t('shopping.subtitle')}
          onPress={() => navigation.navigate('EventShoppingList', { id: event.id })}
        />
      )}
    </RowCard>
  );
}
