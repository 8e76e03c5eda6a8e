import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WelcomeBouquet } from '../../artwork/WelcomeBouquet';
import { AppText, Banner, Button, Screen, TextLink } from '../../components';
import { Spacing } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { useAuthForm } from './useAuthForm';

const MAX_BOUQUET_SIZE = 240;
const BOUQUET_HEIGHT_RATIO = 0.28;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  const { signIn, expiredEmail } = useAuth();
  const form = useAuthForm({ email: expiredEmail ?? '', password: '' }, ({ email, password }) =>
    signIn({ email: email.trim(), password }),
  );

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        <WelcomeBouquet size={Math.min(MAX_BOUQUET_SIZE, height * BOUQUET_HEIGHT_RATIO)} />
        <AppText role="heading" variant="display" tone="primary">
          Marguerite
        </AppText>
        <AppText tone="muted" align="center">
          {t('tagline')}
        </AppText>
      </View>
      {expiredEmail && <Banner tone="warning" message={t('welcome.sessionEnded')} />}
      <EmailField control={form.control} onNext={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <TextLink
        label={t('welcome.forgotPassword')}
        style={styles.link}
        onPress={() => openWithEmail('ForgotPassword')}
      />
      {form.errorMessage && <Banner tone="error" message={form.errorMessage} />}
      <Button label={t('welcome.signIn')} isLoading={form.isPending} onPress={form.submit} />
      <Button
        variant="outline"
        label={t('welcome.createAccount')}
        onPress={() => openWithEmail('CreateAccount')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: Spacing.sm },
  brand: { alignItems: 'center', gap: Spacing.xs, marginBottom: Spacing.sm },
  link: { alignSelf: 'flex-end', marginBottom: Spacing.xs },
});
