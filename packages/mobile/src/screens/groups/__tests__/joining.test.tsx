import { asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  GROUP_ID,
  INVITE_CODE,
  sampleGroup,
} from '../../../../dev/testing/records/groups';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import {
  AS_MEMBER,
  GROUP_PATH,
  showGroup,
} from '../../../../dev/testing/showGroup';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const JOINED = sampleGroup(AS_MEMBER);
const LINK = `softpedal://join/${INVITE_CODE}`;
const INVITE = {
  ...JOINED,
  groupId: GROUP_ID,
  expiresAt: JOINED.inviteExpiresAt,
};

function admitOn(server, route) {
  server.on(route, () => {
    server.on(`GET ${GROUP_PATH}`, JOINED);
    return JOINED;
  });
}

async function invitedPhone() {
  const phone = await startSignedInPhone();
  phone.server.on(`GET /invites/${INVITE_CODE}`, INVITE);
  phone.server.on(`GET ${GROUP_PATH}/posts`, asSinglePage([]));
  admitOn(phone.server, 'POST /groups/join');
  return phone;
}

async function openScanner() {
  const phone = await invitedPhone();
  await showApp(phone);
  await press('Groups');
  await press('Join with an invite');
  return phone;
}

const scannerReports = (event, value) =>
  act(async () => fireEvent(screen.getByTestId('scanner'), event, value));

test('an opened link shows the group and joins nothing by itself', async () => {
  const phone = await invitedPhone();
  await showApp(phone, LINK);
  await screen.findByText('Harbour Wheelers');
  expect(phone.server.callsTo('POST /groups/join')).toEqual([]);
});

test("joining opens the group's feed", async () => {
  await showApp(await invitedPhone(), LINK);
  await press('Join group');
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a member who opens the link again is told so', async () => {
  const phone = await invitedPhone();
  phone.server.on(`GET ${GROUP_PATH}`, JOINED);
  await showApp(phone, LINK);
  expect(
    await screen.findByText('You are already a member.')
  ).toBeOnTheScreen();
});

test('an expired link says so', async () => {
  const phone = await invitedPhone();
  phone.server.on(/^GET \/invites/, new Refusal('invite_expired'));
  await showApp(phone, LINK);
  expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
});

test('a removed rider learns why the invite fails', async () => {
  const phone = await invitedPhone();
  phone.server.on('POST /groups/join', new Refusal('removed_from_group'));
  await showApp(phone, LINK);
  await press('Join group');
  expect(await screen.findByText(/You were removed/)).toBeOnTheScreen();
});

test.each([' abcde-23456 ', `Join us: ${JOINED.inviteUrl}.`])(
  'entering "%s" finds the group',
  async text => {
    await openScanner();
    await type('Invite code or link', text);
    await press('Find group');
    expect(await screen.findByText('Harbour Wheelers')).toBeOnTheScreen();
  }
);

test('a QR code that is no invite says so', async () => {
  await openScanner();
  await scannerReports('scan', 'https://cafe.example/menu');
  expect(screen.getByText(/not a Softpedal invite/)).toBeOnTheScreen();
});

test('a refused camera leads to Settings', async () => {
  const phone = await openScanner();
  await scannerReports('unavailable', 'refused');
  await press('Open Settings');
  expect(phone.world.get().handovers).toMatchObject([{ to: 'settings' }]);
});

test('a phone with no camera is pointed to the code', async () => {
  await openScanner();
  await scannerReports('unavailable', 'noCamera');
  expect(screen.getByText(/Enter the code/)).toBeOnTheScreen();
});

test('Discover finds a group by what is typed', async () => {
  const phone = await startSignedInPhone();
  phone.server.on('GET /groups', ({ params }) =>
    asSinglePage(
      params.scope === 'discover' && params.q === 'harbour' ? [JOINED] : []
    )
  );
  await showApp(phone);
  await press('Groups');
  await press('Discover', 'radio');
  await type('Search public groups', 'harbour ');
  expect(await screen.findByText('Harbour Wheelers')).toBeOnTheScreen();
});

test('a visitor joins a public group from its page', async () => {
  const { server } = await showGroup({ myRole: null, visibility: 'public' });
  admitOn(server, `POST ${GROUP_PATH}/join`);
  await press('Join group');
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

async function failToFoundGroup() {
  const phone = await startSignedInPhone();
  phone.server.on('POST /groups', new Refusal('server_error'));
  await showApp(phone);
  await press('Groups');
  await screen.findByText('No groups yet');
  await press('New group');
  await type('Group name', 'Night Owls');
  await press('Create group');
  await screen.findByText(/server had a problem/);
  return phone;
}

test('a new group that cannot be saved keeps what was typed', async () => {
  await failToFoundGroup();
  expect(screen.getByDisplayValue('Night Owls')).toBeOnTheScreen();
});

test('a second try corrects a new group that arrived unanswered', async () => {
  const { server } = await failToFoundGroup();
  server.on('POST /groups', ({ body }) => ({ ...body, name: 'Night Owls' }));
  await type('Group name', 'Early Birds');
  await press('Create group');
  expect(
    server.calls.find(({ route }) => route.startsWith('PATCH /groups'))
  ).toMatchObject({ body: { name: 'Early Birds' } });
});
