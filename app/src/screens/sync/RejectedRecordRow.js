import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';

/** The routes from which a record can be corrected. Each is given the record's `id`. */
const ROUTE_NAMES_BY_TYPE = {
  composition: 'CompositionEditor',
  contactDetails: 'ContactDetails',
  event: 'EventDetail',
  fixedCost: 'FixedCostForm',
  item: 'ItemForm',
  purchase: 'PurchaseDetail',
  sale: 'SaleForm',
  settings: 'Settings',
  supplier: 'SupplierForm',
};

function getRecordName({ name, label, rawName, description, invoiceNumber }) {
  return name || label || rawName || description || invoiceNumber;
}

export function RejectedRecordRow({ record }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const navigation = useNavigation();
  const syncEngine = useSyncEngine();
  const { confirm, showActions } = useDialog();
  const toast = useToast();
  const showError = useErrorToast('sync');
  const { type, id } = record;
  const typeLabel = t(`types.${type}`);
  const title = getRecordName(record.data) || typeLabel;

  async function retryRecord() {
    await syncEngine.retryRejectedRecord({ type, id });
    const rejectedRecords = await syncEngine.listRejectedRecords();
    if (rejectedRecords.some((other) => other.id === id)) toast.error(t('rejected.again'));
  }

  async function discardRecord() {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle'),
      message: t('rejected.discardMessage', { name: title }),
      confirmLabel: t('rejected.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await syncEngine.discardRejectedRecord({ type, id });
  }

  function openActions() {
    const routeName = !record.deleted && ROUTE_NAMES_BY_TYPE[type];
    const actions = [
      routeName && {
        label: t('rejected.correct'),
        icon: 'create-outline',
        onPress: () => navigation.navigate(routeName, { id }),
      },
      { label: t('rejected.retry'), icon: 'refresh', onPress: retryRecord },
      {
        label: t('rejected.discard'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: discardRecord,
      },
    ].filter(Boolean);
    showActions({ title, actions }).catch(showError);
  }

  return (
    <ListRow
      icon="alert-circle"
      iconTone="error"
      title={title}
      subtitle={[title !== typeLabel && typeLabel, format.dateTime(record.updatedAt)]
        .filter(Boolean)
        .join(' · ')}
      onPress={openActions}
    />
  );
}
