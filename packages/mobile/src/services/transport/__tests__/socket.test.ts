import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { leaveAccount } from '../../../runtime/session';

const connectionOf = ({ runtime }) => runtime.store.getState().connection;

test('a quiet connection that answers pings is kept', async () => {
  const phone = await startSignedInPhone();
  await phone.clock.skip(2 * MINUTE_MS);
  expect(phone.server.sockets.handshakes).toBe(1);
});

test('a dead connection that looks open is replaced within 30 s', async () => {
  const phone = await startSignedInPhone();
  phone.server.sockets.isAlive = false;
  await phone.clock.skip(30 * SECOND_MS);
  expect(phone.server.sockets.handshakes).toBe(2);
});

test('a dropped connection is back within a second', async () => {
  const phone = await startSignedInPhone();
  phone.server.sockets.dropAll();
  expect(connectionOf(phone)).toBe('offline');
  await phone.clock.skip(SECOND_MS);
  expect(connectionOf(phone)).toBe('online');
});

test('while the server is down, tries slow to two to four a minute', async () => {
  const { clock, server } = await startSignedInPhone();
  server.on('GET /me/settings', new Refusal('unavailable'));
  server.sockets.dropAll();
  await clock.skip(MINUTE_MS);
  const atFirst = server.callsTo('GET /me/settings').length;
  await clock.skip(5 * MINUTE_MS);
  const later = server.callsTo('GET /me/settings').length - atFirst;
  expect(later).toBeGreaterThanOrEqual(10);
  expect(later).toBeLessThanOrEqual(20);
});

test('a returning signal connects at once, whatever the backoff', async () => {
  const phone = await startSignedInPhone();
  phone.world.set({ airplaneMode: true });
  await phone.clock.skip(2 * MINUTE_MS);
  phone.world.set({ airplaneMode: false });
  await phone.clock.skip(0);
  expect(connectionOf(phone)).toBe('online');
});

test('after signing out it does not come back', async () => {
  const phone = await startSignedInPhone();
  phone.server.sockets.dropAll();
  await leaveAccount(phone.runtime);
  await phone.clock.skip(MINUTE_MS);
  expect(phone.server.sockets.handshakes).toBe(1);
});
