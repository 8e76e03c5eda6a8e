import { useTranslation } from 'react-i18next';

import { AppText, Button, Chip, Row } from '../../components';
import { CompositionPickerSheet } from '../compositions/CompositionPickerSheet';
import { ICON_BY_KIND, toCompositionTarget } from './linkTargets';

/**
 * Chooses what the till name of `entry`, an unlinked name or a mapping, stands for. `onSelect`
 * receives a link target, or null to remove a mapping.
 */
export function LinkTargetSheet({ entry, onSelect, onClose }) {
  const { t } = useTranslation('till');

  const header = (
    <>
      <Row isWrapping>
        {Object.keys(ICON_BY_KIND).map((kind) => (
          <Chip
            key={kind}
            label={t(`linking.kinds.${kind}`)}
            isSelected={entry.kind === kind}
            onPress={() => onSelect({ kind, compositionId: null })}
          />
        ))}
      </Row>
      <AppText variant="caption" tone="muted">
        {t('linking.kindsHint')}
      </AppText>
    </>
  );

  return (
    <CompositionPickerSheet
      title={entry.name}
      value={entry.compositionId}
      header={header}
      footer={
        entry.kind && (
          <Button variant="text" label={t('linking.remove')} onPress={() => onSelect(null)} />
        )
      }
      onSelect={(composition) => onSelect(toCompositionTarget(composition))}
      onClose={onClose}
    />
  );
}
