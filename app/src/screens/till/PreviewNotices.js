import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { listMissingRoles } from '../../importers/till';
import { getRoleLabel } from './tillLabels';

/** What the user should know before confirming an import. */
export function PreviewNotices({ file: { mapping, rows }, preview, onEditColumns }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const navigation = useNavigation();
  const { newTotals, manualSaleCount, laterCount } = preview;

  const missingLabels = listMissingRoles(mapping).map((role) => getRoleLabel(t, format, role));
  if (missingLabels.length > 0) {
    const message = t('notices.missingColumns', { roles: missingLabels.join(', ') });
    return <Banner tone="warning" message={message} />;
  }
  if (rows.length === 0) return <Banner tone="warning" message={t('notices.noSales')} />;
  if (newTotals.saleCount === 0) return <Banner tone="good" message={t('notices.nothingNew')} />;

  return (
    <>
      {mapping.ambiguities.includes('columns') && (
        <Banner
          tone="warning"
          message={t('notices.guessedColumns')}
          action={{ label: t('preview.chooseColumns'), onPress: onEditColumns }}
        />
      )}
      {manualSaleCount > 0 && (
        <Banner
          tone="warning"
          message={t('notices.manualSales', { count: manualSaleCount })}
          action={{ label: t('notices.openSales'), onPress: () => navigation.push('SalesHistory') }}
        />
      )}
      {laterCount ? (
        <Banner
          icon="leaf"
          message={t('notices.laterCount', {
            count: laterCount.saleCount,
            time: format.dateTime(laterCount.countedAt),
          })}
        />
      ) : null}
    </>
  );
}
