// Reads an invite from the camera, or from a code or link that is typed or pasted.

import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { inviteCodeIn } from '@softpedal/shared';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import Viewfinder from '../../components/groups/Viewfinder';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import FailureNotice from '../../components/states/FailureNotice';
import Notice from '../../components/states/Notice';
import { useDevice } from '../../context/RuntimeContext';
import { useLeave } from '../../hooks/useLeave';
import { usePreviewInviteQuery } from '../../services/groups/groups';

const typedInvite = z.object({
  text: z.string().refine(inviteCodeIn, 'inviteCode'),
});

export default function ScanInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const isFocused = useIsFocused();
  const leave = useLeave();
  const [obstacle, setObstacle] = useState<'refused' | 'noCamera'>();
  // The camera reports one code many times a second. As state, it counts once.
  const [read, setRead] = useState('');
  const code = inviteCodeIn(read);
  const lookUp = usePreviewInviteQuery(code ?? skipToken);
  const inviteCode = lookUp.currentData?.inviteCode;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedInvite),
    defaultValues: { text: '' },
  });
  const submit = handleSubmit(({ text }) =>
    inviteCodeIn(text) === code ? lookUp.refetch() : setRead(text)
  );

  useEffect(() => {
    if (inviteCode) leave({ name: 'JoinGroup', params: { inviteCode } });
  }, [inviteCode, leave]);

  return (
    <Screen
      title={t('groups.scan.title')}
      scrolls={obstacle !== undefined}
      footer={
        <>
          {read !== '' && !code && (
            <Notice tone="warning" message={t('groups.scan.notAnInvite')} />
          )}
          <FailureNotice error={lookUp.error} onRetry={lookUp.refetch} />
          <FormField
            control={control}
            name="text"
            label={t('groups.scan.field')}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          <Button
            label={t('groups.scan.find')}
            busy={lookUp.isFetching}
            onPress={submit}
          />
        </>
      }
    >
      {!obstacle && isFocused && (
        <Viewfinder onScan={setRead} onUnavailable={setObstacle} />
      )}
      {obstacle && (
        <EmptyState
          glyph={CameraOff}
          title={t(`groups.scan.${obstacle}.title`)}
          message={t(`groups.scan.${obstacle}.message`)}
        />
      )}
      {obstacle === 'refused' && (
        <>
          <Button
            look="secondary"
            label={t('common.openSettings')}
            onPress={links.openAppSettings}
          />
          <Button
            look="text"
            label={t('groups.scan.again')}
            onPress={() => setObstacle(undefined)}
          />
        </>
      )}
    </Screen>
  );
}
