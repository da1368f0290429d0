// The demo club's weekly Saturday: three pace groups, each on a loop of its own.

import type { Region, Ride, Route } from '@softpedal/shared';
import { nextSaturday, setHours, startOfDay } from 'date-fns';
import { extendAllSeries } from '../../src/services/rides/series/dates';
import type { StandInServer } from '../standInServer';
import { changeAttendee, joinRide, rideSeenBy } from '../testing/rides';
import { findMeetingPoint, saveLoop } from './loops';
import { BACK_MARKER, demoId, type DemoName, type DemoRiders } from './riders';
import { planRide } from './rides';

/** Brisk has one rider too many, so that there is a waiting list. */
const REGULARS: Record<string, DemoName[]> = {
  Brisk: ['lars', 'ines', 'felix'],
  Steady: ['tom', 'noor', BACK_MARKER],
  Social: ['chloe', 'sam'],
};

/** Gives the Steady group's next ride, and its loop. */
export async function planSaturdays(
  server: StandInServer,
  { maya, ana, jon }: DemoRiders
): Promise<{ saturday: Ride; loop: Route }> {
  const { clock, db } = server.context;
  const region: Region = (await maya.api.get('/region').expect(200)).body;
  const start = await findMeetingPoint(server, region);
  const day = startOfDay(nextSaturday(clock.now()));
  const startsAt = setHours(day, 9).toISOString();
  const [brisk, steady, social] = await Promise.all([
    saveLoop(jon, { start, startsAt, distanceM: 50_000 }),
    saveLoop(maya, { start, startsAt, distanceM: 36_000 }),
    saveLoop(ana, { start, startsAt, distanceM: 24_000 }),
  ]);

  const { seriesId } = await planRide(maya, steady, {
    id: demoId(region.name, 'Saturdays'),
    title: 'Saturday club run',
    notes: 'We wait at the top of every hill. Bring a spare tube.',
    startsAt,
    repeat: { everyWeeks: 1 },
    paceBand: 'Steady',
    maxRiders: 8,
    otherGroups: [
      { paceBand: 'Brisk', routeId: brisk.id, leaderId: jon.id, maxRiders: 3 },
      {
        paceBand: 'Social',
        routeId: social.id,
        leaderId: ana.id,
        maxRiders: 8,
      },
    ].map(group => ({ ...group, id: demoId(region.name, group.paceBand) })),
  });

  // After weeks away, the dates that the series had made are all past.
  await extendAllSeries(server.context);
  const next = await db
    .selectFrom('rides')
    .select('id')
    .where('seriesId', '=', seriesId)
    .where('state', '=', 'planned')
    .where('startsAt', '>', clock.now())
    .orderBy('startsAt')
    .executeTakeFirstOrThrow(() => new Error('The Saturdays have ended.'));
  return { saturday: await rideSeenBy(maya, next), loop: steady };
}

/** Priya is left to choose a group. */
export async function signUpRegulars(
  riders: DemoRiders,
  saturday: Ride
): Promise<void> {
  for (const group of saturday.paceGroups) {
    for (const name of REGULARS[group.paceBand ?? ''] ?? []) {
      await joinRide(riders[name], group);
    }
  }
  await changeAttendee(riders.maya, saturday, riders[BACK_MARKER], {
    role: 'backMarker',
  });
}
