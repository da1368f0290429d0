import { asSinglePage, SECOND_MS } from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import { chatServer, sampleMessage } from '../../../dev/testing/records/chat';
import { samplePost } from '../../../dev/testing/records/groups';
import { RIDE_ID } from '../../../dev/testing/records/rides';
import { MAYA, startSignedInPhone } from '../../../dev/testing/testPhone';
import { postsApi } from '../../services/groups/posts';
import { mediaApi } from '../../services/media';
import { ridesApi } from '../../services/rides/rides';
import { userFetched } from '../../store/account';

const { deleteMedia, listMedia } = mediaApi.endpoints;
const { deletePost } = postsApi.endpoints;
const { deleteRide } = ridesApi.endpoints;

const PHOTO = ['media/photo.jpg', 'media/photo.small.jpg'];
const NOTE = ['media/note.m4a'];
const MESSAGE = sampleMessage(1, { type: 'voice', mediaId: 'note' });

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone({ server: chatServer([MESSAGE]) });
  await phone.clock.skip(SECOND_MS);
  phone.server.on(/^DELETE /, {});
  for (const name of [...PHOTO, ...NOTE]) phone.disk.files.set(name, 'bytes');
});

const dispatch = action => phone.runtime.store.dispatch(action);

async function filesLeft() {
  await phone.clock.skip(0);
  return [...phone.disk.files.keys()].filter(name => name.startsWith('media/'));
}

test.each([
  ['photo', NOTE],
  ['note', PHOTO],
])('a deleted %s leaves the phone', async (id, others) => {
  await dispatch(deleteMedia.initiate(id));
  expect(await filesLeft()).toEqual(others);
});

test('a photo that could not be deleted stays', async () => {
  phone.server.on('DELETE /media/photo', new Refusal('server_error'));
  await dispatch(deleteMedia.initiate('photo'));
  expect(await filesLeft()).toEqual([...PHOTO, ...NOTE]);
});

test('a deleted post takes its photo along', async () => {
  await dispatch(deletePost.initiate(samplePost({ mediaIds: ['photo'] })));
  expect(await filesLeft()).toEqual(NOTE);
});

test("a ride's photo outlasts a post of that ride", async () => {
  const post = samplePost({ mediaIds: ['photo'], rideId: RIDE_ID });
  await dispatch(deletePost.initiate(post));
  expect(await filesLeft()).toEqual([...PHOTO, ...NOTE]);
});

test('a deleted ride takes its uploaded photo along', async () => {
  phone.server.on('GET /media', asSinglePage([{ id: 'photo' }]));
  await dispatch(listMedia.initiate({ rideId: RIDE_ID }));
  await dispatch(deleteRide.initiate(RIDE_ID));
  expect(await filesLeft()).toEqual(NOTE);
});

test('a deleted message takes its voice note along', async () => {
  phone.server.sockets.broadcast({
    type: 'message',
    message: { ...MESSAGE, revision: 2, deleted: true, mediaId: null },
  });
  expect(await filesLeft()).toEqual(PHOTO);
});

test('a removed profile photo leaves the phone', async () => {
  dispatch(userFetched({ ...MAYA, photoUrl: '/media/photo' }));
  dispatch(userFetched({ ...MAYA, photoUrl: null }));
  expect(await filesLeft()).toEqual(NOTE);
});
