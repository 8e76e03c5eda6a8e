import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Columns } from './Columns';

/** The buttons of a sheet that edits one entry of a list. Remove is shown only with `onRemove`. */
export function EditorActions({ submitLabel, onSubmit, onRemove }) {
  const { t } = useTranslation();
  return (
    <Columns>
      {onRemove && <Button variant="danger" label={t('actions.remove')} onPress={onRemove} />}
      <Button label={submitLabel} onPress={onSubmit} />
    </Columns>
  );
}
