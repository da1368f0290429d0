import { LIMITS } from '@softpedal/shared';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { newRider, signIn } from '../../../dev/testing/riders';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { endSession } from '../../services/signIn/sessions';
import { sendFrame } from '../../services/announce';

const server = await startTestServer();

let rider, phone;
beforeEach(async () => {
  rider = await newRider(server);
  phone = await connect(server, rider);
});

test('a bad token is refused at the handshake', async () => {
  await expect(connect(server, { accessToken: 'nonsense' })).rejects.toThrow(
    '401'
  );
});

test('the handshake does not echo the token', () => {
  expect(phone.socket.protocol).toBe('bearer');
});

test("signing out closes that session's socket and no other", async () => {
  const tablet = await connect(server, await signIn(server, rider.email));
  await endSession(server.context, { refreshToken: rider.refreshToken });
  expect(await phone.closed).toBe(1008);
  await tablet.roundTrip();
});

test('malformed frames are passed over', async () => {
  const report = fc.record({
    type: fc.constant('location'),
    rideId: fc.uuid(),
    sample: fc.jsonValue(),
  });
  const frame = fc.oneof(
    fc.string(),
    fc.json(),
    fc.uint8Array(),
    report.map(value => JSON.stringify(value))
  );
  for (const data of fc.sample(frame, { seed: 7, numRuns: 90 }))
    phone.socket.send(data);
  await phone.roundTrip();
  expect(phone.frames).toEqual([{ type: 'pong' }]);
});

test('a frame past the limit closes the socket', async () => {
  phone.socket.send('x'.repeat(LIMITS.frameBytes + 1));
  expect(await phone.closed).toBe(1009);
});

test('a flood of frames closes the socket', async () => {
  for (let count = 0; count < 20_000; count++) phone.send({ type: 'ping' });
  expect(await phone.closed).toBe(1006);
});

test('a viewer that stops reading is dropped', async () => {
  phone.socket.pause();
  const frame = { type: 'changed', topics: ['x'.repeat(1_000_000)] };
  for (let count = 0; count < 20; count++)
    await sendFrame(server.context, [rider.id], frame);
  phone.socket.resume();
  expect(await phone.closed).toBe(1006);
});
