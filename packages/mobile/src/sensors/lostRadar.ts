// Tells a rider whose radar stops mid-ride. With the phone in a pocket,
// silence would otherwise pass for a clear road.

import { appLink, SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import type { Core } from '../services/core';
import {
  selectRecordedRideId,
  selectRecording,
} from '../store/riding/recording';
import type { RootState } from '../store/reducer';
import { selectVehicleDistancesM } from '../store/riding/sensorReadings';
import { selectHasSensor } from '../store/riding/sensors';

const NOTIFICATION_ID = 'radar-lost';
/** Long enough for a dropped connection to mend itself. */
const TELL_AFTER_MS = 10 * SECOND_MS;

type RadarDuty = 'off' | 'watching' | 'silent';

function selectRadarDuty(state: RootState): RadarDuty {
  const isOut = selectRecording(state)?.phase === 'out';
  if (!isOut || !selectHasSensor(state, 'radar')) return 'off';
  return selectVehicleDistancesM(state) ? 'watching' : 'silent';
}

export function tellOfLostRadar({ device, i18n, store, watch }: Core): void {
  const { clock, notifications, sound } = device;
  /** A radar that was left at home was never relied on. */
  let watchedRideId: string | undefined;
  let stopWaiting: Unsubscribe | null = null;

  function tell(): void {
    const recording = selectRecording(store.getState());
    if (!recording) return;
    void sound.playTone('radarLost');
    notifications
      .show({
        id: NOTIFICATION_ID,
        channel: 'ride',
        title: i18n.t('sensors.radar.lost'),
        body: i18n.t('sensors.radar.lostWarning'),
        link: appLink('liveRide', recording.rideId),
      })
      .catch(device.log.errorIn('tell of a lost radar'));
  }

  watch(selectRadarDuty, duty => {
    if (stopWaiting)
      notifications
        .cancel(NOTIFICATION_ID)
        .catch(device.log.errorIn('withdraw a notification'));
    stopWaiting?.();
    const rideId = selectRecordedRideId(store.getState());
    if (duty === 'watching') watchedRideId = rideId;
    const wasLost = duty === 'silent' && watchedRideId === rideId;
    stopWaiting = wasLost ? clock.after(TELL_AFTER_MS, tell) : null;
  });
}
