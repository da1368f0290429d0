// Takes the code from the e-mail, and signs the rider in at its sixth digit.

import { zodResolver } from '@hookform/resolvers/zod';
import { verifyRequest } from '@softpedal/shared';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FormField from '../../components/controls/FormField';
import Screen from '../../components/layout/Screen';
import FailureNotice from '../../components/states/FailureNotice';
import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { enterAccount } from '../../runtime/session';
import {
  useSendCodeMutation,
  useVerifyCodeMutation,
} from '../../services/signIn';

export default function CodeScreen({
  route: { params },
}: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const toast = useToast();
  const [sendCode, sending] = useSendCodeMutation();
  const [verifyCode, verifying] = useVerifyCodeMutation();
  const { control, handleSubmit, formState, reset, watch } = useForm({
    resolver: zodResolver(verifyRequest),
    defaultValues: { ...params, code: '' },
  });

  const submit = handleSubmit(async request => {
    const timeZone = runtime.device.locale.timeZone();
    const { data } = await verifyCode({ ...request, timeZone });
    if (data) await attempt(enterAccount(runtime, data));
  });

  const wholeCode = verifyRequest.shape.code.safeParse(watch('code')).data;
  const submitUnasked = useEffectEvent(() => submit());
  useEffect(() => {
    if (wholeCode) submitUnasked();
  }, [wholeCode]);

  async function sendAgain(): Promise<void> {
    if (!(await attempt(sendCode(params).unwrap()))) return;
    reset();
    verifying.reset();
    toast(t('signIn.sentAgain'));
  }

  return (
    <Screen title={t('signIn.codeTitle')}>
      <AppText color="quiet">
        {t('signIn.codeSentTo', { email: params.email })}
      </AppText>
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={verifying.error} onRetry={submit} />
      <Button
        label={t('signIn.signIn')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <Button
        look="text"
        label={t('signIn.sendAgain')}
        busy={sending.isLoading}
        onPress={sendAgain}
      />
    </Screen>
  );
}
