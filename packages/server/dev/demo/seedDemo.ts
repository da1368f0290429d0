// Fills a dev database with a club that has routes, rides and something to say.
// It goes through the API, and adds only what is missing.

import type { Ride, Route } from '@softpedal/shared';
import { addDays, nextSaturday, setHours, startOfDay } from 'date-fns';
import type { StandInServer } from '../standInServer';
import { CLUB_ID, foundClub } from './club';
import { CAFE_LOOP, saveLoop, SHORT_LOOP } from './loops';
import { demoId, signInDemoRiders, type DemoRiders } from './riders';
import { planRide, rideWholeRoute } from './rides';

const at = (day: Date, hour: number): Date => setHours(startOfDay(day), hour);

async function talkAbout(
  ride: Ride,
  { maya, ana, tom }: DemoRiders
): Promise<void> {
  const [channel] = (await maya.api.get(`/groups/${CLUB_ID}/channels`)).body
    .items;
  const lines = [
    { from: ana, type: 'text', body: 'Dry on Saturday. Usual loop?' },
    { from: maya, type: 'rideInvite', rideId: ride.id },
    { from: tom, type: 'text', body: 'In, if we stop for cake' },
  ];
  for (const { from, ...message } of lines) {
    await from.api
      .post(`/channels/${channel.id}/messages`)
      .send({ id: demoId(ride.id, from.id), ...message });
  }
}

async function rideYesterday(
  route: Route,
  { maya, ana, jon, tom }: DemoRiders
): Promise<void> {
  const ride = await planRide(jon, route, at(addDays(new Date(), -1), 17), {
    title: 'Evening spin',
  });
  if (ride?.state !== 'planned') return;
  const riders = [jon, maya, ana, tom];
  for (const { api } of riders)
    await api.put(`/rides/${ride.id}/rsvp`).send({ rsvp: 'going' });
  for (const rider of riders) await rideWholeRoute(rider, ride, route);
  await ana.api.post(`/groups/${CLUB_ID}/posts`).send({
    id: demoId(ride.id, 'post'),
    rideId: ride.id,
    caption: 'Tailwind all the way home.',
  });
}

/** Gives the club's next ride, or null where the region has no café loop. */
export async function seedDemo(server: StandInServer): Promise<Ride | null> {
  const riders = await signInDemoRiders(server);
  const { maya, ana } = riders;
  const club = await server.context.db
    .selectFrom('groups')
    .select('id')
    .where('id', '=', CLUB_ID)
    .executeTakeFirst();
  if (!club) await foundClub(riders);

  const saturday = nextSaturday(new Date());
  const shortLoop = await saveLoop(server, ana, SHORT_LOOP);
  const sundayRide =
    shortLoop &&
    (await planRide(ana, shortLoop, at(addDays(saturday, 1), 8), {
      title: 'Sunday steady',
    }));
  if (sundayRide)
    await ana.api
      .post(`/rides/${sundayRide.id}/invitations`)
      .send({ groupIds: [CLUB_ID] });

  const loop = await saveLoop(server, maya, CAFE_LOOP);
  const ride =
    loop &&
    (await planRide(maya, loop, at(saturday, 9), {
      title: 'Saturday café loop',
    }));
  if (!loop || !ride) return null;
  for (const { api } of Object.values(riders))
    await api.put(`/rides/${ride.id}/rsvp`).send({ rsvp: 'going' });
  await talkAbout(ride, riders);
  await rideYesterday(loop, riders);
  return ride;
}
