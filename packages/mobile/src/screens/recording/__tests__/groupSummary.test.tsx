import {
  applyEdits,
  asSinglePage,
  riddenSamples,
  trackFigures,
  UNEDITED,
  UNTRIMMED,
} from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { travel } from '../../../../../shared/dev/travel';
import { recordingServer } from '../../../../dev/testing/records/recording';
import {
  RIDE_ID,
  sampleAttendee,
  sampleRide,
  TOM,
} from '../../../../dev/testing/records/rides';
import { sampleRoute } from '../../../../dev/testing/records/routes';
import { press, showApp } from '../../../../dev/testing/showApp';
import { MAYA, startSignedInPhone } from '../../../../dev/testing/testPhone';

const TRACK = `/rides/${RIDE_ID}/tracks/${MAYA.id}`;
/** 10 km by bike in 300 samples, a stop, and 30 km by car. */
const SAMPLES = travel(
  [
    { kmh: 24, minutes: 25, gradient: 1 },
    { kmh: 0, minutes: 5 },
    { kmh: 90, minutes: 20 },
  ],
  { ele: 100, powerW: 168 }
);

/** Maya's summary of a ride that Tom organized. */
async function openSummary(saved = {}, samples = SAMPLES) {
  const server = recordingServer();
  const edits = { ...UNEDITED, ...saved };
  const photo = { id: 'mine', kind: 'photo', inAlbum: false };
  const attendees = [MAYA, TOM].map(rider =>
    sampleAttendee(rider, { phase: 'finished' })
  );
  server.on(
    `GET /rides/${RIDE_ID}`,
    sampleRide({ organizerId: TOM.id, myRole: null, routeId: null, attendees })
  );
  server.on(`GET ${TRACK}`, ({ params }) => {
    const track = applyEdits(samples, {
      ...edits,
      ...(params.whole && UNTRIMMED),
    });
    const figures = trackFigures(riddenSamples(track));
    return { rideId: RIDE_ID, userId: MAYA.id, ...track, ...figures };
  });
  server.on(`PATCH ${TRACK}`, ({ body }) => Object.assign(edits, body));
  server.on(`DELETE ${TRACK}`, {});
  server.on('GET /media', asSinglePage([photo]));
  server.on(/^PATCH \/media/, ({ body }) => Object.assign(photo, body));
  server.on(
    `GET /rides/${RIDE_ID}/album`,
    asSinglePage([{ id: 'toms', owner: TOM }])
  );
  const phone = await startSignedInPhone({ server });
  await showApp(phone, `softpedal://rides/${RIDE_ID}/summary`);
  await screen.findByText('With Tom');
  return phone;
}

async function set(label, value) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}

test('it gives the figures of the ride, without the drive home', async () => {
  await openSummary();
  for (const figure of [
    'Distance: 10.0 km',
    'Moving: 25 min',
    'Avg km/h: 24.0',
    'Climb: 100 m',
    'Power: 168 W',
  ])
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  expect(screen.getByText('30.0 km by car or train')).toBeOnTheScreen();
});

test('a ride of long ago is dated with its year', async () => {
  const t = Date.parse('2020-03-06T12:00Z');
  await openSummary({}, travel([{ kmh: 24, minutes: 5 }], { t }));
  expect(screen.getByText(/2020/)).toBeOnTheScreen();
});

test('the drive can be counted after all', async () => {
  await openSummary();
  await press('Trim');
  await set('Count it after all', true);
  await press('Save');
  expect(await screen.findByLabelText('Distance: 40.0 km')).toBeOnTheScreen();
});

test('a trim keeps the distance that it promised', async () => {
  await openSummary();
  await press('Trim');
  await set('Start', 60);
  await set('End', 120);
  expect(screen.getByText('Keep 2.0 km')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
});

test('a trim whose ends have crossed cannot be saved', async () => {
  await openSummary();
  await press('Trim');
  await set('Start', 120);
  await set('End', 60);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Undo brings back what was trimmed', async () => {
  await openSummary({ toT: SAMPLES[60].t });
  await press('Undo');
  expect(await screen.findByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
});

test('a track opens in the builder as a route with its name', async () => {
  const { runtime, server } = await openSummary();
  const plan = sampleRoute();
  server.on(`GET ${TRACK}/route`, plan);
  await press('More');
  await press('Make a route of it');
  expect(runtime.store.getState().routeDraft).toMatchObject({
    name: sampleRide().title,
    imported: { polyline: plan.polyline },
  });
});

test("my track of another's ride can be deleted", async () => {
  const { server } = await openSummary();
  await press('More');
  await press('Delete my track');
  expect(server.callsTo(`DELETE ${TRACK}`)).toHaveLength(1);
  expect(screen.queryByText('With Tom')).toBeNull();
});

test("the album shows the others' photos beside mine", async () => {
  await openSummary();
  expect(await screen.findByLabelText('Photo by Tom Baker')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Photo that is not shared/)).toBeOnTheScreen();
});

test('one tap with no signal shares my photos once there is one', async () => {
  const { clock, server, world } = await openSummary();
  await screen.findByText(/^You have not shared 1 /);
  await act(async () => world.set({ airplaneMode: true }));
  await press('Share with riders');
  expect(screen.queryByText(/^You have not shared 1 /)).toBeNull();
  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(0));
  expect(server.callsTo('PATCH /media/mine')).toMatchObject([
    { body: { inAlbum: true } },
  ]);
});

test('a photo taken out with no signal is not called unshared yet', async () => {
  const { clock, world } = await openSummary();
  await press('Share with riders');
  await act(() => clock.skip(0));
  await act(async () => world.set({ airplaneMode: true }));
  await press('Photo, Done');
  await press('Stop sharing');
  await screen.findByText(/^A change is only on this phone/);
  expect(screen.queryByText(/^You have not shared/)).toBeNull();
});
