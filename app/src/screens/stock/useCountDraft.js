import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { saveCountDraft } from '../../db/stock/stockCount';
import { setCountEntry } from '../../domain/countDraft';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';

/** Holds a CountDraft and stores each change, so that it outlives the screen and the process. */
export function useCountDraft(initialDraft) {
  const { t } = useTranslation('stock');
  const store = useStore();
  const format = useFormat();
  const showError = useErrorToast('stock');
  const { confirm } = useDialog();
  const [draft, setDraft] = useState(initialDraft);

  function replaceDraft(nextDraft) {
    setDraft(nextDraft);
    store.write((db) => saveCountDraft(db, nextDraft)).catch(showError);
  }

  function setText(item, text) {
    const entry = { text, qty: format.parseInput(text), at: store.clock.createTimestamp() };
    replaceDraft(setCountEntry(draft, item, entry));
  }

  async function restartCount() {
    const isConfirmed = await confirm({
      title: t('count.restartTitle'),
      message: t('count.restartMessage'),
      confirmLabel: t('count.restart'),
      isDestructive: true,
    });
    if (isConfirmed) replaceDraft({});
  }

  return { draft, setText, restartCount };
}
