// Shown once, after the first sign-in: a name, a photo and the units.

import { zodResolver } from '@hookform/resolvers/zod';
import { UNITS, userChanges } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import ProfilePhoto from '../../components/account/ProfilePhoto';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Segmented from '../../components/controls/Segmented';
import FieldGroup from '../../components/forms/FieldGroup';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/layout/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useMe } from '../../hooks/useMe';
import { changeProfile } from '../../outbox/accountChanges';

const profileForm = userChanges
  .pick({ displayName: true, units: true })
  .required();

export default function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { device, outbox } = useRuntime();
  const { email } = useMe();
  const { signOut, isBusy } = useSignOut();
  const phoneUnits = device.locale.usesMetric() ? 'km' : 'mi';
  const { control, handleSubmit, setValue, watch } = useForm<
    z.infer<typeof profileForm>
  >({
    resolver: zodResolver(profileForm),
    defaultValues: { displayName: '', units: phoneUnits },
  });
  const submit = handleSubmit(profile => changeProfile(outbox, profile));

  return (
    <Screen
      title={t('signIn.profileTitle')}
      footer={<Button label={t('signIn.continue')} onPress={submit} />}
    >
      <AppText color="quiet">{t('signIn.profileIntro')}</AppText>
      <ProfilePhoto displayName={watch('displayName')} />
      <FormField
        control={control}
        name="displayName"
        label={t('signIn.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FieldGroup label={t('signIn.units')}>
        <Segmented
          options={UNITS.map(value => ({ value, label: t(`signIn.${value}`) }))}
          value={watch('units')}
          onChange={units => setValue('units', units)}
        />
      </FieldGroup>
      <View>
        <AppText variant="small" color="quiet" centered>
          {t('signIn.signedInAs', { email })}
        </AppText>
        <Button
          look="text"
          label={t('signIn.notMe')}
          busy={isBusy}
          onPress={signOut}
        />
      </View>
    </Screen>
  );
}
