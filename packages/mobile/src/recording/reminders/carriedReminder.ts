// Asks a rider who has gone on by car or train to finish their ride.

import type { Client } from '../../outbox/client';
import { selectReadings } from '../../store/riding/readings';
import {
  selectRecordedRideId,
  selectRecording,
} from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';
import { selectIsInSos } from '../../store/safety/safety';
import { reminderFor, reminderId } from './notifications';

/** Not during an SOS: it may be an ambulance, and Finish would end their positions. */
export function selectShouldFinish(state: RootState): boolean {
  const recording = selectRecording(state);
  return (
    recording?.phase === 'out' &&
    selectReadings(state).carried &&
    !selectIsInSos(state, recording.rideId)
  );
}

export function askToFinishWhenCarried({
  device: { notifications },
  i18n,
  store,
  watch,
}: Client): void {
  watch(selectShouldFinish, shouldFinish => {
    const rideId = selectRecordedRideId(store.getState());
    return shouldFinish && rideId
      ? notifications.show(reminderFor(i18n, rideId, 'carried'))
      : notifications.cancel(reminderId('carried'));
  });
}
