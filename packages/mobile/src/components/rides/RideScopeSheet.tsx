// Before a ride is changed or cancelled: for which dates and pace groups, and why.

import {
  REASON_CHARACTERS,
  type CancelRequest,
  type Ride,
} from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { paceGroupName } from '../../helpers/rides/paceGroups';
import type { ScopeQuestions } from '../../helpers/rides/rideEdits';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Segmented from '../controls/Segmented';
import FormField from '../forms/FormField';
import Sheet from '../layout/Sheet';
import { useSheetGuard } from '../layout/useSheetGuard';

const PURPOSES = {
  change: {
    title: 'planning.scope.saveTitle',
    action: 'planning.scope.save',
    look: 'primary',
  },
  cancel: {
    title: 'rides.cancel.title',
    action: 'rides.cancel.action',
    look: 'danger',
  },
} as const;

interface ScopeFormProps {
  ride: Ride;
  purpose: keyof typeof PURPOSES;
  asks: ScopeQuestions;
  onConfirm(answers: CancelRequest): Promise<unknown>;
}

function ScopeForm({
  ride,
  purpose,
  asks,
  onConfirm,
}: ScopeFormProps): ReactElement {
  const { t } = useTranslation();
  const [dates, setDates] = useState<'thisDate' | 'following'>('thisDate');
  const [groups, setGroups] = useState<'all' | 'one'>('all');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: '' },
  });
  useSheetGuard(formState.isDirty);
  const { action, look } = PURPOSES[purpose];
  const name = paceGroupName(t, ride, ride.paceGroups);

  const confirm = handleSubmit(({ reason }) =>
    onConfirm({
      ...(asks.dates && { following: dates === 'following' }),
      ...(asks.groups && { allGroups: groups === 'all' }),
      ...(asks.reason && { reason }),
    })
  );

  return (
    <>
      {asks.reason && (
        <AppText color="quiet">{t('rides.cancel.message')}</AppText>
      )}
      {asks.dates && (
        <Segmented<typeof dates>
          options={[
            { value: 'thisDate', label: t('planning.scope.thisDate') },
            { value: 'following', label: t('planning.scope.following') },
          ]}
          value={dates}
          onChange={setDates}
        />
      )}
      {asks.groups && (
        <Segmented<typeof groups>
          options={[
            { value: 'all', label: t('planning.scope.allGroups') },
            { value: 'one', label: t('planning.scope.oneGroup', { name }) },
          ]}
          value={groups}
          onChange={setGroups}
        />
      )}
      {asks.reason && (
        <FormField
          control={control}
          name="reason"
          label={t('planning.reason.label')}
          placeholder={t('planning.reason.example')}
          maxLength={REASON_CHARACTERS}
          enterKeyHint="done"
        />
      )}
      <Button
        look={look}
        label={t(action)}
        busy={formState.isSubmitting}
        onPress={confirm}
      />
    </>
  );
}

export default function RideScopeSheet({
  onClose,
  ...form
}: ScopeFormProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(PURPOSES[form.purpose].title)} onClose={onClose}>
      <ScopeForm {...form} />
    </Sheet>
  );
}
