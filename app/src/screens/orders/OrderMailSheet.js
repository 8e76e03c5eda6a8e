import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { AppText, Banner, BottomSheet, Button, Card, Divider, TextField } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import { useRefreshedAccount } from '../account/useRefreshedAccount';
import { useOrderMail } from './useOrderMail';
import { useOrderMessage } from './useOrderMessage';

/** Previews and mails the order of a group that has a supplier. Mount it to show it. */
export function OrderMailSheet({ group, contactDetails, onClose }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage('orders');
  const account = useRefreshedAccount();
  const buildMessage = useOrderMessage(contactDetails);
  const message = buildMessage(group.lines);
  const mail = useOrderMail(group, { ...message, shopName: contactDetails.shopName });
  const { name, email } = group.supplier;
  const { control, handleSubmit } = useForm({ defaultValues: { to: email ?? '' } });

  function confirmSent() {
    onClose();
    toast.success(t('mail.sent', { name }));
  }

  function openVerification() {
    onClose();
    navigation.navigate('VerifyEmail');
  }

  const submitForm = handleSubmit(({ to }) => mail.mutate(to.trim(), { onSuccess: confirmSent }));

  const footer = account.isEmailVerified ? (
    <>
      {mail.isError && <Banner tone="error" message={getErrorMessage(mail.error)} />}
      <Button
        icon="send-outline"
        label={t('mail.send')}
        isLoading={mail.isPending}
        onPress={submitForm}
      />
    </>
  ) : (
    <Button label={t('mail.verify')} onPress={openVerification} />
  );

  // Closing during the request would hide its outcome.
  function closeUnlessPending() {
    if (!mail.isPending) onClose();
  }

  return (
    <BottomSheet title={t('mail.title')} onClose={closeUnlessPending} footer={footer}>
      {account.isEmailVerified ? (
        <TextField
          control={control}
          name="to"
          type="email"
          autoComplete="off"
          autoFocus={!email}
          label={t('mail.address', { name })}
          hint={t('mail.addressHint', { email: account.email })}
          limits={fieldLimits.OrderMailRequest.to}
          isRequired
        />
      ) : (
        <Banner tone="warning" message={t('errors.email_not_verified')} />
      )}
      <Card>
        <AppText variant="bodyStrong">{message.subject}</AppText>
        <Divider />
        <AppText variant="bodySmall" tone="secondary">
          {message.text}
        </AppText>
      </Card>
    </BottomSheet>
  );
}
