import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Colors, Radius, Sizes, Spacing } from '../constants/theme';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

/** Filtering must show the first results, not hold the previous first row in place. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

function getItemId(item) {
  return item.id;
}

function flattenSections(sections, getKey) {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section, sectionIndex) => {
      const sectionKey = section.key ?? section.title ?? '';
      const rows = section.items.map((item, index) => ({
        type: 'row',
        key: `${sectionKey}/${getKey(item)}`,
        item,
        index,
        hasGap: index === 0 && sectionIndex > 0 && !section.title,
        isLast: index === section.items.length - 1,
      }));
      if (!section.title) return rows;
      return [{ type: 'header', key: sectionKey, section, sectionIndex }, ...rows];
    });
}

/**
 * A virtualized list drawn as one card, or as one card for each of `sections`
 * (`{ title, items, key?, detail?, action? }`). Rows are recycled, so they must hold no state of
 * their own. Other props go to FlashList.
 */
export function CardList({
  items,
  sections,
  renderItem,
  getKey = getItemId,
  header,
  footer,
  empty,
  ...listProps
}) {
  const entries = useMemo(
    () => flattenSections(sections ?? [{ items }], getKey),
    [sections, items, getKey],
  );

  function renderEntry({ item: entry }) {
    if (entry.type === 'header') {
      const { title, detail, action } = entry.section;
      const style = [styles.sectionHeader, entry.sectionIndex > 0 && styles.laterSectionHeader];
      return <SectionHeader title={title} detail={detail} action={action} style={style} />;
    }
    return (
      <View
        style={[
          styles.row,
          entry.index === 0 && styles.firstRow,
          entry.isLast && styles.lastRow,
          entry.hasGap && styles.gap,
        ]}
      >
        {renderItem(entry.item, entry.index)}
        {!entry.isLast && <Divider isInset />}
      </View>
    );
  }

  // FlashList cannot centre its empty component. With a header it stays mounted all the same,
  // so that a search field there keeps its focus.
  if (entries.length === 0 && !header && !footer) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        {empty}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.lg, paddingBottom: Sizes.addButton + Spacing.xxl },
  emptyContent: { flexGrow: 1 },
  header: { gap: Spacing.md, paddingBottom: Spacing.md },
  footer: { gap: Spacing.md, paddingTop: Spacing.md },
  sectionHeader: {
    marginTop: 0,
    marginBottom: 0,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.sm,
  },
  laterSectionHeader: { paddingTop: Spacing.lg },
  // A shadow would show at the joints between rows, so the card's edge is a border.
  row: {
    overflow: 'hidden',
    backgroundColor: Colors.card,
    borderColor: Colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  gap: { marginTop: Spacing.md },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
});
