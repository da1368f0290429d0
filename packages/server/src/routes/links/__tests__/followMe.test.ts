import { encodeLine, HOUR_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { travel } from '../../../../../shared/dev/travel';
import { makeLink } from '../../../../dev/testing/links';
import { newRider, visitor } from '../../../../dev/testing/riders';
import {
  lineSamples,
  newRide,
  press,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { addZone, raiseSos } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const LAST_FIX = { lat: 50.0036, lng: 8 };
const ANY_POSITION = /50\.0\d{4}/;

/** A rider who is 400 m along a route of 11 km, unless told otherwise. */
async function followed({ samples = lineSamples(), ...line } = {}) {
  const rider = await newRider(server, 'Maya');
  const route = await savedRoute(rider, line);
  const ride = await newRide(rider, { routeId: route.id });
  await press(rider, ride, 'start');
  await uploadSamples(rider, ride, samples);
  const call = `/rides/${ride.id}/follow-link`;
  const path = await makeLink(rider, call);
  const page = async () => (await visitor(server).get(path)).text;
  return { rider, ride, call, path, page };
}

test('it shows the position, the distance to go and the time back', async () => {
  const { page } = await followed();
  expect(await page()).toMatch(
    /Maya is out riding.*Back about \d\d:\d[05].*11 km to the end.*50.00360/
  );
});

test('on the way back along the same road, it counts what is really left', async () => {
  const start = { lat: 50, lng: 8 };
  const { page } = await followed({
    polyline: encodeLine([start, { lat: 50.03, lng: 8 }, start]),
    samples: lineSamples(141).map(sample => ({
      ...sample,
      lat: 50.03 - Math.abs(50.03 - sample.lat),
    })),
  });
  expect(await page()).toContain('2 km to the end');
});

test('an old position is called old, and promises no time', async () => {
  const { page } = await followed({
    samples: lineSamples(13, Date.now() - HOUR_MS),
  });
  expect(await page()).toContain('Last known position');
  expect(await page()).not.toContain('Back about');
});

test('it shows no position of a rider who is in a car', async () => {
  const { page } = await followed({
    samples: travel([{ kmh: 90, minutes: 4 }]),
  });
  expect(await page()).not.toMatch(ANY_POSITION);
});

test('during an SOS it promises no time', async () => {
  const { rider, ride, page } = await followed();
  await raiseSos(rider, ride.id);
  expect(await page()).not.toContain('Back about');
});

test('inside a zone it shows no position, and does not say why', async () => {
  const { rider, page } = await followed();
  await addZone(rider, LAST_FIX);
  expect(await page()).toContain('No position is shared');
  expect(await page()).not.toMatch(/50\.0|to the end|zone/);
});

test('at Finish it says so, and shows no position', async () => {
  const { rider, ride, page } = await followed();
  await press(rider, ride, 'finish');
  expect(await page()).toContain('Maya has finished the ride');
  expect(await page()).not.toMatch(ANY_POSITION);
});

test('starting again does not bring an ended link back', async () => {
  const { rider, ride, page } = await followed();
  await press(rider, ride, 'finish');
  await press(rider, ride, 'start');
  expect(await page()).toContain('Maya has finished the ride');
});

test('after starting again the rider gets a new link', async () => {
  const { rider, ride, call, path } = await followed();
  await press(rider, ride, 'finish');
  await press(rider, ride, 'start');
  expect(await makeLink(rider, call)).not.toBe(path);
});

test('a withdrawn link does not work', async () => {
  const { rider, call, page } = await followed();
  await rider.api.delete(call).expect(204);
  expect(await page()).toContain('This link does not work');
});

test('someone who is not on the ride gets no link', async () => {
  const { call } = await followed();
  await (await newRider(server)).api.post(call).expect(404);
});
