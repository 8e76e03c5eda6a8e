import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sizes, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MenuButton } from './MenuButton';
import { TextLink } from './TextLink';

/** The header that Screen renders; its props are documented there. */
export function ScreenHeader({
  title,
  isTab,
  hasBack = true,
  onBack,
  action,
  menuActions,
  headerRight,
}) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);

  // The back button's side is as wide as the actions, which centres the title.
  const [actionsWidth, setActionsWidth] = useState(0);

  const actions = (
    <>
      {headerRight}
      {action?.isIconOnly && (
        <IconButton
          icon={action.icon}
          label={action.label}
          onPress={action.onPress}
          style={styles.edgeButton}
        />
      )}
      {action && !action.isIconOnly && <TextLink {...action} />}
      {menuActions?.length > 0 && (
        <MenuButton title={title} actions={menuActions} style={styles.edgeButton} />
      )}
    </>
  );

  if (isTab) {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <AppText role="heading" variant="title" style={styles.tabTitle}>
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth: Math.max(actionsWidth, Sizes.touchTarget) }]}>
        {hasBack && (
          <IconButton
            icon="chevron-back"
            label={t('actions.back')}
            onPress={onBack ?? (() => navigation.goBack())}
            style={styles.backButton}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.rightSide]}>
        <View
          style={styles.actions}
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: Spacing.lg,
    paddingBottom: 6,
  },
  tabHeader: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: Spacing.md,
  },
  tabTitle: { flexShrink: 1 },
  side: { minWidth: Sizes.touchTarget },
  rightSide: { alignItems: 'flex-end' },
  title: { flex: 1, paddingHorizontal: Spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  backButton: { marginLeft: -Spacing.lg },
  edgeButton: { marginRight: -Spacing.md },
});
