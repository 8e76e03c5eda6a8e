import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Columns, IconButton, Row, SectionHeader, Touchable } from '../../components';
import { InvoicePhotoSheet } from '../purchases/InvoicePhotoSheet';
import { PageImage } from './PageImage';

export function PageGrid({ uris, onRemove }) {
  const { t } = useTranslation('scan');
  const [openIndex, setOpenIndex] = useState(null);

  function renderPage(uri, index) {
    const label = t('purchases:photo.page', { number: index + 1 });
    return (
      <View key={uri}>
        <Touchable accessibilityLabel={label} onPress={() => setOpenIndex(index)}>
          <PageImage uri={uri} />
        </Touchable>
        <Row isSpread>
          <AppText variant="label">{label}</AppText>
          <IconButton
            icon="trash-outline"
            size={20}
            tone="muted"
            label={t('controls.remove', { label })}
            onPress={() => onRemove(uri)}
          />
        </Row>
      </View>
    );
  }

  return (
    <>
      <SectionHeader title={t('purchases:photo.pageCount', { count: uris.length })} />
      <AppText variant="bodySmall" tone="muted">
        {t('capture.pagesHint')}
      </AppText>
      <Columns count={2}>{uris.map(renderPage)}</Columns>
      {openIndex !== null && (
        <InvoicePhotoSheet
          uris={uris}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
