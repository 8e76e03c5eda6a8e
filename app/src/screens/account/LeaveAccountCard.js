import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, RowCard } from '../../components';
import { Colors } from '../../constants/theme';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useSignOut } from './useSignOut';

export function LeaveAccountCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { handlePress: signOut, isPending } = useAsyncPress(useSignOut());

  return (
    <RowCard>
      <ListRow
        icon="log-out"
        iconTone="neutral"
        title={t('signOut.action')}
        trailing={isPending && <ActivityIndicator color={Colors.primary} />}
        hasChevron={false}
        onPress={signOut}
      />
      <ListRow
        icon="trash"
        iconTone="error"
        title={t('deleteAccount.title')}
        titleTone="error"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowCard>
  );
}
