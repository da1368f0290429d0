// The dashboard of a ride under way, with some other riders in sight.

import {
  LIVE_LINK,
  phoneOnRide,
  sendRiders,
} from '../../../../dev/testing/records/liveRide';
import { showApp } from '../../../../dev/testing/showApp';

export async function showRiders(sightings = [], ride = {}) {
  const phone = await phoneOnRide(ride);
  await phone.clock.skip(3000);
  sendRiders(phone, ...sightings);
  await showApp(phone, LIVE_LINK);
  return phone;
}
