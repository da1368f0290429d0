import { decodeLine, metresBetween } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { travel } from '../../../../../shared/dev/travel';
import { newGroup, newPost } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import {
  press,
  rideSeenBy,
  rideUnderway,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { addZone, raiseSos } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const NOON = new Date('2027-01-06T12:00:00Z');
const server = await startTestServer({ clock: { now: () => NOON } });

/** 10 km by bike, a stop that ends at sample 360, and 30 km by car. */
const SAMPLES = travel(
  [
    { kmh: 24, minutes: 25 },
    { kmh: 0, minutes: 5 },
    { kmh: 90, minutes: 20 },
  ],
  { t: Date.parse('2027-01-06T11:00:00Z') }
);
const MIDDLE_2_KM = { fromT: SAMPLES[60].t, toT: SAMPLES[120].t };

let organizer, rider, ride, group, path;
beforeEach(async () => {
  organizer = await newRider(server);
  rider = await newRider(server);
  group = await newGroup(organizer, [rider]);
  ride = await rideUnderway(organizer, rider);
  path = `/rides/${ride.id}/tracks/${rider.id}`;
  await uploadSamples(rider, ride, SAMPLES);
  await press(rider, ride, 'finish');
  await newPost(rider, group, { rideId: ride.id, caption: 'Windy' });
});

const read = async ({ api }, url) => (await api.get(url).expect(200)).body;
const edit = changes => rider.api.patch(path).send(changes);
const latestPost = async () =>
  (await read(organizer, `/groups/${group.id}/posts`)).items[0];

async function expectEverywhere(distanceM) {
  expect({
    own: (await read(rider, path)).distanceM,
    shared: (await read(organizer, path)).distanceM,
    post: (await latestPost()).ride.track.distanceM,
    list: (await rideSeenBy(rider, ride)).myDistanceM,
    week: (await read(rider, '/me/progress')).thisWeek.distanceM,
    goal: (await read(rider, `/groups/${group.id}/goal`)).totalKm * 1000,
  }).toEqual({
    own: distanceM,
    shared: distanceM,
    post: distanceM,
    list: distanceM,
    week: distanceM,
    goal: distanceM,
  });
}

async function exportedPoints() {
  const { text } = await rider.api.get(`${path}/gpx`).buffer().expect(200);
  return text.match(/<trkpt/g).length;
}

describe('the drive home', () => {
  test('counts nowhere', () => expectEverywhere(10_000));

  test('is not exported', async () => {
    expect(await exportedPoints()).toBe(361);
  });

  test('is told to its rider', async () => {
    expect((await read(rider, path)).carried).toMatchObject([
      { kind: 'vehicle', fromT: SAMPLES[360].t, distanceM: 30_000 },
    ]);
  });

  test('is kept from everyone else', async () => {
    const { carried, samples } = await read(organizer, path);
    expect([carried, samples.at(-1).t]).toEqual([[], SAMPLES[360].t]);
  });

  test('can be counted after all', async () => {
    await edit({ countsCarried: true }).expect(200);
    await expectEverywhere(40_000);
  });
});

describe('a trim', () => {
  beforeEach(async () => {
    await edit(MIDDLE_2_KM).expect(200);
  });

  test('changes every total', () => expectEverywhere(2000));

  test('changes the export', async () => {
    expect(await exportedPoints()).toBe(61);
  });

  test.each([{ fromT: null, toT: null }, {}])('is undone by %j', async undo => {
    await edit(undo).expect(200);
    await expectEverywhere(10_000);
  });

  test('keeps one end when the other is moved', async () => {
    const { body } = await edit({ toT: SAMPLES[180].t }).expect(200);
    expect(body).toMatchObject({ fromT: MIDDLE_2_KM.fromT, distanceM: 4000 });
  });

  test('that would leave nothing is refused', async () => {
    await edit({ toT: SAMPLES[59].t }).expect(400);
    expect(await read(rider, path)).toMatchObject(MIDDLE_2_KM);
  });

  test('hides the rest from all but its rider', async () => {
    expect((await read(rider, `${path}?whole=true`)).samples).toHaveLength(601);
    expect((await read(organizer, `${path}?whole=true`)).samples).toHaveLength(
      61
    );
  });

  test('does not cut off what is ridden after a new Start', async () => {
    await press(rider, ride, 'start');
    expect((await read(rider, path)).toT).toBeNull();
  });
});

describe("deleting my track of another's ride", () => {
  const remove = () => rider.api.delete(path);

  test('takes it from me, my group and my week', async () => {
    await remove().expect(204);
    await rider.api.get(path).expect(404);
    await organizer.api.get(path).expect(404);
    expect((await read(rider, '/me/progress')).thisWeek.rides).toBe(0);
  });

  test("leaves the ride, and my post's words", async () => {
    await remove().expect(204);
    expect(await rideSeenBy(rider, ride)).toMatchObject({
      myRsvp: 'going',
      myDistanceM: null,
    });
    expect(await latestPost()).toMatchObject({ caption: 'Windy', ride: null });
  });

  test('is refused during my SOS', async () => {
    await press(rider, ride, 'start');
    await raiseSos(rider, ride.id);
    expect((await remove()).body.error.code).toBe('ride_in_sos');
  });
});

describe('a route from my track', () => {
  test('is what I rode', async () => {
    const { distanceM } = await read(rider, `${path}/route`);
    expect(distanceM).toBeCloseTo(10_000, -1);
  });

  test('begins outside my zone', async () => {
    await addZone(rider, SAMPLES[0], 310);
    const [start] = decodeLine((await read(rider, `${path}/route`)).polyline);
    expect(metresBetween(SAMPLES[0], start)).toBeGreaterThan(310);
  });
});

test("not even the organizer can change another's track", async () => {
  await organizer.api.patch(path).send(MIDDLE_2_KM).expect(403);
  await organizer.api.delete(path).expect(403);
});
