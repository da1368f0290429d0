// The ride editor's Save, with what it asks first, and the guard on leaving unsaved.

import type { CancelRequest, InvitationRequest, Ride } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  questionsAbout,
  rideEditsOf,
  ridePlanOf,
  type RideEdits,
} from '../../../helpers/rides/rideEdits';
import type { Meeting, RideForm } from '../../../helpers/rides/rideForm';
import { countInvitees } from '../../../helpers/rides/rides';
import { useMayShowPlan } from '../../../hooks/rides/useMayShowPlan';
import { useSaveRide } from '../../../hooks/rides/useSaveRide';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLeaveGuard } from '../../../hooks/dialogs/useLeaveGuard';
import { useMe } from '../../../hooks/useMe';
import { useToast } from '../../../hooks/useToast';
import Button from '../../controls/Button';
import RideScopeSheet from '../RideScopeSheet';

interface SaveRideProps {
  /** Without one, it makes a new ride. */
  ride: Ride | undefined;
  meeting: Meeting | null;
  isMeetingEdited: boolean;
  invitees: InvitationRequest;
  disabled: boolean;
}

export default function SaveRide({
  ride,
  meeting,
  isMeetingEdited,
  invitees,
  disabled,
}: SaveRideProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const toast = useToast();
  const me = useMe();
  const mayShow = useMayShowPlan();
  const saver = useSaveRide();
  const { formState, handleSubmit } = useFormContext<RideForm>();
  const { dirtyFields, isDirty, isSubmitting } = formState;
  // They wait here until their dates, pace groups and reason are given.
  const [pending, setPending] = useState<RideEdits | null>(null);
  const leave = useLeaveGuard(
    isDirty || isMeetingEdited || countInvitees(invitees) > 0
  );

  async function change(
    saved: Ride,
    edits: RideEdits,
    answers: CancelRequest
  ): Promise<void> {
    await saver.change(saved, edits, answers);
    leave();
  }

  async function submit(form: RideForm): Promise<void> {
    if (!meeting) return toast(t('rides.meeting.missing'));
    if (!(await mayShow(form, meeting))) return;
    if (!ride) {
      const rideId = await saver.create(ridePlanOf(form, meeting), invitees);
      return leave({ name: 'Ride', params: { rideId } });
    }
    const edits = rideEditsOf(
      form,
      dirtyFields,
      isMeetingEdited ? meeting : undefined
    );
    const { dates, groups, reason } = questionsAbout(edits, ride, me.id);
    if (dates || groups || reason) setPending(edits);
    else await change(ride, edits, {});
  }

  // The field at fault may be scrolled out of sight.
  const sayIncomplete = (): void => toast(t('rides.editor.incomplete'));

  return (
    <>
      <Button
        label={t('common.save')}
        busy={isSubmitting}
        disabled={disabled}
        onPress={handleSubmit(form => attempt(submit(form)), sayIncomplete)}
      />
      {ride && pending && (
        <RideScopeSheet
          ride={ride}
          purpose="change"
          asks={questionsAbout(pending, ride, me.id)}
          onConfirm={answers => attempt(change(ride, pending, answers))}
          onClose={() => setPending(null)}
        />
      )}
    </>
  );
}
