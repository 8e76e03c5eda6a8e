import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Columns, IconTile } from '../../components';
import { Spacing } from '../../constants/theme';

const ICON_BY_ROUTE = {
  Catalogue: 'book',
  Purchases: 'receipt',
  OrderForm: 'cart',
  StockCount: 'clipboard',
};

export function StockShortcuts() {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  return (
    <Columns gap={Spacing.sm}>
      {Object.entries(ICON_BY_ROUTE).map(([routeName, icon]) => (
        <Card
          key={routeName}
          gap={Spacing.xs}
          accessibilityLabel={t(`shortcuts.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} tone="primary" size={38} isRound />
          <AppText variant="microStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {t(`shortcuts.${routeName}`)}
          </AppText>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: 10 },
});
