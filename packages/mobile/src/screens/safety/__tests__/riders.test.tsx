import { asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  sampleGroup,
  samplePost,
} from '../../../../dev/testing/records/groups';
import { RIDE_ID } from '../../../../dev/testing/records/rides';
import { sampleProfile } from '../../../../dev/testing/records/safety';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import {
  MAYA,
  SERVER_URL,
  startSignedInPhone,
} from '../../../../dev/testing/testPhone';

const TOM = sampleProfile();

const POSTED = samplePost({
  rideId: RIDE_ID,
  ride: {
    title: 'Mill loop',
    track: { distanceM: 400, movingSeconds: 60, gainM: null, lines: [] },
  },
});

async function open(path, standing = {}) {
  const phone = await startSignedInPhone();
  const tom = { ...TOM, ...standing };
  phone.server.on(/^GET \/(follow|blocks)/, asSinglePage([]));
  phone.server.on(/^(POST|PUT|PATCH|DELETE) \/(follow|blocks)/, {});
  phone.server.on('GET /riders', asSinglePage([tom]));
  phone.server.on(`GET /riders/${TOM.id}`, tom);
  phone.server.on(`GET /riders/${TOM.id}/posts`, asSinglePage([POSTED]));
  phone.server.on('GET /groups', ({ params }) =>
    asSinglePage(params.sharedWith === TOM.id ? [sampleGroup()] : [])
  );
  if (tom.theirFollow === 'requested')
    phone.server.on('GET /followers/requests', asSinglePage([tom]));
  await showApp(phone, `softpedal://${path}`);
  return phone;
}

async function flip(label, value) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}

test('accepting again starts from what the rider was denied before', async () => {
  const scope = { location: false, speed: true, power: false };
  const { server } = await open('profile', { theirFollow: 'requested', scope });
  await press('Accept Tom Baker');
  await act(async () =>
    fireEvent.press(await screen.findByLabelText('Accept'))
  );
  expect(server.callsTo(`POST /followers/${TOM.id}/accept`)).toMatchObject([
    { body: { scope } },
  ]);
});

test('a request can be declined', async () => {
  const { server } = await open('profile', { theirFollow: 'requested' });
  await press('Decline Tom Baker');
  expect(server.callsTo(`DELETE /followers/${TOM.id}`)).toHaveLength(1);
});

test('a scope that could not be saved says so and keeps the choice', async () => {
  const scope = { location: true, speed: true, power: true };
  const { server } = await open(`r/${TOM.id}`, {
    theirFollow: 'accepted',
    scope,
  });
  server.on(`PATCH /followers/${TOM.id}`, new Refusal('server_error'));
  await press(/What Tom can see/);
  await flip('Location', false);
  await press('Save');
  expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Location')).not.toBeChecked();
});

test('a rider found by name can be followed', async () => {
  const { server } = await open('profile');
  await press('Find riders');
  await type('Search by name', ' tom ');
  await press(/Tom Baker/);
  await press('Follow');
  expect(server.callsTo('GET /riders')[0].params.q).toBe('tom');
  expect(server.callsTo('POST /follows')[0].body).toEqual({
    followeeId: TOM.id,
  });
});

test('a rider can be blocked from their profile', async () => {
  const { server } = await open(`r/${TOM.id}`);
  await press('More');
  await press('Block');
  expect(server.callsTo(`PUT /blocks/${TOM.id}`)).toHaveLength(1);
});

test('a blocked rider can be unblocked, but not messaged', async () => {
  const { server } = await open(`r/${TOM.id}`, { blocked: true });
  await press('Unblock');
  expect(screen.queryByText('Message')).toBeNull();
  expect(server.callsTo(`DELETE /blocks/${TOM.id}`)).toHaveLength(1);
});

test('my own link opens my profile, which shares that link', async () => {
  const { world } = await open(`r/${MAYA.id}`);
  await press('Share profile');
  expect(world.get().handovers[0].text).toContain(`${SERVER_URL}/r/${MAYA.id}`);
});

test('what a former follower was denied can be found and lifted', async () => {
  const scope = { location: false, speed: true, power: false };
  const phone = await open(`r/${TOM.id}`, { scope });
  await screen.findByText(/still cannot see your location/);
  await press('Lift');
  expect(
    phone.server.callsTo(`DELETE /followers/${TOM.id}/scope`)
  ).toHaveLength(1);
});

test("a rider's page shows our groups, and the rides they posted there", async () => {
  await open(`r/${TOM.id}`);
  expect(await screen.findByText('Harbour Wheelers')).toBeOnTheScreen();
  expect(await screen.findByText('Mill loop')).toBeOnTheScreen();
});
