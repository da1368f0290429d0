// Asks a paused rider, once, to resume when they have moved on.

import { metresBetween, type LatLng } from '@softpedal/shared';
import type { Client } from '../../outbox/client';
import {
  pausePlaced,
  resumeAsked,
  type Recording,
} from '../../store/riding/recording';
import { reminderFor } from './notifications';

const ASK_AFTER_M = 100;

export function askToResumeIfMoved(
  { device, i18n, store }: Client,
  { rideId, pausePlace, askedToResume }: Recording,
  position: LatLng
): void {
  if (!pausePlace) {
    store.dispatch(pausePlaced(position));
    return;
  }
  if (askedToResume || metresBetween(pausePlace, position) < ASK_AFTER_M)
    return;
  store.dispatch(resumeAsked());
  device.notifications
    .show(reminderFor(i18n, rideId, 'resume'))
    .catch(device.log.errorIn('remind to resume'));
}
