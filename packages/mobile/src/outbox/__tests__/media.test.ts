import { MINUTE_MS } from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import { MAYA } from '../../../dev/testing/testPhone';
import { selectUser } from '../../store/account';
import { selectEntries } from '../../store/outbox';
import {
  addPhoto,
  addPhotoMessage,
  startPhone,
  stateOf,
  triedTexts,
} from './outboxPhone';

test('a photo goes from queued through uploading to done', async () => {
  const phone = await startPhone();
  const states = [];
  phone.runtime.watch(
    state => selectEntries(state)[0]?.state,
    state => state && states.push(state)
  );
  await addPhoto(phone);
  await phone.clock.skip(0);
  expect(states).toEqual(['queued', 'uploading', 'done']);
});

test('a photo whose file is gone fails, so it blocks nothing', async () => {
  const phone = await startPhone();
  phone.world.set({ airplaneMode: true });
  const id = await addPhoto(phone);
  phone.disk.files.clear();
  await phone.clock.skip(MINUTE_MS);
  expect(stateOf(phone, id)).toBe('failed');
});

test("a discarded photo's message is not sent", async () => {
  const phone = await startPhone();
  phone.server.on('POST /media', new Refusal('photo_too_large'));
  const id = await addPhotoMessage(phone, 'photo');
  await phone.clock.skip(0);
  phone.runtime.outbox.discard(id);
  await phone.clock.skip(0);
  expect(triedTexts(phone)).toEqual([]);
});

test("a discarded message's photo leaves the phone", async () => {
  const phone = await startPhone();
  phone.world.set({ airplaneMode: true });
  const id = await addPhotoMessage(phone, 'photo');
  expect(phone.disk.files.has(`media/${id}.jpg`)).toBe(true);
  phone.runtime.outbox.discard('photo');
  expect(phone.disk.files.has(`media/${id}.jpg`)).toBe(false);
});

describe('a refused profile photo', () => {
  async function choosePhoto(phone, answer) {
    phone.server.on('POST /media', answer);
    const photoId = await addPhoto(phone);
    phone.server.on('PATCH /me', () => {
      const user = { ...MAYA, photoUrl: `/media/${photoId}` };
      phone.server.on('GET /me', user);
      return user;
    });
    await phone.runtime.outbox.add({ type: 'changeProfilePhoto', photoId });
    await phone.clock.skip(0);
    return photoId;
  }
  const shownPhoto = ({ runtime }) =>
    selectUser(runtime.store.getState()).photoUrl;

  test("is not shown as the rider's", async () => {
    const phone = await startPhone();
    await choosePhoto(phone, new Refusal('photo_too_large'));
    expect(shownPhoto(phone)).toBeNull();
  });

  test('gives way to the next one', async () => {
    const phone = await startPhone();
    const refusedId = await choosePhoto(phone, new Refusal('photo_too_large'));
    const id = await choosePhoto(phone, {});
    expect(shownPhoto(phone)).toBe(`/media/${id}`);
    expect(stateOf(phone, refusedId)).toBeUndefined();
  });
});
