// Takes the code from the e-mail, and signs the rider in at its sixth digit.
// It asks for an invitation only if the server turns a newcomer away.

import { zodResolver } from '@hookform/resolvers/zod';
import { verifyRequest } from '@softpedal/shared';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/layout/Screen';
import FailureNotice from '../../components/states/FailureNotice';
import { useRuntime } from '../../context/RuntimeContext';
import { toFailure, type FailureCode } from '../../helpers/failure';
import { useAttempt } from '../../hooks/useAttempt';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { enterAccount } from '../../runtime/session';
import {
  useSendCodeMutation,
  useVerifyCodeMutation,
} from '../../services/account/signIn';

const NOT_INVITED: FailureCode[] = [
  'invitation_needed',
  'invite_unknown',
  'invite_expired',
  'not_found',
  'ride_over',
];

interface CodeScreenProps extends ScreenProps<'Code'> {
  /** The invite or ride link that brought the rider here. */
  invitation?: string;
}

export default function CodeScreen({
  route: { params },
  invitation,
}: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const toast = useToast();
  const [sendCode, sending] = useSendCodeMutation();
  const [verifyCode, verifying] = useVerifyCodeMutation();
  const [asksForInvitation, setAsksForInvitation] = useState(false);
  const { control, handleSubmit, formState, resetField, watch } = useForm({
    resolver: zodResolver(verifyRequest),
    defaultValues: { ...params, code: '', invitation: '' },
  });

  const submit = handleSubmit(async request => {
    const timeZone = runtime.device.locale.timeZone();
    const { data, error } = await verifyCode({
      ...request,
      timeZone,
      invitation: request.invitation || invitation,
    });
    if (data) await attempt(enterAccount(runtime, data));
    else if (NOT_INVITED.includes(toFailure(error).code))
      setAsksForInvitation(true);
  });

  const wholeCode = verifyRequest.shape.code.safeParse(watch('code')).data;
  const submitUnasked = useEffectEvent(() => submit());
  useEffect(() => {
    if (wholeCode) void submitUnasked();
  }, [wholeCode]);

  async function sendAgain(): Promise<void> {
    if (!(await attempt(sendCode(params).unwrap()))) return;
    resetField('code');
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
      {asksForInvitation && (
        <FormField
          control={control}
          name="invitation"
          label={t('signIn.invitation')}
          hint={t('signIn.invitationHint')}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={() => submit()}
        />
      )}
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
