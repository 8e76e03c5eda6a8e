import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { ConfirmCodeStep } from './ConfirmCodeStep';
import { RequestCodeStep } from './RequestCodeStep';
import { useRefreshedAccount } from './useRefreshedAccount';

export function VerifyEmailScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { email, isEmailVerified } = useRefreshedAccount();
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isEmailVerified) {
    return (
      <Screen title="">
        <EmptyState
          icon="checkmark-circle"
          title={t('verifyEmail.done')}
          message={t('verifyEmail.doneMessage', { email })}
          action={{ label: t('actions.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (isCodeSent) return <ConfirmCodeStep />;
  return <RequestCodeStep onSent={() => setIsCodeSent(true)} />;
}
