import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { renderClientSheet } from '../../documents/renderClientSheet';
import { renderTechnicalSheet } from '../../documents/renderTechnicalSheet';
import { useSharePdf } from '../../hooks/useSharePdf';

const SHEETS = {
  technical: { icon: 'calculator-outline', render: renderTechnicalSheet },
  client: { icon: 'flower-outline', render: renderClientSheet },
};

/** Returns a function that asks which sheet to export, and shares it as a PDF. */
export function useExportComposition(costing) {
  const { t } = useTranslation('compositions');
  const { choose } = useDialog();
  const sharePdf = useSharePdf('compositions');

  return async function exportComposition(composition) {
    const options = Object.entries(SHEETS).map(([type, { icon }]) => ({
      value: type,
      label: t(`sheet.${type}`),
      description: t(`sheet.${type}Description`),
      icon,
    }));
    const type = await choose({ title: t('actions.exportPdf'), options });
    if (!type) return;
    await sharePdf({
      title: t(`sheet.${type}FileName`, { name: composition.name }),
      render: (context) => SHEETS[type].render(context, { composition, costing }),
    });
  };
}
