import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadCosting } from '../../db/compositionRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { CompositionEditor } from './CompositionEditor';

function buildEmptyComposition({ kind = 'product', itemId }) {
  const lines = itemId ? [{ itemId, subCompositionId: null, qty: 1 }] : [];
  return { name: '', kind, labourMinutes: 0, priceOverrideHT: null, vatRate: null, lines };
}

/**
 * Route params, all optional: `id` edits a composition; `duplicateOf` copies one; `draft` resumes
 * an unsaved one; `kind` and `itemId` (the first line) start a new one.
 */
export function CompositionEditorScreen({ route: { key, params = {} } }) {
  const { t } = useTranslation('compositions');
  // With a shared key, the form would open on the stale result of an editor lower in the stack.
  const query = useStoreQuery(['costing', key], loadCosting);

  function findInitialComposition({ compositionsById }) {
    if (params.id) return compositionsById.get(params.id);
    if (!params.duplicateOf) return params.draft ?? buildEmptyComposition(params);
    const original = compositionsById.get(params.duplicateOf);
    return (
      original && {
        ...original,
        id: undefined,
        name: t('editor.copyName', { name: original.name }),
      }
    );
  }

  function renderEditor(costing) {
    const composition = findInitialComposition(costing);
    if (!composition) return <NotFoundScreen title="" />;
    return (
      <CompositionEditor
        initialComposition={composition}
        isUnsavedDraft={Boolean(params.draft)}
        costing={costing}
      />
    );
  }

  return (
    <QueryView query={query} screenTitle="">
      {renderEditor}
    </QueryView>
  );
}
