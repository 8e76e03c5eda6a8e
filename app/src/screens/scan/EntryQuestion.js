import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { MenuButton } from '../../components';
import { QuestionCard } from './QuestionCard';
import { useEntryQuestion } from './useEntryQuestion';
import { useLineLabels } from './useLineLabels';

export function EntryQuestion({ entry, editor }) {
  const { t } = useTranslation('scan');
  const question = useEntryQuestion(entry, editor);
  const { item, printedLine } = entry;
  const title = useLineLabels().quoteDescription(printedLine);
  const itemActions = [
    {
      label: t('line.edit'),
      icon: 'create-outline',
      onPress: () => editor.openSheet('line', entry),
    },
    {
      label: t('line.createItem'),
      icon: 'add-circle-outline',
      onPress: () => editor.openSheet('newItem', entry),
    },
  ];
  const actions = [
    ...(item ? itemActions : []),
    {
      label: t('line.convertToCharge'),
      icon: 'cube-outline',
      onPress: () => editor.convertToSurcharge(entry),
    },
    {
      label: t('line.skip'),
      icon: 'remove-circle-outline',
      onPress: () => editor.skipEntry(entry),
    },
  ];

  return (
    <QuestionCard
      {...question}
      icon={item ? undefined : 'help'}
      leading={item && <ItemPicture shape={item.shape} color={item.color} />}
      control={
        <MenuButton
          title={title}
          label={t('line.more', { name: title })}
          tone="muted"
          actions={actions}
        />
      }
    />
  );
}
