import { asSinglePage } from '@softpedal/shared';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { GROUP_ID, samplePost } from '../../../../dev/testing/records/groups';
import {
  LIVE_LINK,
  phoneAtRoadside,
} from '../../../../dev/testing/records/liveRide';
import {
  CLUB_RUN,
  startClubRun,
} from '../../../../dev/testing/records/recording';
import {
  RIDE_ID,
  sampleAttendee,
  sampleRide,
  TOM,
} from '../../../../dev/testing/records/rides';
import {
  safetyServer,
  sampleSos,
} from '../../../../dev/testing/records/safety';
import { press, showApp } from '../../../../dev/testing/showApp';
import { AS_MEMBER, showGroup } from '../../../../dev/testing/showGroup';
import { MAYA } from '../../../../dev/testing/testPhone';
import { sendSos } from '../../../runtime/sendSos';
import { selectRecording } from '../../../store/riding/recording';
import { selectMySos } from '../../../store/safety/safety';
import { selectOpenedSosRiderIds } from '../../../store/safety/sosAlerts';

const DASHBOARD = `softpedal://rides/${CLUB_RUN.id}/live`;
const RIDE_PAGE = `softpedal://rides/${RIDE_ID}`;

const lastQuestion = ({ runtime }) =>
  runtime.device.dialogs.confirm.mock.lastCall[0];

async function announceSos({ server, clock }, route, sos) {
  server.on(route, asSinglePage([sos]));
  await act(async () => {
    server.sockets.broadcast({ type: 'changed', topics: ['sos'] });
    await clock.skip(0);
  });
}

function hearOfTomsSos(phone) {
  const { id: userId, displayName } = TOM;
  const alertedAt = new Date(phone.clock.now()).toISOString();
  const alert = { rideId: RIDE_ID, userId, displayName, alertedAt };
  return announceSos(phone, 'GET /me/sos-alerts', alert);
}

describe("another rider's SOS", () => {
  async function hearOfSosOn(link?) {
    const attendees = [
      sampleAttendee(MAYA),
      { ...sampleAttendee(TOM), liveState: 'sos' },
    ];
    const phone = await phoneAtRoadside({ attendees });
    await showApp(phone, link);
    await hearOfTomsSos(phone);
    return phone;
  }

  test.each([
    ['Home', undefined],
    ["the ride's page", RIDE_PAGE],
    ['a live map that has not heard from them', LIVE_LINK],
  ])('shows on %s', async (_, link) => {
    await hearOfSosOn(link);
    expect(await screen.findByText('SOS from Tom Baker')).toBeOnTheScreen();
  });

  test('shows over a photo that fills the screen', async () => {
    const posts = [samplePost({ mediaIds: ['photo'] })];
    const phone = await showGroup({}, { posts });
    await press('Photo 1 of 1');
    await hearOfTomsSos(phone);
    const viewer = within(screen.UNSAFE_getByType(Modal));
    expect(await viewer.findByText('SOS from Tom Baker')).toBeOnTheScreen();
  });

  test('counts as opened once its banner is tapped', async () => {
    const { store } = (await hearOfSosOn()).runtime;
    expect(selectOpenedSosRiderIds(store.getState(), RIDE_ID)).toEqual([]);
    await press(/SOS from Tom Baker/);
    expect(selectOpenedSosRiderIds(store.getState(), RIDE_ID)).toEqual([
      TOM.id,
    ]);
  });

  test('is named before that rider is removed', async () => {
    const phone = await hearOfSosOn(RIDE_PAGE);
    await press(/2 going/);
    await press('Options for Tom Baker');
    await press('Remove Tom Baker');
    expect(lastQuestion(phone).message).toMatch(/^Tom Baker has an SOS on/);
  });
});

describe('my own SOS', () => {
  async function showWithSos(changes, link?) {
    const sos = [{ ...sampleSos(CLUB_RUN.id), ...changes }];
    const phone = await startClubRun({ server: safetyServer({ sos }) });
    await showApp(phone, link);
    return phone;
  }

  test.each([
    [/^Not seen yet by anyone/, { alertedCount: 0, unreachedCount: 1 }],
    [
      /^2 riders were alerted. It has not reached 1 more/,
      { unreachedCount: 1 },
    ],
    [/^You are no longer on this ride/, { alertedCount: 0, offRide: true }],
    [/^Your earlier SOS is still on/, { rideId: 'earlier' }],
  ])('says %s when that is so', async (words, changes) => {
    await showWithSos(changes);
    await press(/SOS/);
    expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
  });

  test.each([
    ['Keep sharing my position', { isOn: true, isRiding: true }],
    ['Finish, and leave SOS on', { isOn: true, isRiding: false }],
    ['I’m OK: end SOS and finish', { isOn: false, isRiding: false }],
  ])('at Finish offers "%s"', async (choice, outcome) => {
    const { clock, runtime } = await showWithSos({}, DASHBOARD);
    await press('Finish');
    await press(choice);
    await act(() => clock.skip(0));
    const state = runtime.store.getState();
    expect({
      isOn: selectMySos(state) !== null,
      isRiding: selectRecording(state) !== null,
    }).toEqual(outcome);
  });

  test('cannot be left to arrive after Finish, with no position', async () => {
    const phone = await startClubRun({ server: safetyServer() });
    phone.world.set({ airplaneMode: true });
    await phone.clock.skip(1000);
    await sendSos(phone.runtime, CLUB_RUN.id);
    await showApp(phone, DASHBOARD);
    await press('Finish');
    await screen.findByText(/would arrive without your position/);
    expect(screen.queryByText('Finish, and leave SOS on')).toBeNull();
  });

  async function showGroupWithSos(visibility) {
    const phone = await showGroup(AS_MEMBER);
    phone.server.on(
      `GET /rides/${RIDE_ID}`,
      sampleRide({ groupId: GROUP_ID, visibility })
    );
    phone.runtime.device.dialogs.confirm.mockResolvedValue(false);
    await announceSos(phone, 'GET /me/sos', sampleSos(RIDE_ID));
    return phone;
  }

  test.each([
    ['group', /^Your SOS is still on/],
    ['public', /^Leave /],
  ])('on a %s ride has leaving its group ask %s', async (visibility, title) => {
    const phone = await showGroupWithSos(visibility);
    await press('About this group');
    await act(() => phone.clock.skip(0));
    await press('Leave group');
    expect(lastQuestion(phone).title).toMatch(title);
  });

  test('is named before its ride is declined', async () => {
    const phone = await showGroupWithSos('public');
    await act(async () => phone.world.openLink(RIDE_PAGE));
    await press("Can't go", 'radio');
    expect(lastQuestion(phone).title).toBe('Your SOS is still on');
  });

  test('is named before the account is deleted', async () => {
    const phone = await showWithSos({});
    phone.runtime.device.dialogs.confirm.mockResolvedValue(false);
    await press('Settings');
    await press('Delete my account');
    await press('Delete my account for good');
    expect(lastQuestion(phone).title).toBe('Your SOS is still on');
  });
});
