import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, SectionHeader, TextLink } from '../../components';
import { useLineLabels } from './useLineLabels';

export function SkippedLines({ entries, editor }) {
  const { t } = useTranslation('scan');
  const { quoteDescription, describeNumbers } = useLineLabels();
  return (
    <>
      <SectionHeader title={t('review.skipped', { count: entries.length })} />
      <RowCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={quoteDescription(entry.printedLine)}
            titleTone="muted"
            subtitle={describeNumbers(entry.printedLine)}
            control={
              <TextLink
                label={t('line.restore')}
                onPress={() => editor.saveEntry({ ...entry, isSkipped: false })}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}
