// Where an admin sets a group's pace bands.

import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PACE_BANDS, paceBandsField, type Group } from '@softpedal/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FormProvider, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import AdminOnly from '../../components/groups/admin/AdminOnly';
import PaceBandCard from '../../components/groups/admin/PaceBandCard';
import Screen from '../../components/layout/Screen';
import FailureNotice from '../../components/states/FailureNotice';
import Notice from '../../components/states/Notice';
import { paceScale } from '../../helpers/paceScale';
import { usePaceLabel } from '../../hooks/groups/usePaceLabel';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { useChangeGroupMutation } from '../../services/groups/groups';

interface BandsFormProps {
  group: Group;
}

const bandsForm = z.object({ bands: paceBandsField });

function BandsForm({ group }: BandsFormProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormat();
  const paceLabel = usePaceLabel();
  const [changeGroup, { error, isLoading }] = useChangeGroupMutation();
  const [scale] = useState(() => paceScale(group.paceBands, units));
  const form = useForm({
    resolver: zodResolver(bandsForm),
    defaultValues: { bands: group.paceBands },
  });
  const { control, formState, getValues, handleSubmit, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'bands' });
  // The band that a slider has just broken may be off the screen.
  const faulty = getValues('bands').find(
    (_, index) => formState.errors.bands?.[index]
  );
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({ bands }) => {
    const paceBands = bands.sort((one, other) => one.minKmh - other.minKmh);
    if ((await changeGroup({ id: group.id, paceBands })).error) return;
    leave();
  });

  function addBand(): void {
    const name = t('groups.pace.newName', { number: fields.length + 1 });
    append({ name, ...scale.nextBand(getValues('bands')) });
  }

  return (
    <Screen
      title={t('groups.pace.title')}
      footer={
        <>
          {faulty && (
            <Notice
              tone="warning"
              message={t('groups.pace.mendFirst', { band: paceLabel(faulty) })}
            />
          )}
          <FailureNotice error={error} />
          <Button label={t('common.save')} busy={isLoading} onPress={save} />
        </>
      }
    >
      <AppText color="quiet">{t('groups.pace.intro')}</AppText>
      <FormProvider {...form}>
        {fields.map(({ id }, index) => (
          <PaceBandCard
            key={id}
            index={index}
            scale={scale}
            onRemove={() => {
              remove(index);
              void trigger();
            }}
          />
        ))}
      </FormProvider>
      {fields.length < MAX_PACE_BANDS && (
        <Button
          look="secondary"
          glyph={Plus}
          label={t('groups.pace.add')}
          onPress={addBand}
        />
      )}
    </Screen>
  );
}

export default function PaceBandsScreen({
  route,
}: ScreenProps<'PaceBands'>): ReactElement {
  return (
    <AdminOnly {...route.params}>
      {group => <BandsForm group={group} />}
    </AdminOnly>
  );
}
