// The first screen: asks for an e-mail address and sends the sign-in code.

import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PasskeySignIn from '../../components/account/PasskeySignIn';
import AppText from '../../components/basics/AppText';
import Logo from '../../components/basics/Logo';
import Button from '../../components/controls/Button';
import FormField from '../../components/controls/FormField';
import Screen from '../../components/layout/Screen';
import FailureNotice from '../../components/states/FailureNotice';
import Notice from '../../components/states/Notice';
import { useDevice } from '../../context/RuntimeContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppSelector } from '../../hooks/useStore';
import { bestLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSendCodeMutation } from '../../services/signIn';
import { selectUser } from '../../store/account';
import { selectUnsentEntries } from '../../store/outbox';
import { spacing } from '../../theme/tokens';

export default function EmailScreen({
  navigation,
}: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const confirm = useConfirm();
  const expiredUser = useAppSelector(selectUser);
  const hasUnsent = useAppSelector(selectUnsentEntries).length > 0;
  const [sendCode, { error, isLoading }] = useSendCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: {
      email: expiredUser?.email ?? '',
      language: bestLanguage(locale.languageTags()),
    },
  });

  async function maySignInAs(email: string): Promise<boolean> {
    if (!expiredUser || !hasUnsent || email === expiredUser.email) return true;
    return confirm({
      title: t('signIn.otherAccount.title'),
      message: t('signIn.otherAccount.message', { email: expiredUser.email }),
      confirmLabel: t('signIn.otherAccount.confirm'),
    });
  }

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
      <AppText variant="small" color="quiet" centered style={styles.terms}>
        {t('signIn.terms')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.s, marginBottom: spacing.s },
  terms: { marginTop: 'auto' },
});
