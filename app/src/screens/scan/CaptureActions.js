import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';

/** @param {{capture: ReturnType<import('./useInvoiceCapture').useInvoiceCapture>}} props */
export function CaptureActions({ capture }) {
  const { t } = useTranslation('scan');
  const cameraProps = { icon: 'camera-outline', onPress: capture.takePhoto };
  const photosProps = { icon: 'images-outline', onPress: capture.pickPhotos };

  if (capture.uris.length > 0) {
    return (
      <>
        <Columns>
          <Button variant="outline" label={t('capture.nextPage')} {...cameraProps} />
          <Button variant="outline" label={t('capture.photos')} {...photosProps} />
        </Columns>
        <Button icon="scan-outline" label={t('capture.read')} onPress={capture.readInvoice} />
      </>
    );
  }
  if (capture.error?.code === 'camera_denied') {
    return (
      <>
        <Button label={t('capture.pickPhotos')} {...photosProps} />
        <Button variant="outline" label={t('capture.retryCamera')} {...cameraProps} />
      </>
    );
  }
  return (
    <>
      <Button label={t('capture.takePhoto')} {...cameraProps} />
      <Button variant="outline" label={t('capture.pickPhotos')} {...photosProps} />
    </>
  );
}
