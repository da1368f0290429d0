// The rider's name and photo, as other riders see them.

import { zodResolver } from '@hookform/resolvers/zod';
import { userChanges } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ProfilePhoto from '../../components/account/ProfilePhoto';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/layout/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import { changeProfile } from '../../outbox/accountChanges';

const nameForm = userChanges.pick({ displayName: true }).required();

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const { displayName, email, photoUrl } = useMe();
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { displayName },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async changes => {
    await changeProfile(outbox, changes);
    leave();
  });

  return (
    <Screen
      title={t('account.profile.title')}
      footer={
        <Button
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <View>
        <ProfilePhoto displayName={watch('displayName')} />
        {photoUrl !== null && (
          <Button
            look="text"
            label={t('account.profile.removePhoto')}
            onPress={() =>
              outbox.add({ type: 'changeProfilePhoto', photoId: null })
            }
          />
        )}
      </View>
      <FormField
        control={control}
        name="displayName"
        label={t('signIn.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <AppText variant="small" color="quiet">
        {t('account.profile.signedInAs', { email })}
      </AppText>
    </Screen>
  );
}
