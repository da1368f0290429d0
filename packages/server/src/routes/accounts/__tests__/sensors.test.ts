import { randomUUID } from 'node:crypto';
import { MAX_SENSORS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { newRider, signIn } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const RADAR = { kind: 'radar', deviceId: 'C4:0A:11:52:9E:07', name: 'RTL515' };
let rider, radar;

const save = (who, { id = randomUUID(), ...changes } = {}) =>
  who.api.put(`/sensors/${id}`).send({ ...RADAR, ...changes });
const sensorsOf = async who => (await who.api.get('/sensors')).body.items;

beforeEach(async () => {
  rider = await newRider(server);
  radar = (await save(rider).expect(200)).body;
});

test('a paired sensor is there after signing in again', async () => {
  expect(await sensorsOf(await signIn(server, rider.email))).toMatchObject([
    RADAR,
  ]);
});

test('saving it again updates when it was last seen', async () => {
  const lastSeen = '2027-03-01T09:00:00.000Z';
  await save(rider, { id: radar.id, lastSeen });
  expect(await sensorsOf(rider)).toEqual([{ ...radar, lastSeen }]);
});

test('pairing the same device anew lists it once', async () => {
  const { body } = await save(rider);
  expect(await sensorsOf(rider)).toEqual([body]);
});

test('a removed sensor leaves the list', async () => {
  await rider.api.delete(`/sensors/${radar.id}`).expect(204);
  expect(await sensorsOf(rider)).toEqual([]);
});

test('one sensor more than the limit is refused', async () => {
  for (let count = 1; count < MAX_SENSORS; count++)
    await save(rider, { deviceId: randomUUID() }).expect(200);
  await save(rider, { deviceId: randomUUID() }).expect(409);
});

test('a stranger can neither see, overwrite nor remove it', async () => {
  const stranger = await newRider(server);
  expect(await sensorsOf(stranger)).toEqual([]);
  await save(stranger, { id: radar.id }).expect(409);
  await stranger.api.delete(`/sensors/${radar.id}`).expect(404);
});
