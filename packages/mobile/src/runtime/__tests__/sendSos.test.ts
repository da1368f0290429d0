import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import {
  CLUB_RUN,
  rideFor,
  sentPositions,
  startClubRun,
} from '../../../dev/testing/records/recording';
import {
  safetyServer,
  sampleContact,
  sampleSos,
  sampleZone,
} from '../../../dev/testing/records/safety';
import { SERVER_URL, startSignedInPhone } from '../../../dev/testing/testPhone';
import { selectUnsentEntries } from '../../store/outbox';
import { selectIsClearingSos, selectMySos } from '../../store/safety/safety';
import { sendAllClear, sendSos, textContacts } from '../sendSos';

const SAM = sampleContact();
const ALI = sampleContact({ name: 'Ali', phone: '+44 (0)7700 900456' });
const RAISE = `POST /rides/${CLUB_RUN.id}/sos`;

const ride = (stored = {}) =>
  startClubRun({ server: safetyServer({ contacts: [SAM], ...stored }) });
const stateOf = phone => phone.runtime.store.getState();
const mySos = phone => selectMySos(stateOf(phone));
const texts = phone => phone.world.get().handovers.map(({ text }) => text);

async function setSignal(phone, hasSignal) {
  phone.world.set({ airplaneMode: !hasSignal });
  await phone.clock.skip(SECOND_MS);
}

async function pressWithNoSignal() {
  const phone = await ride();
  await setSignal(phone, false);
  await sendSos(phone.runtime, CLUB_RUN.id);
  return phone;
}

describe('the text message', () => {
  test('holds the coordinates and the link', async () => {
    const phone = await ride();
    await sendSos(phone.runtime, CLUB_RUN.id);
    expect(texts(phone)[0].split('\n')).toEqual([
      '07700900123: SOS from Maya Reed: I need help on my bike ride.',
      'My position at 09:00: 50.00000, 8.00000',
      `Follow me live: ${SERVER_URL}/sos/Sam`,
    ]);
  });

  test('to several contacts holds the shared link alone', async () => {
    const phone = await ride({ contacts: [SAM, ALI] });
    await sendSos(phone.runtime, CLUB_RUN.id);
    const [text] = texts(phone);
    expect(text).toMatch(/^07700900123, \+447700900456: /);
    expect(text.match(/\/sos\/\w+/g)).toEqual(['/sos/shared']);
  });

  test('to one contact holds only their own link', async () => {
    const phone = await ride({ contacts: [SAM, ALI] });
    await sendSos(phone.runtime, CLUB_RUN.id);
    await textContacts(phone.runtime, [ALI]);
    expect(texts(phone)[1].match(/\/sos\/\w+/g)).toEqual(['/sos/Ali']);
  });

  test('does not open when every contact is switched off', async () => {
    const phone = await ride({ contacts: [{ ...SAM, notifyOnSos: false }] });
    await sendSos(phone.runtime, CLUB_RUN.id);
    expect(texts(phone)).toEqual([]);
  });

  test('opens at once with no signal, with coordinates alone', async () => {
    expect(texts(await pressWithNoSignal())[0]).toMatch(/50.00000, 8.00000$/);
  });

  test('waits five seconds at most for a server that never answers', async () => {
    const phone = await ride();
    phone.server.on(RAISE, () => new Promise(() => null));
    sendSos(phone.runtime, CLUB_RUN.id);
    await phone.clock.skip(6 * SECOND_MS);
    expect(texts(phone)).toHaveLength(1);
  });

  test('carries the position from inside a zone', async () => {
    const phone = await ride({ zones: [sampleZone()] });
    await sendSos(phone.runtime, CLUB_RUN.id);
    expect(texts(phone)[0]).toContain('50.00000, 8.00000');
  });
});

describe('an SOS pressed with no signal', () => {
  test('survives a relaunch and goes when the signal returns', async () => {
    const phone = await (await pressWithNoSignal()).relaunch();
    expect(mySos(phone)).toMatchObject({ rideId: CLUB_RUN.id, receipt: null });
    await setSignal(phone, true);
    expect(mySos(phone).receipt.links).toHaveLength(1);
  });

  test('tells the rider once it has arrived', async () => {
    const phone = await pressWithNoSignal();
    await phone.clock.skip(MINUTE_MS);
    await setSignal(phone, true);
    expect(phone.world.get().shown).toMatchObject([
      { title: 'Your SOS is now on' },
    ]);
  });

  test('alarms nobody if the rider is OK before it leaves', async () => {
    const phone = await pressWithNoSignal();
    await sendAllClear(phone.runtime);
    await setSignal(phone, true);
    expect(phone.server.callsTo(RAISE)).toEqual([]);
    expect(phone.server.callsTo(`${RAISE}/clear`)).toHaveLength(1);
  });
});

describe('with no background permission, behind the text message', () => {
  let phone;
  beforeEach(async () => {
    phone = await startClubRun({
      server: safetyServer({ contacts: [SAM] }),
      world: { locationPermission: 'whileInUse' },
    });
    await sendSos(phone.runtime, CLUB_RUN.id);
    phone.world.set({ screenOn: false });
  });

  async function positionsInAMinute() {
    await phone.clock.skip(SECOND_MS);
    const before = sentPositions(phone).length;
    await rideFor(phone, MINUTE_MS);
    return sentPositions(phone).length - before;
  }

  test('an SOS keeps tracking', async () => {
    expect(await positionsInAMinute()).toBe(12);
  });

  test('tracking stops again once the rider is OK', async () => {
    await sendAllClear(phone.runtime);
    expect(await positionsInAMinute()).toBe(0);
  });
});

test('a refused SOS says so', async () => {
  const phone = await ride();
  phone.server.on(RAISE, new Refusal('not_found'));
  sendSos(phone.runtime, CLUB_RUN.id);
  await phone.clock.skip(10 * SECOND_MS);
  expect(mySos(phone).refusal.code).toBe('not_found');
});

test('an open SOS comes back after a reinstall', async () => {
  const server = safetyServer({ sos: [sampleSos(CLUB_RUN.id)] });
  expect(mySos(await startSignedInPhone({ server })).rideId).toBe(CLUB_RUN.id);
});

describe("I'm OK", () => {
  const rideInSos = () => ride({ sos: [sampleSos(CLUB_RUN.id)] });

  test('opens a text message that says so', async () => {
    const phone = await rideInSos();
    await sendAllClear(phone.runtime);
    expect(texts(phone)[0]).toMatch(/^07700900123: Maya Reed here: I am OK/);
  });

  test('counts as unsent until it has arrived', async () => {
    const phone = await rideInSos();
    await setSignal(phone, false);
    await sendAllClear(phone.runtime);
    expect(selectIsClearingSos(stateOf(phone))).toBe(true);
    await setSignal(phone, true);
    expect(selectIsClearingSos(stateOf(phone))).toBe(false);
  });

  test('also ends an SOS left open on an earlier ride', async () => {
    const phone = await ride({
      sos: [sampleSos('earlier'), sampleSos(CLUB_RUN.id)],
    });
    await sendAllClear(phone.runtime);
    await phone.clock.skip(SECOND_MS);
    expect(mySos(phone)).toBeNull();
  });

  test('leaves no failed upload for a ride that the server never had', async () => {
    const phone = await rideInSos();
    phone.server.on(`${RAISE}/clear`, new Refusal('not_found'));
    await sendAllClear(phone.runtime);
    await phone.clock.skip(SECOND_MS);
    expect(selectUnsentEntries(stateOf(phone))).toEqual([]);
  });
});
