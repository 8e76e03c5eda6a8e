import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { CaptureActions } from './CaptureActions';
import { CaptureErrorBanner } from './CaptureErrorBanner';
import { CaptureTips } from './CaptureTips';
import { PageGrid } from './PageGrid';
import { ReadingProgress } from './ReadingProgress';
import { useInvoiceCapture } from './useInvoiceCapture';

export function InvoiceCapture({ onRead }) {
  const { t } = useTranslation('scan');
  const capture = useInvoiceCapture(onRead);
  const { uris, readingIndex, error } = capture;

  if (readingIndex !== null) {
    return (
      <Screen title={t('capture.title')}>
        <ReadingProgress uris={uris} pageIndex={readingIndex} />
      </Screen>
    );
  }
  return (
    <Screen title={t('capture.title')} footer={<CaptureActions capture={capture} />}>
      {error && (
        <CaptureErrorBanner
          error={error}
          onEnterManually={uris.length > 0 ? capture.openManualEntry : undefined}
        />
      )}
      {uris.length > 0 ? <PageGrid uris={uris} onRemove={capture.removePage} /> : <CaptureTips />}
    </Screen>
  );
}
