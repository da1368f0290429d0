// Fills a dev database with a club and a week of its life. It goes through the
// API, and a second start in the same week adds nothing.

import type { Route } from '@softpedal/shared';
import { addDays, setHours, startOfDay } from 'date-fns';
import type { StandInServer } from '../standInServer';
import { joinRide } from '../testing/rides';
import { talkAbout } from './chat';
import { CLUB_ID, foundClub } from './club';
import { rideAndShare } from './feed';
import { demoId, signInDemoRiders } from './riders';
import { planRide } from './rides';
import { planSaturdays, signUpRegulars } from './saturdays';

const at = (day: Date, hour: number): string =>
  setHours(startOfDay(day), hour).toISOString();

async function exists(
  { context }: StandInServer,
  table: 'groups' | 'rides',
  id: string
): Promise<boolean> {
  const found = context.db.selectFrom(table).select('id').where('id', '=', id);
  return (await found.executeTakeFirst()) !== undefined;
}

/** Gives the loop that the club rides most. */
export async function seedDemo(server: StandInServer): Promise<Route> {
  const riders = await signInDemoRiders(server);
  if (!(await exists(server, 'groups', CLUB_ID))) await foundClub(riders);
  const { saturday, loop } = await planSaturdays(server, riders);

  const spinId = demoId(saturday.id, 'spin');
  if (await exists(server, 'rides', spinId)) return loop;

  const now = server.context.clock.now();
  const spin = await planRide(riders.jon, loop, {
    id: spinId,
    title: 'Evening spin',
    startsAt: at(addDays(now, -1), 17),
  });
  await rideAndShare(spin, loop, riders);
  const sunday = await planRide(riders.ana, loop, {
    title: 'Sunday recovery',
    startsAt: at(addDays(saturday.startsAt, 1), 10),
    paceBand: 'Social',
    leaderId: null,
  });
  for (const rider of [riders.chloe, riders.sam]) await joinRide(rider, sunday);
  await signUpRegulars(riders, saturday);
  await talkAbout(saturday, riders, now);
  return loop;
}
