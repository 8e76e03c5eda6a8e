import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { ListRow, TextLink } from '../../components';
import { Colors, Radius, Sizes } from '../../constants/theme';
import { useSyncEngine } from '../../context/SyncContext';
import { InvoicePhotoSheet } from './InvoicePhotoSheet';

const ICON_BY_ERROR_CODE = {
  not_found: 'cloud-upload-outline',
  network_unreachable: 'cloud-offline-outline',
};

/** Opens the pages of a stored invoice image, after downloading those that this device lacks. */
export function InvoicePhotoRow({ scanImagePath, scanPageCount }) {
  const { t } = useTranslation('purchases');
  const { images } = useSyncEngine();
  const [isOpen, setIsOpen] = useState(false);
  const pages = Array.from({ length: scanPageCount }, (_, index) => index + 1);
  const {
    data: uris,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invoicePages', scanImagePath, scanPageCount],
    queryFn: () => Promise.all(pages.map((page) => images.getPageUri(scanImagePath, page))),
  });
  const title = t('photo.title');

  if (uris) {
    return (
      <>
        <ListRow
          leading={<Image source={{ uri: uris[0] }} style={styles.thumbnail} />}
          title={title}
          subtitle={t('photo.pageCount', { count: scanPageCount })}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && <InvoicePhotoSheet uris={uris} onClose={() => setIsOpen(false)} />}
      </>
    );
  }
  if (!error) {
    return (
      <ListRow
        icon="image-outline"
        iconTone="neutral"
        title={title}
        subtitle={t('states.loading')}
      />
    );
  }
  return (
    <ListRow
      icon={ICON_BY_ERROR_CODE[error.code] ?? 'image-outline'}
      iconTone="neutral"
      title={title}
      subtitle={t([`photo.errors.${error.code}`, 'photo.errors.unknown'])}
      control={<TextLink label={t('actions.retry')} onPress={() => refetch()} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: Sizes.tile,
    height: Sizes.tile,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.border,
  },
});
