import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { COPY_AFTER_MS } from '../baseQuery';
import { routesApi } from '../../routes/routes';

const { getRoute } = routesApi.endpoints;
const SLOW_MS = 3 * COPY_AFTER_MS;

/** The phone has a copy named "Old loop", and the server is slow to answer. */
async function openOnWeakSignal(name) {
  const before = await startSignedInPhone();
  before.server.on('GET /routes/1', { name: 'Old loop' });
  await before.runtime.store.dispatch(getRoute.initiate('1'));
  const { clock, runtime, server } = await before.relaunch();
  server.calls.length = 0;
  server.on(
    'GET /routes/1',
    () => new Promise(resolve => clock.after(SLOW_MS, () => resolve({ name })))
  );
  runtime.store.dispatch(getRoute.initiate('1'));
  await clock.skip(0);
  const shownName = () =>
    getRoute.select('1')(runtime.store.getState()).data?.name;
  return { clock, server, shownName };
}

test('on a weak signal the copy shows before the answer comes', async () => {
  const { clock, shownName } = await openOnWeakSignal('New loop');
  await clock.skip(COPY_AFTER_MS);
  expect(shownName()).toBe('Old loop');
});

test('a slow answer replaces the copy', async () => {
  const { clock, shownName } = await openOnWeakSignal('New loop');
  await clock.skip(4 * SLOW_MS);
  expect(shownName()).toBe('New loop');
});

test('a slow answer that matches the copy costs no second call', async () => {
  const { clock, server } = await openOnWeakSignal('Old loop');
  await clock.skip(3 * SLOW_MS);
  expect(server.callsTo('GET /routes/1')).toHaveLength(1);
});
