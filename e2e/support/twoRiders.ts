// Maya and Tom, each with a phone, about to ride together.

import { moveBy } from '@softpedal/shared';
import { joinRide, newRide } from '../../packages/server/dev/testing/rides';
import { newAccount } from './accounts';
import { openPhone } from './phone';

/** A stop near the middle of the region, and so a place on a road. */
export async function placeInTown({ api }) {
  const { centre } = (await api.get('/region')).body;
  const [{ lat, lng }] = (await api.get('/pois').query(centre)).body.items;
  return { lat, lng };
}

export const phoneAt = (account, position) =>
  openPhone(account, { world: { position, locationPermission: 'always' } });

export async function openSetting(phone, name) {
  await phone.press('Settings');
  await phone.text(name).click();
}

export async function twoRiders() {
  const [maya, tom] = [await newAccount(), await newAccount('Tom Baker')];
  const place = await placeInTown(maya);
  const ride = await newRide(maya, { meetLat: place.lat, meetLng: place.lng });
  await joinRide(tom, ride);
  const mayasPhone = await phoneAt(maya, place);
  const tomsPhone = await phoneAt(tom, moveBy(place, { eastM: 80, northM: 0 }));

  async function bothStart() {
    for (const phone of [tomsPhone, mayasPhone]) {
      await phone.openLink(`softpedal://rides/${ride.id}`);
      await phone.press('Start');
      await phone.sees('Drop regroup');
    }
  }

  return { maya, tom, mayasPhone, tomsPhone, place, ride, bothStart };
}
