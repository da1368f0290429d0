// Has the phone itself remind the rider of each ride they are going to, since
// only that reaches a closed app.

import {
  appLink,
  RIDE_REMINDER_LEAD_MS,
  rideReminderId,
  type RideSummary,
} from '@softpedal/shared';
import { isOver } from '../../helpers/rides/rides';
import { createSerialQueue } from '../../helpers/async/serialQueue';
import type { Core } from '../../services/core';
import { GOING, ridesApi } from '../../services/rides/rides';
import { selectSettings } from '../../store/account';
import {
  reminderScheduled,
  reminderWithdrawn,
  selectNotifications,
} from '../../store/notifications';
import { selectRecordedRideId } from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';

const selectGoing = ridesApi.endpoints.listRides.select(GOING);

const idOf = (ride: RideSummary): string =>
  rideReminderId(ride.id, ride.startsAt);

/** Null while the rides are unknown, when what is scheduled must stay. */
function ridesToRemindOf(state: RootState): RideSummary[] | null {
  if (!selectSettings(state).alerts.rideReminders) return [];
  const pages = selectGoing(state).data?.pages;
  if (!pages) return null;
  return pages
    .flatMap(page => page.items)
    .filter(ride => ride.myRsvp === 'going' && !ride.solo && !isOver(ride))
    .filter(ride => ride.id !== selectRecordedRideId(state));
}

export function scheduleRideReminders(core: Core): void {
  const { i18n, selectFormat, store, watch } = core;
  const { clock, display, notifications } = core.device;
  const inTurn = createSerialQueue();

  async function schedule(ride: RideSummary): Promise<void> {
    const id = idOf(ride);
    const atMs = Date.parse(ride.startsAt) - RIDE_REMINDER_LEAD_MS;
    const state = store.getState();
    // From then on it is the server's copy that shows.
    if (atMs <= clock.now() || selectNotifications(state).takenIds.includes(id))
      return;
    const time = selectFormat(state).time(ride.startsAt, ride.timeZone);
    await notifications.schedule(
      {
        id,
        channel: 'ride',
        title: ride.title,
        body: i18n.t('notifications.rideReminder', { time }),
        link: appLink('ride', ride.id),
      },
      atMs
    );
    store.dispatch(reminderScheduled(id));
  }

  async function matchRides(): Promise<void> {
    await core.ready;
    const rides = ridesToRemindOf(store.getState());
    if (!rides) return;
    const wantedIds = rides.map(idOf);
    for (const id of selectNotifications(store.getState()).reminderIds) {
      if (wantedIds.includes(id)) continue;
      await notifications.cancel(id);
      store.dispatch(reminderWithdrawn(id));
    }
    if (await notifications.isAllowed()) await Promise.all(rides.map(schedule));
  }

  const revise = (): Promise<void> => inTurn(matchRides);
  watch(state => selectGoing(state).data, revise);
  watch(state => selectSettings(state).alerts.rideReminders, revise);
  watch(selectRecordedRideId, revise);
  watch(selectFormat, revise);
  // Permission comes from the app's own question, or from the system's settings.
  watch(state => selectNotifications(state).hasAskedPermission, revise);
  display.watchVisible(isVisible => isVisible && revise());
}
