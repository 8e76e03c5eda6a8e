import { useTranslation } from 'react-i18next';

import { Banner, Button, Columns } from '../../components';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { PriceFigures } from './PriceFigures';
import { PriceSummaryBar } from './PriceSummaryBar';

/** The editor's footer. It shrinks to one line while the keyboard is open. */
export function PricePanel({ editor: { pricing, budget }, onSave, sellAction }) {
  const { t } = useTranslation('compositions');
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const saveAction = { label: t('actions.save'), onPress: onSave };

  if (isKeyboardOpen) {
    return <PriceSummaryBar pricing={pricing} budget={budget} action={saveAction} />;
  }
  return (
    <>
      {pricing ? (
        <PriceFigures pricing={pricing} budget={budget} />
      ) : (
        <Banner
          tone="error"
          title={t('errors.composition_cycle')}
          message={t('editor.cycleHelp')}
        />
      )}
      <Columns>
        {sellAction && <Button variant="outline" {...sellAction} />}
        <Button {...saveAction} />
      </Columns>
    </>
  );
}
