import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Columns } from '../../components';
import { Sizes } from '../../constants/theme';
import { useShareOrder } from './useShareOrder';

export function SupplierActions({ group, contactDetails, onMail, onMarkSent }) {
  const { t } = useTranslation('orders');
  const shareOrder = useShareOrder(contactDetails);
  const isDisabled = group.lines.length === 0;
  const mailAction = { label: t('mail.title'), icon: 'mail-outline', onPress: onMail };
  return (
    <Columns style={styles.actions}>
      <Button
        icon="share-outline"
        label={t('actions.share')}
        isDisabled={isDisabled}
        onPress={() => shareOrder(group, group.supplier ? [mailAction] : [])}
      />
      <Button
        variant="outline"
        label={t('form.markSent')}
        isDisabled={isDisabled}
        onPress={onMarkSent}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: Sizes.rowInset, paddingBottom: Sizes.rowInset },
});
