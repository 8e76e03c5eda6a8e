import { useTranslation } from 'react-i18next';

import { Card, ChoiceField, FieldFrame, SegmentedControl } from '../../components';
import { VatRateField } from './VatRateField';

const KINDS = ['product', 'base'];

/** Product or base, and the composition's tax rate. */
export function SalesOptionsCard({ editor }) {
  const { t } = useTranslation('compositions');
  const { form, values, costing } = editor;
  return (
    <Card>
      <FieldFrame label={t('editor.kind')} hint={t(`kindHints.${values.kind}`)}>
        <ChoiceField
          input={SegmentedControl}
          control={form.control}
          name="kind"
          label={t('editor.kind')}
          options={KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        />
      </FieldFrame>
      {costing.settings.isVatRegistered && <VatRateField editor={editor} />}
    </Card>
  );
}
