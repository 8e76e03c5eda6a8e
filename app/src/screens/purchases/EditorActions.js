import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';

/** The buttons of the line and surcharge sheets. Remove is shown only with `onRemove`. */
export function EditorActions({ submitLabel, onSubmit, onRemove }) {
  const { t } = useTranslation();
  return (
    <Columns>
      {onRemove && <Button variant="danger" label={t('actions.remove')} onPress={onRemove} />}
      <Button label={submitLabel} onPress={onSubmit} />
    </Columns>
  );
}
