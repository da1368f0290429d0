import {
  isInsideZone,
  MINUTE_MS,
  SECOND_MS,
  trackTotals,
  asSinglePage,
} from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import {
  CLUB_RUN,
  finishedTrack,
  recordingServer,
  rideFor,
  sentPositions,
  startClubRun,
  uploadedBatches,
} from '../../../dev/testing/records/recording';
import { changeSettings } from '../../outbox/accountChanges';
import { safetyFetched } from '../../store/safety/safety';

/** The ride enters it after 37 s, and leaves it a minute later. */
const ZONE = { id: 'home', name: 'Home', lat: 50.004, lng: 8, radiusM: 200 };

function startWithZones(answer) {
  const server = recordingServer();
  server.on('GET /zones', answer);
  return startClubRun({ server });
}

async function pauseInSos({ runtime }) {
  await runtime.recorder.pause();
  const sos = [{ rideId: CLUB_RUN.id, active: true, links: [] }];
  runtime.store.dispatch(safetyFetched({ sos }));
}

describe('a zone', () => {
  test('hides the samples inside it, which stay in the track', async () => {
    const phone = await startWithZones(asSinglePage([ZONE]));
    await rideFor(phone, 2 * MINUTE_MS);
    const track = await finishedTrack(phone);
    expect(track.filter(({ hidden }) => hidden)).toHaveLength(12);
    expect(track.map(({ hidden }) => hidden)).toEqual(
      track.map(sample => isInsideZone(sample, [ZONE]))
    );
  });

  test('keeps their positions off the socket', async () => {
    const phone = await startWithZones(asSinglePage([ZONE]));
    await rideFor(phone, 2 * MINUTE_MS);
    const inside = sentPositions(phone).map(sent => isInsideZone(sent, [ZONE]));
    expect(inside).toEqual(Array(13).fill(false));
  });

  test('is reported on entering, so that no marker waits at its edge', async () => {
    const phone = await startWithZones(asSinglePage([ZONE]));
    await rideFor(phone, 40 * SECOND_MS);
    expect(uploadedBatches(phone).flat().at(-1).hidden).toBe(true);
  });
});

test('no position leaves the phone until its zones have been loaded', async () => {
  const phone = await startWithZones(new Refusal('server_error'));
  await rideFor(phone, MINUTE_MS);
  expect(await finishedTrack(phone)).toEqual([]);
  expect(sentPositions(phone)).toEqual([]);

  phone.server.on('GET /zones', asSinglePage([]));
  await phone.clock.skip(MINUTE_MS);
  expect(uploadedBatches(phone).flat()).toHaveLength(13);
});

describe('an unsent privacy change', () => {
  async function changePrivacy(refusal) {
    const phone = await startClubRun();
    phone.server.on('PATCH /me/settings', new Refusal(refusal));
    await changeSettings(phone.runtime.outbox, { shareDefault: 'followers' });
    await rideFor(phone, 4 * MINUTE_MS);
    return phone;
  }

  test.each(['server_error', 'invalid_input'])(
    'leaves heartbeats only, after %s',
    async refusal => {
      const phone = await changePrivacy(refusal);
      expect(phone.server.sockets.reports).toHaveLength(49);
      expect([...sentPositions(phone), ...uploadedBatches(phone)]).toEqual([]);
    }
  );

  test('lets positions go again once it has arrived', async () => {
    const phone = await changePrivacy('server_error');
    const { settings } = phone.runtime.store.getState().account;
    phone.server.on('PATCH /me/settings', settings);
    await rideFor(phone, MINUTE_MS);
    expect(sentPositions(phone)).not.toEqual([]);
    expect(uploadedBatches(phone)).toHaveLength(1);
  });

  test('does not hold up Finish', async () => {
    const phone = await changePrivacy('server_error');
    await finishedTrack(phone);
    expect(
      phone.server.callsTo(`POST /rides/${CLUB_RUN.id}/finish`)
    ).toHaveLength(1);
  });
});

describe('an SOS during a pause', () => {
  test('sends positions, and records none', async () => {
    const phone = await startClubRun();
    await pauseInSos(phone);
    await rideFor(phone, MINUTE_MS);
    expect(sentPositions(phone)).toHaveLength(13);
    expect(await finishedTrack(phone)).toEqual([]);
  });

  test('uploads them while the socket is down, and they count for nothing', async () => {
    const phone = await startClubRun();
    await pauseInSos(phone);
    phone.server.on('GET /me/settings', new Refusal('unavailable'));
    phone.server.sockets.dropAll();
    await rideFor(phone, MINUTE_MS);
    const uploaded = uploadedBatches(phone).flat();
    expect(uploaded.at(-1).t).toBe(phone.clock.now());
    expect(trackTotals(uploaded).distanceM).toBe(0);
  });

  test('inside a zone tells the server only that the rider is hidden', async () => {
    const phone = await startWithZones(asSinglePage([{ ...ZONE, lat: 50 }]));
    await pauseInSos(phone);
    await phone.clock.skip(MINUTE_MS);
    expect(sentPositions(phone)).toEqual([]);
    expect(uploadedBatches(phone)).toMatchObject([[{ hidden: true }]]);
  });
});
