// Sets the weekly goal, in the rider's units.

import { zodResolver } from '@hookform/resolvers/zod';
import { typedNumberField, userChanges } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRuntime } from '../../context/RuntimeContext';
import { fromKm, toKm } from '../../helpers/units';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { changeProfile } from '../../outbox/accountChanges';
import Button from '../controls/Button';
import FormField from '../forms/FormField';

interface GoalFormProps {
  onDone(): void;
}

export default function GoalForm({ onDone }: GoalFormProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const { locale } = useFormat();
  const { units, weeklyGoalKm } = useMe();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(
      z.object({
        weeklyGoalKm: typedNumberField
          .transform(amount => toKm(amount, units))
          .pipe(userChanges.shape.weeklyGoalKm.unwrap()),
      })
    ),
    defaultValues: {
      weeklyGoalKm: fromKm(weeklyGoalKm, units).toLocaleString(locale, {
        maximumFractionDigits: 1,
        useGrouping: false,
      }),
    },
  });
  const save = handleSubmit(async changes => {
    // 120 km shows as 74.6 miles, which would come back as 120.1.
    if (isDirty) await changeProfile(outbox, changes);
    onDone();
  });

  return (
    <>
      <FormField
        control={control}
        name="weeklyGoalKm"
        label={t(`home.goal.${units}`)}
        hint={t('home.goal.hint')}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}
