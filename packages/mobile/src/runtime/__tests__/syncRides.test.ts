import { asSinglePage } from '@softpedal/shared';
import { RIDE_ID, sampleRide } from '../../../dev/testing/records/rides';
import { ROUTE_ID, sampleRoute } from '../../../dev/testing/records/routes';
import { startSignedInPhone } from '../../../dev/testing/testPhone';
import { ridesApi } from '../../services/rides';
import { routesApi } from '../../services/routes';
import { frameReceived } from '../../store/actions';

async function announce({ clock, runtime, server }, changes = {}) {
  const ride = sampleRide({
    routeId: ROUTE_ID,
    route: sampleRoute(),
    ...changes,
  });
  server.on('GET /rides', asSinglePage([ride]));
  server.on(`GET /rides/${RIDE_ID}`, ride);
  server.on(`GET /routes/${ROUTE_ID}`, ride.route);
  runtime.store.dispatch(frameReceived({ type: 'changed', topics: ['rides'] }));
  await clock.skip(0);
}

async function phoneGoingToRide() {
  const phone = await startSignedInPhone();
  await announce(phone);
  return phone;
}

async function readWithNoSignal(phone, query) {
  await phone.runtime.flush();
  phone.world.set({ airplaneMode: true });
  const { runtime } = await phone.relaunch();
  return runtime.store.dispatch(query).unwrap();
}

const ride = ridesApi.endpoints.getRide.initiate(RIDE_ID);
const route = routesApi.endpoints.getRoute.initiate(ROUTE_ID);

test('a ride that I am going to is kept without being opened', async () => {
  expect(await readWithNoSignal(await phoneGoingToRide(), ride)).toMatchObject({
    id: RIDE_ID,
  });
});

test('its route is kept too', async () => {
  expect(await readWithNoSignal(await phoneGoingToRide(), route)).toEqual(
    sampleRoute()
  );
});

test('a changed route replaces the kept one', async () => {
  const phone = await phoneGoingToRide();
  const longer = sampleRoute({ distanceM: 30_000 });
  await announce(phone, { route: longer });
  expect(await readWithNoSignal(phone, route)).toEqual(longer);
});

test("another rider's answer does not download the route again", async () => {
  const phone = await phoneGoingToRide();
  await announce(phone, { goingCount: 3 });
  expect(phone.server.callsTo(`GET /routes/${ROUTE_ID}`)).toHaveLength(1);
});
