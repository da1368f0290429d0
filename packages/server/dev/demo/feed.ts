// The demo club's feed: a ride that some of them have ridden, and their photos.

import { randomUUID } from 'node:crypto';
import type { NewPost, Ride, Route } from '@softpedal/shared';
import type { TestRider } from '../testing/riders';
import { joinRide } from '../testing/rides';
import { CLUB_ID } from './club';
import { takePhoto } from './photos';
import type { DemoRiders } from './riders';
import { rideWholeRoute } from './rides';

async function post(
  { api }: TestRider,
  fields: Partial<NewPost>
): Promise<void> {
  await api
    .post(`/groups/${CLUB_ID}/posts`)
    .send({ id: randomUUID(), ...fields })
    .expect(201);
}

export async function rideAndShare(
  ride: Ride,
  route: Route,
  { maya, ana, jon, tom, noor, ewan }: DemoRiders
): Promise<void> {
  const riders = [maya, ana, tom, noor, ewan, jon];
  for (const rider of riders) await joinRide(rider, ride);
  for (const rider of riders) await rideWholeRoute(rider, ride, route);

  const photos = [
    { by: tom, light: 'haze', caption: 'No punctures. A personal best.' },
    { by: jon, light: 'sun', caption: 'Worth the climb.' },
    { by: ana, light: 'dusk', caption: 'The last of the light.' },
  ] as const;
  for (const { by, light, caption } of photos) {
    const id = await takePhoto(by, light, { rideId: ride.id });
    await by.api.patch(`/media/${id}`).send({ inAlbum: true }).expect(200);
    await post(by, { mediaIds: [id], caption });
  }
  await post(ewan, { rideId: ride.id, caption: 'Tailwind all the way home.' });
}
