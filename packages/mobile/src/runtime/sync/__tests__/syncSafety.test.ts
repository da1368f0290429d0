import { SECOND_MS, asSinglePage } from '@softpedal/shared';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  safetyServer,
  sampleContact,
  sampleZone,
} from '../../../../dev/testing/records/safety';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { selectHoldsPositions } from '../../../outbox/positionHold';
import { api } from '../../../services/api';
import { selectContacts, selectZones } from '../../../store/safety/safety';

const HOME = sampleZone();
const SAM = sampleContact();

const read = (phone, select) => select(phone.runtime.store.getState());

test('zones and contacts are there after a relaunch with no signal', async () => {
  const server = safetyServer({ zones: [HOME], contacts: [SAM] });
  const before = await startSignedInPhone({ server });
  await before.runtime.flush();
  before.world.set({ airplaneMode: true });
  const phone = await before.relaunch();
  expect(read(phone, selectZones)).toEqual([HOME]);
  expect(read(phone, selectContacts)).toEqual([SAM]);
});

test('a new zone holds positions back until the server has it', async () => {
  const phone = await startSignedInPhone({ server: safetyServer() });
  phone.world.set({ airplaneMode: true });
  await phone.runtime.outbox.add({ type: 'addZone', zone: HOME });
  expect(read(phone, selectHoldsPositions)).toBe(true);
  phone.world.set({ airplaneMode: false });
  await phone.clock.skip(5 * SECOND_MS);
  expect(read(phone, selectHoldsPositions)).toBe(false);
});

test('changes to contacts made with no signal show at once, in order', async () => {
  const phone = await startSignedInPhone({
    server: safetyServer({ contacts: [SAM] }),
  });
  const { outbox } = phone.runtime;
  const ali = sampleContact({ name: 'Ali' });
  phone.world.set({ airplaneMode: true });
  await outbox.add({ type: 'addContact', contact: ali });
  await outbox.add({
    type: 'changeContact',
    contact: { ...ali, notifyOnSos: false },
  });
  await outbox.add({ type: 'removeContact', contactId: SAM.id });
  expect(read(phone, selectContacts)).toEqual([{ ...ali, notifyOnSos: false }]);
});

test('a slow answer from before a zone was added does not remove it', async () => {
  const phone = await startSignedInPhone({ server: safetyServer() });
  const answers = [];
  phone.server.on('GET /zones', () => new Promise(give => answers.push(give)));
  phone.runtime.store.dispatch(api.util.invalidateTags(['zones']));
  await phone.clock.skip(0);
  await phone.runtime.outbox.add({ type: 'addZone', zone: HOME });
  await phone.clock.skip(0);
  answers[0](asSinglePage([]));
  await phone.clock.skip(0);
  expect(read(phone, selectZones)).toEqual([HOME]);
});

test('zones are asked for again after a server error', async () => {
  const server = safetyServer();
  server.on('GET /zones', new Refusal('server_error'));
  const phone = await startSignedInPhone({ server });
  await phone.clock.skip(SECOND_MS);
  expect(read(phone, selectZones)).toBeNull();
  server.on('GET /zones', asSinglePage([HOME]));
  await phone.clock.skip(10 * SECOND_MS);
  expect(read(phone, selectZones)).toEqual([HOME]);
});
