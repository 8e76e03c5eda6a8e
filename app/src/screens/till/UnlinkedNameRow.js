import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { AppText, Button, Columns, ListRow } from '../../components';
import { Sizes, Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

/** A till name with its revenue and, when one is close enough, a composition to accept. */
export function UnlinkedNameRow({ entry, onAccept, onChoose }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const { name, saleCount, totalTTC, suggestion } = entry;
  const subtitle = `${t('sales', { count: saleCount })} · ${format.money(totalTTC)}`;

  if (!suggestion) {
    return (
      <ListRow
        icon="help"
        iconTone="warning"
        title={name}
        subtitle={subtitle}
        trailing={
          <AppText variant="label" tone="primary">
            {t('actions.choose')}
          </AppText>
        }
        onPress={onChoose}
      />
    );
  }

  return (
    <>
      <ListRow
        leading={<CompositionPicture items={listPictureItems(suggestion.pricing)} />}
        title={name}
        subtitle={subtitle}
      >
        <AppText variant="bodySmall">{t('linking.suggestion', { name: suggestion.name })}</AppText>
      </ListRow>
      <View style={styles.buttons}>
        <Columns>
          <Button
            variant="outline"
            label={t('actions.yes')}
            accessibilityHint={name}
            onPress={onAccept}
          />
          <Button
            variant="outline"
            label={t('actions.choose')}
            accessibilityHint={name}
            onPress={onChoose}
          />
        </Columns>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: Sizes.rowInset, paddingBottom: Spacing.lg },
});
