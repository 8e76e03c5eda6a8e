import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, IconButton, Input, Row } from '../../components';
import { Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

/** The input of the item being counted. Next is a button, since iOS number pads have no return key. */
export function CountPanel({
  inputRef,
  item,
  index,
  itemCount,
  entry,
  autoFocus,
  onChangeText,
  onSelectIndex,
  onFinish,
}) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const isLast = index === itemCount - 1;
  const goToNext = isLast ? onFinish : () => onSelectIndex(index + 1);

  function getError() {
    if (entry?.countedQty !== null) return undefined;
    return t(
      format.isAmbiguousInput(entry.text) ? 'validation.ambiguousComma' : 'validation.number',
    );
  }

  return (
    <>
      <Row isSpread>
        <AppText variant="bodyStrong" numberOfLines={1} aria-live="polite" style={styles.flexible}>
          {item.name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('count.position', { position: index + 1, total: itemCount })}
        </AppText>
      </Row>
      <Row gap={Spacing.sm} style={styles.controls}>
        <IconButton
          icon="arrow-up"
          label={t('count.previous')}
          tone="primary"
          isDisabled={index === 0}
          onPress={() => onSelectIndex(index - 1)}
        />
        <Input
          ref={inputRef}
          accessibilityLabel={t('count.input', { name: item.name })}
          placeholder={t('count.placeholder')}
          suffix={format.unit(2, item.unit)}
          value={entry?.text ?? ''}
          error={getError()}
          onChangeText={onChangeText}
          onNext={goToNext}
          keyboardType="decimal-pad"
          autoFocus={autoFocus}
          style={styles.flexible}
        />
        <Button label={t(isLast ? 'count.finish' : 'actions.next')} onPress={goToNext} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start' },
  flexible: { flex: 1, minWidth: 0 },
});
