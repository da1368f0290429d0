// The first screen: asks for an e-mail address and sends the sign-in code.

import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PrivacyLink from '../../components/account/PrivacyLink';
import AppText from '../../components/basics/AppText';
import Logo from '../../components/basics/Logo';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/layout/Screen';
import PasskeySignIn from '../../components/signIn/PasskeySignIn';
import WelcomePicture from '../../components/signIn/WelcomePicture';
import FailureNotice from '../../components/states/FailureNotice';
import Notice from '../../components/states/Notice';
import { useDevice } from '../../context/RuntimeContext';
import { useMaySignInAs } from '../../hooks/account/useMaySignInAs';
import { useAppSelector } from '../../hooks/useStore';
import { bestLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSendCodeMutation } from '../../services/account/signIn';
import { selectUser } from '../../store/account';
import { spacing } from '../../theme/tokens';

export default function EmailScreen({
  navigation,
}: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const maySignInAs = useMaySignInAs();
  const expiredUser = useAppSelector(selectUser);
  const [sendCode, { error, isLoading }] = useSendCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: {
      email: expiredUser?.email ?? '',
      language: bestLanguage(locale.languageTags()),
    },
  });

  const submit = handleSubmit(async request => {
    if (!(await maySignInAs(request.email))) return;
    const result = await sendCode(request);
    if (!result.error) navigation.navigate('Code', request);
  });

  return (
    <Screen>
      <View style={styles.welcome}>
        <Logo />
        <AppText role="heading" variant="title">
          {t('signIn.appName')}
        </AppText>
        <AppText color="quiet">{t('signIn.tagline')}</AppText>
      </View>
      <WelcomePicture />
      {expiredUser && <Notice message={t('signIn.expired')} />}
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={error} onRetry={submit} />
      <Button label={t('signIn.sendCode')} busy={isLoading} onPress={submit} />
      <PasskeySignIn />
      <View>
        <AppText variant="small" color="quiet" centered>
          {t('signIn.terms')}
        </AppText>
        <PrivacyLink />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.s },
});
