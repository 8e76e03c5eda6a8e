import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaisyMark } from '../../artwork/DaisyMark';
import { AppText, Icon, RowCard, Touchable } from '../../components';
import { Colors, Radius, Sizes, Spacing } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { getContactDetails } from '../../db/settingsRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { SyncRow } from './SyncRow';

export function ShopCard({ onAccountPress, onSyncPress }) {
  const { t } = useTranslation('more');
  const { account } = useAuth();
  const { data: contactDetails } = useStoreQuery(['contactDetails'], getContactDetails);

  return (
    <RowCard>
      <Touchable style={styles.account} onPress={onAccountPress}>
        <View style={styles.mark}>
          <DaisyMark size={44} petalColor={Colors.onPrimary} />
        </View>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {contactDetails && (contactDetails.shopName || t('unnamedShop'))}
          </AppText>
          <AppText variant="bodySmall" tone="muted" numberOfLines={1}>
            {account.email}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      <SyncRow onPress={onSyncPress} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Sizes.rowInset },
  mark: { padding: Spacing.sm, borderRadius: Radius.card, backgroundColor: Colors.primary },
  texts: { flex: 1 },
});
