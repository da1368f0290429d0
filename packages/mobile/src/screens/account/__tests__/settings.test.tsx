import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { startClubRun } from '../../../../dev/testing/records/recording';
import { press, type } from '../../../../dev/testing/showApp';
import { MAYA } from '../../../../dev/testing/testPhone';
import { DOUBLE_TAP_MS } from '../../../components/controls/DoubleTapGuard';
import { chooseMilesOffline, openSettings } from './openSettings';

test('a choice made with no signal shows at once', async () => {
  await chooseMilesOffline();
  expect(screen.getByRole('button', { name: /^Units/ })).toHaveTextContent(
    /Miles/
  );
});

async function shareWithNobody({ clock }) {
  await press(/^Live sharing/);
  await press(/^Nobody/, 'radio');
  await act(() => clock.skip(0));
}

test('a sharing choice made with no signal says that it does not apply yet', async () => {
  await shareWithNobody(await openSettings(null, { airplaneMode: true }));
  expect(screen.getByText(/^A change is only on this phone/)).toBeOnTheScreen();
});

test('a sharing choice that is refused says so', async () => {
  const phone = await openSettings();
  phone.server.on('PATCH /me/settings', new Refusal('invalid_input'));
  await shareWithNobody(phone);
  expect(screen.getByText(/^A change was not saved/)).toBeOnTheScreen();
});

test('mid-ride it does not say that everything is uploaded', async () => {
  await openSettings(await startClubRun());
  expect(screen.getByText(/^The rest of your ride/)).toBeOnTheScreen();
});

test('Test sound plays a tone and speaks', async () => {
  const { world } = await openSettings();
  await press(/^Test sound/);
  expect(world.get()).toMatchObject({
    tones: [{ tone: 'groupNews' }],
    spoken: [{ language: 'en' }],
  });
});

test('a choice made with no signal reaches the account later', async () => {
  const { server, world, clock } = await chooseMilesOffline();
  server.on('PATCH /me', { ...MAYA, units: 'mi' });
  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(0));
  expect(server.callsTo('PATCH /me')).toMatchObject([
    { body: { units: 'mi' } },
  ]);
});

test('a notification switch sends only its own change', async () => {
  const { server } = await openSettings();
  await press(/^Notifications/);
  const control = await screen.findByRole('switch', { name: 'Messages' });
  await act(async () => fireEvent(control, 'valueChange', false));
  expect(server.callsTo('PATCH /me/settings')[0].body).toEqual({
    alerts: { messages: false },
  });
});

test("notifications that the system has off lead to the system's settings", async () => {
  const { world } = await openSettings(null, { grantsPermissions: false });
  await press(/Turned off on this phone/);
  await press('Turn on');
  expect(world.get().handovers).toMatchObject([{ to: 'settings' }]);
});

test('a new name shows in Settings', async () => {
  await openSettings(null, { airplaneMode: true });
  await press(/Edit profile/);
  await type('Display name', ' Maya R. ');
  await press('Save');
  expect(await screen.findByText('Maya R.')).toBeOnTheScreen();
});

test('a message to support that fails keeps what was typed', async () => {
  const { server } = await openSettings();
  server.on('POST /support', new Refusal('mail_unavailable'));
  await press('Support');
  await type('Message', 'My radar will not pair.');
  await press('Send');
  await screen.findByText(/could not be sent/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'My radar will not pair.'
  );
});

test('Support gets the error log only when it is attached', async () => {
  const { runtime, server } = await openSettings();
  runtime.device.log.error('pair a sensor', new Error('Broken'));
  await press('Support');
  await type('Message', 'My radar will not pair.');
  await press('Send');
  const control = screen.getByRole('switch', { name: 'Attach the error log' });
  await act(async () => fireEvent(control, 'valueChange', true));
  await press('Send');
  expect(server.callsTo('POST /support').map(({ body }) => body.log)).toEqual([
    undefined,
    expect.stringContaining('pair a sensor: Error'),
  ]);
});

test('a form that needs a signal does not say that it saves locally', async () => {
  await openSettings(null, { airplaneMode: true });
  await press('Support');
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText(/saving locally/)).toBeNull();
});

test('a refused profile photo says why', async () => {
  const { server } = await openSettings();
  server.on('POST /media', new Refusal('photo_too_large'));
  await press(/Edit profile/);
  await press(/Add a photo/);
  expect(await screen.findByText(/15 MB/)).toBeOnTheScreen();
});

describe('a second tap', () => {
  async function tap(name, pageY) {
    const control = await screen.findByRole('button', { name });
    await act(async () =>
      fireEvent.press(control, { nativeEvent: { pageX: 200, pageY } })
    );
  }

  test.each([
    ['on the same spot at once is ignored', 0, 310, false],
    ['on the same spot a moment later counts', DOUBLE_TAP_MS, 310, true],
    ['somewhere else counts at once', 0, 60, true],
  ])('%s', async (_, afterMs, pageY, counts) => {
    const { clock } = await openSettings();
    await tap('Support', 300);
    await act(() => clock.skip(afterMs));
    await tap('Back', pageY);
    expect(screen.queryByLabelText('Message') === null).toBe(counts);
  });
});

test('the export is downloaded and offered to other apps', async () => {
  const { disk, world } = await openSettings();
  await press(/^Export my data/);
  const [shared] = world.get().handovers;
  expect(disk.files.get(shared.text)).toMatch(/\/me\/export$/);
});

test('a rider opts in to leaders seeing their number', async () => {
  const { server, clock } = await openSettings();
  await press(/^Contacts for ride leaders/);
  fireEvent(screen.getByLabelText('Show them to leaders'), 'valueChange', true);
  await type('My phone number', '07700 900123');
  await press('Save');
  await act(() => clock.skip(0));
  expect(server.callsTo('PATCH /me/settings')).toMatchObject([
    { body: { leadersSeeContacts: true, phone: '07700 900123' } },
  ]);
});
