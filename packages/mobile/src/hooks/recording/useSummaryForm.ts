// The summary's Save. The track was stored at Finish, so what is left is a solo
// ride's name, and its place in the plan if it was ridden past the limit.

import { zodResolver } from '@hookform/resolvers/zod';
import { newRide } from '@softpedal/shared';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { queueRideChanges } from '../../outbox/rideEvents';
import { selectTrackUpload } from '../../outbox/uploads';
import { useSaveRideMutation } from '../../services/rides/rides';
import { selectIsOffline } from '../../store/connection';
import { trackRenamed } from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';
import { useAttempt } from '../useAttempt';
import { useLeaveGuard } from '../dialogs/useLeaveGuard';
import { useToast } from '../useToast';

const summaryForm = newRide.pick({ title: true });

interface SummaryForm {
  control: Control<{ title: string }>;
  isSaving: boolean;
  save(): void;
  leave(): void;
}

function selectIsHeldUp(state: RootState, rideId: string): boolean {
  const upload = selectTrackUpload(state, rideId);
  if (!upload) return false;
  return selectIsOffline(state) || Boolean(upload.entry.failure);
}

export function useSummaryForm(
  rideId: string,
  knownTitle: string,
  isPastLimit: boolean
): SummaryForm {
  const { t } = useTranslation();
  const { outbox, store } = useRuntime();
  const attempt = useAttempt();
  const toast = useToast();
  const [saveRide] = useSaveRideMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(summaryForm),
    values: { title: knownTitle },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({ title }) => {
    if (title !== knownTitle) {
      store.dispatch(trackRenamed({ rideId, title }));
      await queueRideChanges(outbox, rideId, { title });
    }
    if (isPastLimit && !(await attempt(saveRide(rideId).unwrap()))) return;
    const isHeldUp = selectIsHeldUp(store.getState(), rideId);
    toast(t(`recording.summary.${isHeldUp ? 'savedLocally' : 'saved'}`));
    leave();
  });

  return { control, isSaving: formState.isSubmitting, save, leave };
}
