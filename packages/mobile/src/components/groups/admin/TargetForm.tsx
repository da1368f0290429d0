// A group's weekly target, typed in the rider's units and stored in whole km.

import { zodResolver } from '@hookform/resolvers/zod';
import { groupChanges, typedNumberField, type Group } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { fromKm, toKm } from '../../../helpers/units';
import { useFormat } from '../../../hooks/useFormat';
import { useChangeGroupMutation } from '../../../services/groups/groups';
import Button from '../../controls/Button';
import FormField from '../../forms/FormField';
import FailureNotice from '../../states/FailureNotice';

interface TargetFormProps {
  group: Group;
  onSaved(): void;
}

export default function TargetForm({
  group,
  onSaved,
}: TargetFormProps): ReactElement {
  const { t } = useTranslation();
  const { units, distanceUnit: unit } = useFormat();
  const [changeGroup, { error, isLoading }] = useChangeGroupMutation();
  const target = typedNumberField
    .transform(amount => Math.round(toKm(amount, units)))
    .pipe(groupChanges.shape.weeklyGoalKm.unwrap());
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ target })),
    defaultValues: { target: fromKm(group.weeklyGoalKm, units).toFixed() },
  });

  const save = handleSubmit(async typed => {
    // 500 km shows as 311 miles, which would come back as 501.
    const weeklyGoalKm = isDirty ? typed.target : group.weeklyGoalKm;
    if ((await changeGroup({ id: group.id, weeklyGoalKm })).data) onSaved();
  });

  return (
    <>
      <FormField
        control={control}
        name="target"
        label={t('groups.goal.field', { unit })}
        hint={t('groups.goal.hint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FailureNotice error={error} />
      <Button label={t('common.save')} busy={isLoading} onPress={save} />
    </>
  );
}
