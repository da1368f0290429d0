// The demo club's feed: a ride that some of them have ridden, and their photos.

import type { Ride, Route } from '@softpedal/shared';
import { newPost } from '../testing/groups';
import { joinRide } from '../testing/rides';
import { CLUB_ID } from './club';
import { takePhoto } from './photos';
import type { DemoRiders } from './riders';
import { rideWholeRoute } from './rides';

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
    await newPost(by, { id: CLUB_ID }, { mediaIds: [id], caption });
  }
  await newPost(
    ewan,
    { id: CLUB_ID },
    { rideId: ride.id, caption: 'Tailwind all the way home.' }
  );
}
