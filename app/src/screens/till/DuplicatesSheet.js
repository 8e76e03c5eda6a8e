import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, Button, CardList, IconButton } from '../../components';
import { TaskProgress } from './TaskProgress';
import { formatPosition } from './tillLabels';
import { TillRow } from './TillRow';

/** Lists the duplicates of an import. With `onAdd(rows)`, they can be added anyway. */
export function DuplicatesSheet({ title, rows, progress, onAdd, onClose }) {
  const { t } = useTranslation('till');

  function renderRow(row) {
    const position = formatPosition(t, row);
    const addButton = onAdd && (
      <IconButton
        icon="add-circle-outline"
        tone="primary"
        label={t('duplicates.addOne', { position })}
        onPress={() => onAdd([row])}
      />
    );
    return <TillRow row={row} position={position} control={addButton} />;
  }

  const footer = progress ? (
    <TaskProgress progress={progress} />
  ) : (
    <Button variant="outline" label={t('duplicates.addAll')} onPress={() => onAdd(rows)} />
  );

  return (
    <BottomSheet title={title} onClose={onClose} isScrollable={false} footer={onAdd && footer}>
      <CardList
        items={rows}
        renderItem={renderRow}
        header={
          <AppText variant="bodySmall" tone="secondary">
            {t(onAdd ? 'duplicates.message' : 'duplicates.previewMessage')}
          </AppText>
        }
      />
    </BottomSheet>
  );
}
