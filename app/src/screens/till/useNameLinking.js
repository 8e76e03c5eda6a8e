import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { linkTillName, undoLink } from '../../db/till/linkTillName';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

/**
 * Returns `linkName(name, target)`, and `changeLink(mapping, target)`, which first asks whether past
 * sales change too. A null `target` removes the link.
 */
export function useNameLinking() {
  const { t } = useTranslation('till');
  const { choose } = useDialog();
  const writeWithUndo = useUndoableWrite('till');

  function linkName(name, target, isRetroactive = false) {
    return writeWithUndo({
      write: (db) => linkTillName(db, { name, target, isRetroactive }),
      undo: undoLink,
      message: t(`linking.saved.${target?.kind ?? 'removed'}`, { name }),
    });
  }

  async function changeLink({ name, kind, compositionId }, target) {
    if (target?.kind === kind && target.compositionId === compositionId) return;
    const scope = await choose({
      title: t('linking.scope.title'),
      options: ['all', 'future'].map((value) => ({
        value,
        label: t(`linking.scope.${value}`),
        description: t(`linking.scope.${value}Hint`),
      })),
    });
    if (scope) await linkName(name, target, scope === 'all');
  }

  return { linkName, changeLink };
}
