import { asSinglePage, OWN_LISTS } from '@softpedal/shared';
import { RIDE_ID, sampleRide } from '../../../../dev/testing/records/rides';
import { ROUTE_ID, sampleRoute } from '../../../../dev/testing/records/routes';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { chatApi } from '../../../services/chat';
import { selectRide } from '../../../services/rides/liveRides';
import { GOING, ridesApi } from '../../../services/rides/rides';
import { routesApi } from '../../../services/routes/routes';

const changeTo = (...ids) => ({ type: 'changed', topics: ['rides'], ids });

async function announce({ clock, server }, changes = {}) {
  const ride = sampleRide({
    routeId: ROUTE_ID,
    route: sampleRoute(),
    ...changes,
  });
  server.on('GET /rides', asSinglePage([ride]));
  server.on(`GET /rides/${RIDE_ID}`, ride);
  server.on(`GET /routes/${ROUTE_ID}`, ride.route);
  server.sockets.broadcast(changeTo(RIDE_ID, OWN_LISTS));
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

describe('what is open', () => {
  const { listHomeChecks, listRides } = ridesApi.endpoints;
  const [ORGANIZER] = sampleRide().attendees;
  const FINISH = {
    type: 'liveState',
    rideId: RIDE_ID,
    userId: ORGANIZER.userId,
    liveState: 'idle',
    phase: 'finished',
  };

  async function phoneShowing(...queries) {
    const phone = await phoneGoingToRide();
    phone.server.on('GET /messages/invite', { rideId: RIDE_ID });
    await Promise.all(queries.map(phone.runtime.store.dispatch));
    return phone;
  }

  async function callsAfter({ clock, server }, frame) {
    server.calls.length = 0;
    server.sockets.broadcast(frame);
    await clock.skip(0);
    return server.calls.map(call => call.route);
  }

  const invite = chatApi.endpoints.getMessage.initiate('invite');

  test('is fetched again when its ride changes', async () => {
    const phone = await phoneShowing(ride, invite);
    expect((await callsAfter(phone, changeTo(RIDE_ID))).sort()).toEqual([
      'GET /messages/invite',
      `GET /rides/${RIDE_ID}`,
    ]);
  });

  test('is left alone when another ride changes', async () => {
    const phone = await phoneShowing(ride, invite);
    expect(await callsAfter(phone, changeTo('another'))).toEqual([]);
  });

  test("gains a group's new ride", async () => {
    const search = { scope: 'group', when: 'upcoming', groupId: 'ours' };
    const phone = await phoneShowing(listRides.initiate(search));
    await callsAfter(phone, changeTo('new', OWN_LISTS));
    expect(phone.server.calls.map(({ params }) => params.groupId)).toContain(
      'ours'
    );
  });

  test('takes new counts into a list, and fetches only the page', async () => {
    const phone = await phoneShowing(ride);
    const counts = { id: RIDE_ID, goingCount: 7, waitingCount: 2 };
    const calls = await callsAfter(phone, { type: 'places', rides: [counts] });
    const { data } = listRides.select(GOING)(phone.runtime.store.getState());
    expect(data.pages[0].items).toMatchObject([counts]);
    expect(calls).toEqual([`GET /rides/${RIDE_ID}`]);
  });

  test('does not wait for a slow call about something else', async () => {
    const phone = await phoneShowing(ride);
    phone.server.on('GET /routes/slow', () => new Promise(() => {}));
    phone.runtime.store.dispatch(routesApi.endpoints.getRoute.initiate('slow'));
    await phone.clock.skip(0);
    expect(await callsAfter(phone, changeTo(RIDE_ID))).toContain(
      `GET /rides/${RIDE_ID}`
    );
  });

  test("shows another rider's Finish among the attendees", async () => {
    const phone = await phoneShowing(ride);
    await callsAfter(phone, FINISH);
    const { attendees } = selectRide(phone.runtime.store.getState(), RIDE_ID);
    expect(attendees[0].phase).toBe('finished');
  });

  test("fetches only who is home after another rider's Finish", async () => {
    const phone = await phoneShowing(ride, listHomeChecks.initiate(RIDE_ID));
    expect(await callsAfter(phone, FINISH)).toEqual([
      `GET /rides/${RIDE_ID}/home`,
    ]);
  });
});
