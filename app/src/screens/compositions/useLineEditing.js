import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { getLineId } from '../../domain/compositionLines';
import { useToast } from '../../hooks/useToast';

const MAX_LINE_COUNT = fieldLimits.Composition.lines.maxItems;

/** Edits the `lines` of the editor's form. A line's id is that of its item or sub-composition. */
export function useLineEditing(form) {
  const { t } = useTranslation('compositions');
  const toast = useToast();
  const getLines = () => form.getValues('lines');

  /** Does nothing if the recipe already has a line of the same item or sub-composition. */
  function addLine(newLine) {
    const lines = getLines();
    if (lines.some((line) => getLineId(line) === getLineId(newLine))) return;
    if (lines.length < MAX_LINE_COUNT) form.setValue('lines', [...lines, newLine]);
    else toast.error(t('editor.tooManyLines', { limit: MAX_LINE_COUNT }));
  }

  function setQuantity(id, qty) {
    const lines = getLines().map((line) => (getLineId(line) === id ? { ...line, qty } : line));
    form.setValue('lines', lines);
  }

  function removeLine(id) {
    const lines = getLines().filter((line) => getLineId(line) !== id);
    form.setValue('lines', lines);
  }

  return { addLine, setQuantity, removeLine };
}
