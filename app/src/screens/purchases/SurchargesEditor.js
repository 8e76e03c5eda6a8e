import { useTranslation } from 'react-i18next';

import { Button, RowCard } from '../../components';
import { useListEditor } from '../../hooks/useListEditor';
import { SurchargeRow } from './SurchargeRow';
import { SurchargeSheet } from './SurchargeSheet';

/** A card that lists, adds, edits and removes `surcharges`. */
export function SurchargesEditor({ surcharges, onChange }) {
  const { t } = useTranslation('purchases');
  const { isOpen, openEntry, setOpenIndex, sheetProps } = useListEditor(surcharges, onChange);
  return (
    <>
      <RowCard>
        {surcharges.map((surcharge, index) => (
          <SurchargeRow key={index} surcharge={surcharge} onPress={() => setOpenIndex(index)} />
        ))}
        <Button
          variant="text"
          icon="add-circle-outline"
          label={t('form.addSurcharge')}
          onPress={() => setOpenIndex(surcharges.length)}
        />
      </RowCard>
      {isOpen && <SurchargeSheet surcharge={openEntry} {...sheetProps} />}
    </>
  );
}
