import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogContext';
import { IconButton } from './IconButton';

/** The "…" button, which opens `actions` in an action sheet. */
export function MenuButton({ actions, title, label, tone, style }) {
  const { t } = useTranslation();
  const { showActions } = useDialog();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={label ?? t('actions.more')}
      tone={tone}
      style={style}
      onPress={() => showActions({ title, actions })}
    />
  );
}
