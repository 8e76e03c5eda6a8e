import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { saveComposition } from '../../db/compositionRepository';
import { updateComposition } from '../../db/compositions/updateComposition';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useDeleteComposition } from './useDeleteComposition';
import { useExportComposition } from './useExportComposition';
import { useSellNow } from './useSellNow';

const PRICE_FIELD_NAMES = ['ownPriceHT', 'ownPriceTTC', 'vatRate', 'budgetTTC'];

/**
 * The editor's commands. Each acts on the composition as it is on screen.
 * @param {import('./useCompositionForm').Editor} editor
 */
export function useEditorActions(editor, isUnsavedDraft) {
  const { form, costing, composition, pricing, budget, changedFields } = editor;
  const { id } = composition;
  const isDirty = isUnsavedDraft || Object.keys(changedFields).length > 0;

  const { t } = useTranslation('compositions');
  const navigation = useNavigation();
  const toast = useToast();
  const showError = useErrorToast('compositions');
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const saving = useStoreMutation(id ? updateComposition : saveComposition);
  const deleteWithUndo = useDeleteComposition();
  const exportComposition = useExportComposition(costing);
  const sellNow = useSellNow();

  const showInvalidFields = () => toast.error(t('editor.invalidFields'));

  async function saveValidComposition() {
    try {
      await saving.mutateAsync(id ? { id, ...changedFields } : composition);
      toast.success(t('editor.saved', { name: composition.name }));
      leaveScreen();
    } catch (error) {
      showError(error);
    }
  }

  async function sellComposition() {
    // A sale needs no name, but a typed one must be within its length limit.
    const fieldNames = composition.name ? [...PRICE_FIELD_NAMES, 'name'] : PRICE_FIELD_NAMES;
    if (!(await form.trigger(fieldNames))) {
      showInvalidFields();
      return;
    }
    const isSold = await sellNow({
      // A changed recipe is a one-off, so its sale is not linked to the saved composition.
      composition: isDirty ? { ...composition, id: undefined } : composition,
      priceTTC: pricing.priceTTC,
      budgetTTC: budget?.limitTTC,
      onUndo: id ? undefined : () => navigation.push('CompositionEditor', { draft: composition }),
    });
    if (isSold && !id) leaveScreen();
  }

  function duplicateComposition() {
    const name = t('editor.copyName', { name: composition.name });
    const draft = { ...composition, id: undefined, name };
    leaveScreen(() => navigation.replace('CompositionEditor', { draft }));
  }

  async function deleteComposition() {
    if (await deleteWithUndo(costing.compositionsById.get(id))) leaveScreen();
  }

  return {
    saveComposition: form.handleSubmit(saveValidComposition, showInvalidFields),
    exportPdf: form.handleSubmit(() => exportComposition(composition), showInvalidFields),
    sellComposition,
    duplicateComposition,
    deleteComposition,
  };
}
