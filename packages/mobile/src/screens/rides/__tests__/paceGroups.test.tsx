import { asSinglePage, LIMITS } from '@softpedal/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import {
  RIDE_ID,
  sampleAttendee,
  sampleRide,
  STARTING_NOW,
  TOM,
} from '../../../../dev/testing/records/rides';
import { sampleRoute } from '../../../../dev/testing/records/routes';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import {
  MAYA,
  serverFor,
  startSignedInPhone,
} from '../../../../dev/testing/testPhone';

const PATH = `/rides/${RIDE_ID}`;
const FAST_ID = '00000000-0000-4000-8000-00000000a002';
const SERIES_ID = '00000000-0000-4000-8000-00000000a003';
const BANDS = [
  { name: 'Social', minKmh: 18, maxKmh: 22 },
  { name: 'Steady', minKmh: 22, maxKmh: 26 },
  { name: 'Fast', minKmh: 26, maxKmh: 30 },
];
const group = sampleGroup({ paceBands: BANDS });
const AS_MEMBER = { organizerId: TOM.id, myGroupRole: 'member', myRsvp: null };

/** Opens Steady, one of the two pace groups of a weekly ride. */
async function openSteady(changes = {}, fastChanges = {}) {
  const event = {
    visibility: 'group',
    groupId: group.id,
    groupName: group.name,
    seriesId: SERIES_ID,
    repeat: { everyWeeks: 1 },
  };
  const fast = sampleRide({
    ...event,
    id: FAST_ID,
    paceBand: 'Fast',
    pace: BANDS[2],
    myRsvp: null,
    ...fastChanges,
  });
  const steady = sampleRide({
    ...event,
    paceBand: 'Steady',
    pace: BANDS[1],
    ...changes,
  });
  const paceGroups = [fast, steady];
  const server = serverFor();
  server.on('GET /groups', asSinglePage([group]));
  server.on(/^(POST|PUT|PATCH) \/rides/, steady);
  for (const ride of paceGroups)
    server.on(`GET /rides/${ride.id}`, { ...ride, paceGroups });
  const phone = await startSignedInPhone({ server });
  await showApp(phone, `softpedal://rides/${RIDE_ID}`);
  return phone;
}

async function sentTo({ server }, route) {
  await waitFor(() => expect(server.callsTo(route)).toHaveLength(1));
  return server.callsTo(route)[0].body;
}

async function openEditor() {
  const phone = await openSteady();
  await press('More');
  await press('Edit ride');
  return phone;
}

test('another pace group says where my place is', async () => {
  await openSteady();
  await press('Fast', 'radio');
  expect(
    await screen.findByText(/^You are going with Steady/)
  ).toBeOnTheScreen();
});

test('a member volunteers for a ride that needs a leader', async () => {
  const phone = await openSteady({ ...AS_MEMBER, needsLeader: true });
  await press("I'll lead");
  expect(await sentTo(phone, `PATCH ${PATH}/attendees/${MAYA.id}`)).toEqual({
    role: 'leader',
  });
});

test('a leader is asked before an answer ends their role', async () => {
  const { runtime, server } = await openSteady({ myRole: 'leader' });
  runtime.device.dialogs.confirm.mockResolvedValue(false);
  await press("Can't go", 'radio');
  expect(server.callsTo(`PUT ${PATH}/rsvp`)).toEqual([]);
});

test('the leader of another pace group is asked before they volunteer', async () => {
  const { runtime, server } = await openSteady(
    { ...AS_MEMBER, needsLeader: true },
    { leaders: [sampleAttendee(MAYA, { role: 'leader' })] }
  );
  const { confirm } = runtime.device.dialogs;
  confirm.mockResolvedValue(false);
  await press("I'll lead");
  await waitFor(() => expect(confirm).toHaveBeenCalled());
  expect(server.callsTo(`PATCH ${PATH}/attendees/${MAYA.id}`)).toEqual([]);
});

test('a leader lets a waiting rider in', async () => {
  const phone = await openSteady({
    attendees: [sampleAttendee(TOM, { rsvp: 'waitlisted' })],
  });
  await press('2 going');
  await press('Options for Tom Baker');
  await press('Give a place');
  expect(await sentTo(phone, `PATCH ${PATH}/attendees/${TOM.id}`)).toEqual({
    rsvp: 'going',
  });
});

test('a back marker can be named for the following dates too', async () => {
  const phone = await openSteady();
  await press('2 going');
  await press('Options for Tom Baker');
  await press('Make back marker');
  await press('This and following');
  expect(await sentTo(phone, `PATCH ${PATH}/attendees/${TOM.id}`)).toEqual({
    role: 'backMarker',
    following: true,
  });
});

test('the leader of one pace group does not cancel the others', async () => {
  const phone = await openSteady({ ...AS_MEMBER, myRole: 'leader' });
  await press('More');
  await press('Cancel ride');
  await type('Reason (optional)', 'Ice');
  await press('Cancel ride');
  expect(await sentTo(phone, `POST ${PATH}/cancel`)).toEqual({
    following: false,
    reason: 'Ice',
  });
});

test("editing another pace group's places changes that group alone", async () => {
  const phone = await openEditor();
  fireEvent.changeText(screen.getAllByLabelText('Places')[1], '8');
  await press('Save');
  await press('Save changes');
  expect(await sentTo(phone, `PATCH /rides/${FAST_ID}`)).toEqual({
    maxRiders: 8,
    following: false,
  });
  expect(phone.server.callsTo(`PATCH ${PATH}`)).toEqual([]);
});

test('a pace group added to a planned ride takes a free band', async () => {
  const phone = await openEditor();
  await press('Add a pace group');
  await press('Save');
  await press('This and following', 'radio');
  await press('Save changes');
  expect(await sentTo(phone, `POST ${PATH}/pace-groups`)).toMatchObject({
    paceBand: 'Social',
    leaderId: null,
    following: true,
  });
  expect(phone.server.callsTo(`PATCH ${PATH}`)).toEqual([]);
});

test('"Ride this again" plans the next such day, without a route that is not shared', async () => {
  const route = sampleRoute();
  const phone = await openSteady({
    ...AS_MEMBER,
    state: 'finished',
    startsAt: '2026-12-19T09:00:00.000Z',
    route,
    routeId: route.id,
  });
  await press('Ride this again');
  await screen.findByText(/^The route is left out/);
  await press('Save');
  expect(await sentTo(phone, 'POST /rides')).toMatchObject({
    title: 'Saturday café loop',
    startsAt: '2027-01-09T09:00:00.000Z',
    meetLabel: 'Market Square',
    paceBand: 'Steady',
    routeId: null,
    otherGroups: [],
  });
});

test("a week's route is chosen on the ride's page, for that date alone", async () => {
  const route = sampleRoute();
  const phone = await openSteady();
  phone.server.on('GET /routes', asSinglePage([route]));
  phone.server.on(`GET /routes/${route.id}`, route);
  await press('Add a route');
  await press(/Mill and hill/);
  expect(await sentTo(phone, `PATCH ${PATH}`)).toEqual({ routeId: route.id });
});

test('a rider who has just finished is offered "Ride this again"', async () => {
  await openSteady({
    ...STARTING_NOW,
    state: 'finished',
    attendees: [sampleAttendee(MAYA, { phase: 'finished' })],
  });
  expect(await screen.findByText('Ride this again')).toBeOnTheScreen();
});

test('a fellow member who is no friend can be invited', async () => {
  const phone = await openSteady({ attendees: [] });
  phone.server.on('GET /friends', asSinglePage([]));
  phone.server.on('GET /fellow-members', asSinglePage([TOM]));
  await press('Invite');
  await press('Tom Baker', 'checkbox');
  await press('Send invitations');
  expect(await sentTo(phone, `POST ${PATH}/invitations`)).toMatchObject({
    userIds: [TOM.id],
  });
});

test('the search for invitees takes no more than the server does', async () => {
  await openSteady();
  await press('Invite');
  expect(await screen.findByLabelText('Search by name')).toHaveProp(
    'maxLength',
    LIMITS.nameCharacters
  );
});
