import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export function CaptureErrorBanner({ error, onEnterManually }) {
  const { t } = useTranslation('scan');
  const { systemSettings } = useServices();
  const message = useErrorMessage('scan')(error);

  if (error.code === 'camera_denied') {
    const action = { label: t('capture.openSettings'), onPress: () => systemSettings.open() };
    return <Banner tone="warning" icon="camera" message={message} action={action} />;
  }
  const action = onEnterManually && { label: t('capture.enterManually'), onPress: onEnterManually };
  return <Banner tone="error" message={message} action={action} />;
}
