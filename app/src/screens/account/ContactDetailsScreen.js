import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components';
import { getContactDetails } from '../../db/settingsRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ContactDetailsForm } from './ContactDetailsForm';

export function ContactDetailsScreen() {
  const { t } = useTranslation('account');
  const query = useStoreQuery(['contactDetails'], getContactDetails);

  return (
    <QueryView query={query} screenTitle={t('contact.title')}>
      {(contactDetails) => <ContactDetailsForm contactDetails={contactDetails} />}
    </QueryView>
  );
}
