import { asSinglePage, MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  CHANNEL_ID,
  chatServer,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import {
  sampleAttendee,
  sampleRide,
} from '../../../../dev/testing/records/rides';
import { press, type } from '../../../../dev/testing/showApp';
import { MAYA } from '../../../../dev/testing/testPhone';
import { openConversation, QUESTION, SEND } from './openConversation';

test('a recording stops by itself short of two minutes, ready to send', async () => {
  const { clock } = await openConversation();
  await press('Record a voice message');

  await act(() => clock.skip(3 * MINUTE_MS));

  expect(screen.getByText('1:58')).toBeVisible();
  expect(screen.getByLabelText('Send voice message')).toBeEnabled();
});

test('a voice message shows its length while it waits', async () => {
  const { clock, world } = await openConversation();
  await act(async () => world.set({ airplaneMode: true }));
  await press('Record a voice message');
  await act(() => clock.skip(14 * SECOND_MS));

  await press('Send voice message');

  await screen.findByLabelText('Play voice message');
  expect(screen.getByText('0:14')).toBeVisible();
});

test('a cancelled recording sends nothing', async () => {
  const { clock, runtime } = await openConversation();
  await press('Record a voice message');
  await act(() => clock.skip(5 * SECOND_MS));

  await press('Cancel recording');

  expect(screen.getByLabelText('Message')).toBeVisible();
  expect(runtime.store.getState().outbox.entries).toEqual([]);
});

test('a photo that finds the plan full opens the Paywall', async () => {
  const server = chatServer([QUESTION]);
  server.on(
    'POST /media',
    new Refusal('tier_limit', { allowance: 'storageBytes' })
  );
  await openConversation(server);

  await press('Attach');
  await press('Take a photo');
  await press('Send photo');

  expect(await screen.findAllByText(/Softpedal Plus/)).not.toHaveLength(0);
});

test('photos that are picked together go as one message each', async () => {
  const { runtime, server } = await openConversation();
  const { photos } = runtime.device;
  const photo = await photos.pick();
  photos.pickSeveral.mockResolvedValue(
    ['a', 'b', 'c'].map(uri => ({ ...photo, uri }))
  );
  server.on('POST /media', {});

  await press('Attach');
  await press('Choose photos');
  await press('Send 3 photos');

  expect(server.callsTo(SEND)).toHaveLength(3);
});

describe("a photo's caption", () => {
  async function typeCaptionAndClose(discards: boolean) {
    const { runtime } = await openConversation();
    jest.mocked(runtime.device.dialogs.confirm).mockResolvedValue(discards);
    await press('Attach');
    await press('Take a photo');
    await type('Caption', 'Top of the down');
    await press('Close');
  }

  test('stays when I decide not to discard it', async () => {
    await typeCaptionAndClose(false);
    expect(screen.getByDisplayValue('Top of the down')).toBeOnTheScreen();
  });

  test('goes with its sheet when I discard it', async () => {
    await typeCaptionAndClose(true);
    expect(screen.queryByDisplayValue('Top of the down')).toBeNull();
  });
});

test('a location inside my zone is not sent when I think better of it', async () => {
  const server = chatServer([QUESTION]);
  const home = { id: CHANNEL_ID, name: 'Home', lat: 50, lng: 8, radiusM: 500 };
  server.on('GET /zones', asSinglePage([home]));
  const { runtime } = await openConversation(server);
  const confirm = jest.mocked(runtime.device.dialogs.confirm);
  confirm.mockResolvedValue(false);

  await press('Attach');
  await press('Location');
  await press('Send location');

  expect(confirm.mock.lastCall?.[0].message).toContain('Home');
  expect(server.callsTo(SEND)).toEqual([]);
});

test('an invite shows its ride while it waits', async () => {
  const server = chatServer([QUESTION]);
  server.on('GET /rides', asSinglePage([sampleRide({ title: 'Hill reps' })]));
  const { world } = await openConversation(server);
  await act(async () => world.set({ airplaneMode: true }));

  await press('Attach');
  await press('Ride invite');
  await press(/Hill reps/);

  await screen.findByLabelText('Waiting to send');
  expect(screen.getByText('Hill reps')).toBeVisible();
});

test('a private ride is not sent to a channel unless I agree to invite them all', async () => {
  const server = chatServer([QUESTION]);
  const ride = sampleRide({ title: 'Hill reps', visibility: 'private' });
  server.on('GET /rides', asSinglePage([ride]));
  const { runtime } = await openConversation(server);
  jest.mocked(runtime.device.dialogs.confirm).mockResolvedValue(false);

  await press('Attach');
  await press('Ride invite');
  await press(/Hill reps/);

  expect(server.callsTo(SEND)).toEqual([]);
});

describe("I'm going, on an invite to a pace group", () => {
  async function accept(leadersOfOther) {
    const other = sampleRide({ id: 'other', leaders: leadersOfOther });
    const ride = sampleRide({ myRsvp: 'invited', paceGroups: [other] });
    const invite = sampleMessage(1, {
      type: 'rideInvite',
      ride: { ...ride, distanceM: null },
    });
    const server = chatServer([invite]);
    server.on(new RegExp(` /rides/${ride.id}(/rsvp)?$`), ride);
    const { clock, runtime } = await openConversation(server);
    jest.mocked(runtime.device.dialogs.confirm).mockResolvedValue(false);

    await press("I'm going");
    await act(() => clock.skip(0));
    return server.callsTo(`PUT /rides/${ride.id}/rsvp`);
  }

  test('answers the ride', async () => {
    expect(await accept([])).toMatchObject([{ body: { rsvp: 'going' } }]);
  });

  test('does not end my lead of another unless I agree', async () => {
    expect(await accept([sampleAttendee(MAYA, { role: 'leader' })])).toEqual(
      []
    );
  });
});
