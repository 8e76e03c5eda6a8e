import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import {
  deleteEvent,
  restoreEvent,
  setEventStatus,
  updateEventPrices,
} from '../../db/events/eventRepository';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

/**
 * The status that each transition leads to, and whether it asks first. `book` asks because its
 * button replaces that of `quote`, so a double tap would run both.
 */
const TRANSITIONS = {
  quote: { status: 'quoted' },
  quoteAndShare: { status: 'quoted', needsConfirmation: true },
  book: { status: 'booked', needsConfirmation: true },
  complete: { status: 'done', needsConfirmation: true },
  reopen: { status: 'booked', needsConfirmation: true },
  unbook: { status: 'quoted' },
  unlock: { status: 'draft', needsConfirmation: true },
  cancel: { status: 'cancelled', needsConfirmation: true, isDestructive: true },
};

/** The writes of the event screen. Each shows its own result or error. */
export function useEventActions(event, quote) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const { confirm } = useDialog();
  const showError = useErrorToast('events');
  const writeWithUndo = useUndoableWrite('events');
  const mutation = useStoreMutation((db, write) => write(db));
  const total = format.money(quote.totalTTC);

  /** Resolves to the saved event, or to null after an error. */
  async function writeEvent(write, message) {
    try {
      const savedEvent = await mutation.mutateAsync(write);
      toast.success(message);
      return savedEvent;
    } catch (error) {
      showError(error);
      return null;
    }
  }

  function saveStatus(status, message) {
    return writeEvent((db) => setEventStatus(db, event.id, status), message);
  }

  /** Resolves to the saved event, or to null if it was declined or failed. */
  async function runTransition(name) {
    const { status, needsConfirmation, isDestructive } = TRANSITIONS[name];
    const isAccepted =
      !needsConfirmation ||
      (await confirm({
        title: t(`transitions.${name}.title`),
        message: t(`transitions.${name}.message`, { total }),
        confirmLabel: t(`transitions.${name}.confirm`),
        cancelLabel: t('transitions.decline'),
        isDestructive,
      }));
    return isAccepted ? saveStatus(status, t(`transitions.${name}.success`)) : null;
  }

  async function updatePrices(updatedQuote) {
    const newTotal = format.money(updatedQuote.totalTTC);
    const isAccepted = await confirm({
      title: t('updatePrices.title'),
      message: t('updatePrices.message', {
        total,
        newTotal,
        context: total === newTotal ? 'sameTotal' : undefined,
      }),
      confirmLabel: t('updatePrices.confirm'),
    });
    if (!isAccepted) return;
    await writeEvent((db) => updateEventPrices(db, event.id), t('updatePrices.success'));
  }

  async function removeEvent() {
    const isDeleted = await writeWithUndo({
      write: (db) => deleteEvent(db, event.id),
      undo: restoreEvent,
      message: t('detail.deleted', { name: event.name }),
    });
    if (isDeleted) navigation.goBack();
  }

  return { saveStatus, runTransition, updatePrices, removeEvent };
}
