// Random answers, moves, removals, blocks and changes of limit on one event.
// The steps of a round run at once, on two instances.

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { newGroup } from '../../dev/testing/groups';
import { untilQueueIsEmpty } from '../../dev/testing/notices';
import { newRider, through } from '../../dev/testing/riders';
import { inDays, newRide, rideSeenBy } from '../../dev/testing/rides';
import { startTestServer } from '../../dev/testing/servers/testServer';
import { startStandInServer } from '../../dev/standInServer';

const first = await startTestServer();
const { db, settings } = first.context;
const { DATABASE_URL, DATA_DIR } = settings;
const second = await startStandInServer({ DATABASE_URL, DATA_DIR, PORT: '0' });
afterAll(() => second.stop());
const instances = [first, second];

// What holds only for a moment within a round would be gone by its end.
await sql`
  create table places_given (
    ride_id uuid, user_id uuid, had_waited boolean, passed_limit boolean
  );
  create function log_place() returns trigger language plpgsql as $$
  begin
    insert into places_given
    select id, new.user_id, old.rsvp = 'waitlisted', max_riders < (
      select count(*) from attendees where ride_id = id and rsvp = 'going'
    )
    from rides where id = new.ride_id and old.rsvp is distinct from 'going';
    return null;
  end $$;
  create trigger log_place after insert or update on attendees
    for each row when (new.rsvp = 'going') execute function log_place();
`.execute(db);

const RIDERS = 5;
const GROUPS = 3;

const answer = (rider, ride, rsvp) =>
  rider.api.put(`/rides/${ride.id}/rsvp`).send({ rsvp });
const ACTIONS = {
  join: ({ rider, ride }) => answer(rider, ride, 'going'),
  decline: ({ rider, ride }) => answer(rider, ride, 'declined'),
  remove: ({ organizer, rider, ride }) =>
    organizer.api.delete(`/rides/${ride.id}/attendees/${rider.id}`),
  block: ({ organizer, rider }) => rider.api.put(`/blocks/${organizer.id}`),
  limit: ({ organizer, ride, maxRiders }) =>
    organizer.api.patch(`/rides/${ride.id}`).send({ maxRiders }),
};

const step = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('join'), weight: 6 },
    { arbitrary: fc.constantFrom('decline', 'limit'), weight: 4 },
    { arbitrary: fc.constantFrom('remove', 'block'), weight: 1 }
  ),
  instance: fc.nat(instances.length - 1),
  rider: fc.nat(RIDERS - 1),
  group: fc.nat(GROUPS - 1),
  maxRiders: fc.integer({ min: 1, max: 2 }),
});
const round = fc.array(step, { minLength: 1, maxLength: 5 });
const rounds = fc.array(round, { minLength: 8, maxLength: 8 });

async function newEvent() {
  const [organizer, ...riders] = await Promise.all(
    Array.from({ length: RIDERS + 1 }, () => newRider(first))
  );
  const groups = Array.from({ length: GROUPS }, () => ({
    id: randomUUID(),
    maxRiders: 1,
    leaderId: null,
  }));
  const [ride, ...otherGroups] = groups;
  await newRide(organizer, {
    ...ride,
    otherGroups,
    visibility: 'private',
    startsAt: inDays(2),
  });
  await organizer.api
    .post(`/rides/${ride.id}/invitations`)
    .send({ groupIds: [(await newGroup(organizer, riders)).id] })
    .expect(200);
  return { organizer, riders, groups };
}

async function play({ organizer, riders, groups }, step) {
  const server = instances[step.instance];
  const { status } = await ACTIONS[step.action]({
    organizer: through(server, organizer),
    rider: through(server, riders[step.rider]),
    ride: groups[step.group],
    maxRiders: step.maxRiders,
  });
  expect([200, 204, 404]).toContain(status);
}

async function expectFairPlaces({ organizer, groups }) {
  const rides = await Promise.all(
    groups.map(ride => rideSeenBy(organizer, ride))
  );
  const going = rides
    .flatMap(ride => ride.attendees)
    .filter(({ rsvp }) => rsvp === 'going')
    .map(({ userId }) => userId);
  expect(going).toEqual([...new Set(going)]);
  const waitingInVain = rides.filter(
    ride => ride.waitingCount > 0 && ride.goingCount < ride.maxRiders
  );
  expect(waitingInVain).toEqual([]);
}

test('places stay fair, and each promotion is told once', async () => {
  const staysFair = fc.asyncProperty(rounds, async rounds => {
    const event = await newEvent();
    for (const steps of rounds) {
      await Promise.all(steps.map(step => play(event, step)));
      await expectFairPlaces(event);
    }
  });
  await fc.assert(staysFair, { seed: 16, numRuns: 8, endOnFailure: true });

  const { rows: given } = await sql`select * from places_given`.execute(db);
  expect(given.filter(place => place.passedLimit)).toEqual([]);

  await untilQueueIsEmpty(first);
  const keysOf = list => list.map(each => each.rideId + each.userId).sort();
  const promotions = given.filter(place => place.hadWaited);
  const told = instances
    .flatMap(({ pushes }) => pushes)
    .filter(({ kind }) => kind === 'placeGiven');
  expect(promotions.length).toBeGreaterThan(5);
  expect(keysOf(told)).toEqual(keysOf(promotions));
}, 180_000);
