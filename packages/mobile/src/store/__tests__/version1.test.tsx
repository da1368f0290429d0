import { MINUTE_MS } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { CHANNEL_ID } from '../../../dev/testing/records/chat';
import { LIVE_LINK } from '../../../dev/testing/records/liveRide';
// What the app stored under version 1. Do not edit it: write an upgrade.
import STORED from '../../../dev/testing/records/phoneVersion1.json';
import { finishedTrack } from '../../../dev/testing/records/recording';
import { RIDE_ID } from '../../../dev/testing/records/rides';
import { safetyServer } from '../../../dev/testing/records/safety';
import { openTab, press, showApp } from '../../../dev/testing/showApp';
import { MAYA, startPhone, TOKENS } from '../../../dev/testing/testPhone';
import { selectSettings, selectUser } from '../account';
import { selectUnsentEntries } from '../outbox';
import { selectContacts, selectEverySos, selectZones } from '../safety/safety';

function storedSlice(name) {
  const { _persist, ...fields } = JSON.parse(STORED.values[`persist:${name}`]);
  return Object.fromEntries(
    Object.entries(fields).map(([field, text]) => [field, JSON.parse(text)])
  );
}

function samplesIn(file) {
  return STORED.files[file]
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

/** Mid-ride and with no signal, just after the app was updated. */
function startUpdatedPhone() {
  return startPhone({
    server: safetyServer(),
    world: { airplaneMode: true, position: null, skippedMs: STORED.skippedMs },
    disk: {
      values: new Map(Object.entries(STORED.values)),
      files: new Map(Object.entries(STORED.files)),
      tokens: TOKENS,
    },
  });
}

async function regainSignal({ clock, runtime, server, world }) {
  server.on(
    /^(POST|PUT|DELETE) \/(channels|groups|messages|sensors|.*regroup)/,
    {}
  );
  server.on('PATCH /me', MAYA);
  server.on('PATCH /me/settings', selectSettings(runtime.store.getState()));
  world.set({ airplaneMode: false });
  await clock.skip(MINUTE_MS);
}

test.each(['account', 'chat', 'recording', 'routeDraft', 'safety', 'sensors'])(
  'the %s slice opens whole',
  async name => {
    const { runtime } = await startUpdatedPhone();
    expect(runtime.store.getState()[name]).toMatchObject(storedSlice(name));
  }
);

test('the changes that waited still show', async () => {
  const state = (await startUpdatedPhone()).runtime.store.getState();
  expect({
    user: selectUser(state),
    settings: selectSettings(state),
    zones: selectZones(state),
    contacts: selectContacts(state),
    sos: selectEverySos(state),
  }).toMatchObject({
    user: { weeklyGoalKm: 150, photoUrl: expect.stringContaining('/media/') },
    settings: { shareDefault: 'followers' },
    zones: [{ name: 'Home' }],
    contacts: [{ name: 'Samira' }, { name: 'Jo' }],
    sos: [{ rideId: RIDE_ID, receipt: null }],
  });
});

test.each([
  ['the ride', `softpedal://rides/${RIDE_ID}`, /Market Square/],
  ['the dashboard', LIVE_LINK, /Hill Road/],
  [
    'the conversation',
    `softpedal://chat/${CHANNEL_ID}`,
    'Who is in for Thursday?',
  ],
])('%s opens with no signal', async (_, link, text) => {
  const phone = await startUpdatedPhone();
  phone.world.set({ position: { lat: 50.003, lng: 8 } });
  await showApp(phone, link);
  await act(() => phone.clock.skip(5000));
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
});

test('the list of rides opens with no signal', async () => {
  await showApp(await startUpdatedPhone());
  await openTab('Rides');
  expect(
    (await screen.findAllByText('Saturday café loop'))[0]
  ).toBeOnTheScreen();
});

test("a group's feed opens with no signal", async () => {
  await showApp(await startUpdatedPhone());
  await openTab('Groups');
  await press(/Harbour Wheelers/);
  expect(await screen.findByText('What a morning')).toBeOnTheScreen();
});

test('each waiting entry is delivered once, as the call that it was', async () => {
  const updated = await startUpdatedPhone();
  await updated.runtime.flush();
  const phone = await updated.relaunch();
  await regainSignal(phone);

  const received = phone.server.calls.map(({ route, body }) => ({
    route,
    body: body instanceof FormData ? Object.fromEntries(body) : body,
  }));
  for (const { method, url, body, file, samplesFile } of storedSlice('outbox')
    .entries) {
    const sent = samplesFile ? { samples: samplesIn(samplesFile) } : body;
    const call = JSON.stringify({
      route: `${method} ${url}`,
      body: file ? { ...sent, file: file.name } : sent,
    });
    expect(
      received.map(each => JSON.stringify(each)).filter(each => each === call)
    ).toEqual([call]);
  }
  expect(selectUnsentEntries(phone.runtime.store.getState())).toEqual([]);
});

test('the ride in progress is finished with every sample', async () => {
  const phone = await startUpdatedPhone();
  await regainSignal(phone);
  expect(await finishedTrack(phone)).toEqual(
    expect.arrayContaining(samplesIn(`rides/${RIDE_ID}.0.jsonl`))
  );
});
