import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, Screen } from '../../components';
import { BudgetCard } from './BudgetCard';
import { LinePickerSheet } from './LinePickerSheet';
import { LinesCard } from './LinesCard';
import { NameHeader } from './NameHeader';
import { ParentCompositions } from './ParentCompositions';
import { PriceBreakdown } from './PriceBreakdown';
import { PricePanel } from './PricePanel';
import { PricingCard } from './PricingCard';
import { SalesOptionsCard } from './SalesOptionsCard';
import { useCompositionForm } from './useCompositionForm';
import { useEditorActions } from './useEditorActions';

export function CompositionEditor({ initialComposition, isUnsavedDraft, costing }) {
  const { t } = useTranslation('compositions');
  const editor = useCompositionForm(initialComposition, costing);
  const actions = useEditorActions(editor, isUnsavedDraft);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const { composition, pricing } = editor;
  const isSaved = Boolean(composition.id);
  const isDeleted = isSaved && initialComposition.deleted;
  const hasLines = composition.lines.length > 0;
  const canSell = pricing?.priceTTC > 0 && hasLines && composition.kind === 'product';

  const sellAction = {
    label: t('sale.sellNow'),
    icon: 'pricetag-outline',
    onPress: actions.sellComposition,
  };
  const menuActions = [
    pricing && { label: t('actions.exportPdf'), icon: 'share-outline', onPress: actions.exportPdf },
    isSaved && canSell && sellAction,
    isSaved && {
      label: t('actions.duplicate'),
      icon: 'copy-outline',
      onPress: actions.duplicateComposition,
    },
    isSaved &&
      !isDeleted && {
        label: t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: actions.deleteComposition,
      },
  ].filter(Boolean);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <Screen
      title={isSaved ? initialComposition.name : t('editor.newTitle')}
      menuActions={menuActions}
      footer={
        <PricePanel
          editor={editor}
          onSave={actions.saveComposition}
          sellAction={!isSaved && canSell ? sellAction : undefined}
        />
      }
    >
      {isDeleted && <Banner tone="warning" message={t('editor.deleted')} />}
      <NameHeader editor={editor} onNext={hasLines ? undefined : openPicker} />
      <LinesCard editor={editor} onAdd={openPicker} />
      <PricingCard editor={editor} />
      <BudgetCard editor={editor} />
      <SalesOptionsCard editor={editor} />
      {pricing?.priceHT > 0 && <PriceBreakdown editor={editor} />}
      {isSaved && <ParentCompositions id={composition.id} costing={costing} />}
      {isPickerVisible && (
        <LinePickerSheet editor={editor} onClose={() => setIsPickerVisible(false)} />
      )}
    </Screen>
  );
}
