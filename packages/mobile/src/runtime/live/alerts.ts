// The notification for a rider who has come off the back.

import { appLink, type LiveGroup } from '@softpedal/shared';
import type { Core } from '../../services/core';
import { selectRide } from '../../services/rides/liveRides';
import { selectSettings } from '../../store/account';
import { selectRecordedRideId } from '../../store/riding/recording';

function tellOfDrop(
  { device, i18n, selectFormat, store }: Core,
  rideId: string,
  { standings }: LiveGroup,
  userId: string
): void {
  const state = store.getState();
  const standing = standings.byRider.get(userId);
  if (!standing || !selectSettings(state).alerts.offTheBack) return;
  const rider = selectRide(state, rideId)?.attendees.find(
    attendee => attendee.userId === userId
  );
  device.notifications
    .show({
      id: `off-the-back-${userId}`,
      channel: 'ride',
      title: i18n.t('dashboard.dropped.title', {
        name: rider?.displayName ?? i18n.t('dashboard.unknownRider'),
      }),
      body: i18n.t('dashboard.dropped.body', {
        distance: selectFormat(state).distance(
          standings.medianM - standing.placeM
        ),
      }),
      link: appLink('liveRide', rideId),
    })
    .catch(device.log.errorIn('tell of a dropped rider'));
}

/** Call it after each update of the group. Someone who only watches gets none. */
export function raiseAlerts(
  core: Core,
  rideId: string,
  group: LiveGroup
): void {
  if (selectRecordedRideId(core.store.getState()) !== rideId) return;
  for (const userId of group.justDropped) {
    tellOfDrop(core, rideId, group, userId);
  }
}
