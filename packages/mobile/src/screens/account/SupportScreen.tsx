// A message to whoever runs the server, who answers by e-mail.

import { zodResolver } from '@hookform/resolvers/zod';
import { supportRequest } from '@softpedal/shared';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/layout/Screen';
import SwitchRow from '../../components/lists/SwitchRow';
import FailureNotice from '../../components/states/FailureNotice';
import Notice from '../../components/states/Notice';
import { useDevice } from '../../context/RuntimeContext';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useWriteToSupportMutation } from '../../services/account/support';

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, tier } = useMe();
  const device = useDevice();
  const toast = useToast();
  const [attachesLog, setAttachesLog] = useState(false);
  const [writeToSupport, { error, isLoading }] = useWriteToSupportMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(supportRequest),
    defaultValues: { subject: '', message: '' },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const send = handleSubmit(async request => {
    const log = attachesLog ? await device.log.read() : undefined;
    if ((await writeToSupport({ ...request, log })).error) return;
    toast(t('account.support.sent'));
    leave();
  });

  return (
    <Screen
      title={t('account.support.title')}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={t('account.support.send')}
            busy={isLoading}
            onPress={send}
          />
        </>
      }
    >
      <AppText color="quiet">{t('account.support.intro', { email })}</AppText>
      {tier === 'plus' && (
        <Notice
          tone="accent"
          glyph={BadgeCheck}
          message={t('account.support.priorityNotice')}
        />
      )}
      <FormField
        control={control}
        name="subject"
        label={t('account.support.subject')}
      />
      <FormField
        multiline
        control={control}
        name="message"
        label={t('account.support.message')}
      />
      <SwitchRow
        title={t('account.support.attachLog')}
        detail={t('account.support.logHint')}
        value={attachesLog}
        onChange={setAttachesLog}
      />
    </Screen>
  );
}
