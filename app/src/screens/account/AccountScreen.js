import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, Screen, SectionHeader } from '../../components';
import { getContactDetails } from '../../db/settingsRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ExportDataCard } from './ExportDataCard';
import { LeaveAccountCard } from './LeaveAccountCard';
import { useRefreshedAccount } from './useRefreshedAccount';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { email, isEmailVerified } = useRefreshedAccount();
  const { data: contactDetails } = useStoreQuery(['contactDetails'], getContactDetails);
  const contactLines = [contactDetails?.shopName, contactDetails?.address, contactDetails?.phone];
  const emailTone = isEmailVerified ? 'good' : 'warning';

  return (
    <Screen title={t('title')}>
      <RowCard>
        <ListRow
          icon="storefront"
          iconTone="primary"
          title={t('contact.title')}
          subtitle={contactLines.filter(Boolean).join('\n') || t('contact.subtitle')}
          onPress={() => navigation.navigate('ContactDetails')}
        />
      </RowCard>
      <SectionHeader title={t('groups.signIn')} />
      <RowCard>
        <ListRow
          icon={isEmailVerified ? 'mail' : 'mail-unread'}
          iconTone={emailTone}
          title={email}
          subtitle={t(isEmailVerified ? 'email.confirmed' : 'email.unconfirmed')}
          subtitleTone={emailTone}
          onPress={isEmailVerified ? undefined : () => navigation.navigate('VerifyEmail')}
        />
        <ListRow
          icon="key"
          iconTone="neutral"
          title={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowCard>
      <SectionHeader title={t('groups.data')} />
      <ExportDataCard />
      <LeaveAccountCard />
    </Screen>
  );
}
