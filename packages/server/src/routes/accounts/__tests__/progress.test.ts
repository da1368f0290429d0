import { beforeEach, expect, test } from 'vitest';
import { newRider } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const WEDNESDAY = new Date('2027-01-13T09:00:00Z');
const server = await startTestServer({ clock: { now: () => WEDNESDAY } });
const { db } = server.context;
let rider;

beforeEach(async () => {
  rider = await newRider(server);
});

async function ride40Km(startedAt) {
  const { id: rideId } = await newRide(rider, { startsAt: WEDNESDAY });
  const totals = { distanceM: 40_000, gainM: 300, movingSeconds: 6000 };
  await db
    .insertInto('tracks')
    .values({ rideId, userId: rider.id, startedAt, ...totals })
    .execute();
  return rideId;
}

async function progressIn(timeZone) {
  await rider.api.patch('/me').send({ timeZone }).expect(200);
  return (await rider.api.get('/me/progress').expect(200)).body;
}

test('in Auckland, a ride at 18:00Z on 10 January is in the week of the 11th', async () => {
  await ride40Km('2027-01-10T18:00:00Z');
  const { thisWeek } = await progressIn('Pacific/Auckland');
  expect(thisWeek).toMatchObject({ startsOn: '2027-01-11', rides: 1 });
});

test('in London, that ride is in the week before', async () => {
  await ride40Km('2027-01-10T18:00:00Z');
  const { pastWeeks } = await progressIn('Europe/London');
  expect(pastWeeks[0]).toMatchObject({ startsOn: '2027-01-04', rides: 1 });
});

test('a week before the clocks changed still starts at its own midnight', async () => {
  await ride40Km('2026-10-19T00:30:00+01:00');
  const { pastWeeks } = await progressIn('Europe/London');
  expect(pastWeeks.at(-1)).toMatchObject({ startsOn: '2026-10-19', rides: 1 });
});

test('a week adds up its rides', async () => {
  await ride40Km('2027-01-11T08:00:00Z');
  await ride40Km('2027-01-12T08:00:00Z');
  expect((await progressIn('UTC')).thisWeek).toMatchObject({
    distanceM: 80_000,
    gainM: 600,
    movingSeconds: 12_000,
    rides: 2,
  });
});

test("a ride counts on the rider's own day", async () => {
  await ride40Km('2027-01-13T02:00:00Z');
  const { days } = await progressIn('America/Denver');
  expect(days.map(day => day.distanceM)).toEqual([0, 40_000, 0, 0, 0, 0, 0]);
});

test('a ride that is not saved is left out', async () => {
  const rideId = await ride40Km('2027-01-12T08:00:00Z');
  await db
    .updateTable('rides')
    .set({ saved: false })
    .where('id', '=', rideId)
    .execute();
  expect((await progressIn('UTC')).thisWeek.rides).toBe(0);
});
