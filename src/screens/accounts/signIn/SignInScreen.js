import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { postSignIn } from '../../../api/accountApi';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { RouteName } from '../../../navigation/routeNames';
import { selectSession } from '../../../slices/session';
import { spacing } from '../../../theme';
import { AppText, Banner, Button, FormFields } from '../../../widgets';
import { LOGIN_ERROR_FIELDS, LoginField, PasswordField } from '../credentialFields';
import { useApiFormSubmit } from '../useApiFormSubmit';

import { SignedOutLayout } from './SignedOutLayout';

const ERROR_FIELDS = { ...LOGIN_ERROR_FIELDS, wrong_credentials: 'password' };

/** The first screen of a signed-out phone. */
export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const { publicApi } = useRuntime();
  const { startSession } = useSessionActions();
  const { isExpired } = useSelector(selectSession);
  const form = useForm({ defaultValues: { login: null, password: null } });
  const [signIn, isSigningIn] = useApiFormSubmit(form, ERROR_FIELDS, async credentials =>
    startSession(await postSignIn(publicApi, credentials))
  );
  const openWithLogin = routeName =>
    navigation.navigate(routeName, { login: form.getValues('login') });

  return (
    <SignedOutLayout title={t('signIn.title')} hasWelcome={!isExpired}>
      {isExpired && (
        <Banner title={t('signIn.expiredTitle')} message={t('signIn.expiredMessage')} />
      )}
      <FormFields form={form}>
        <LoginField />
        <PasswordField onSubmitEditing={signIn} />
      </FormFields>
      <Button
        variant="text"
        isCompact
        label={t('signIn.forgotPassword')}
        onPress={() => openWithLogin(RouteName.RESET_PASSWORD)}
        style={styles.resetLink}
      />
      <Button label={t('signIn.submit')} isBusy={isSigningIn} onPress={signIn} />
      <AppText color="secondaryText" align="center" style={styles.signUpPrompt}>
        {t('signIn.newUser')}
      </AppText>
      <Button
        variant="outline"
        label={t('signIn.signUp')}
        onPress={() => openWithLogin(RouteName.SIGN_UP)}
      />
    </SignedOutLayout>
  );
};

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm, marginRight: -spacing.sm },
  signUpPrompt: { marginTop: spacing.md },
});
