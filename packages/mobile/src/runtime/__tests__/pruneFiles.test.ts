import { startSignedInPhone } from '../../../dev/testing/testPhone';
import { queueMedia } from '../../outbox/queueMedia';
import { pruneFiles } from '../pruneFiles';

test('old photos leave the phone, unless they are still to be uploaded', async () => {
  const { disk, runtime } = await startSignedInPhone({
    world: { airplaneMode: true },
  });
  const photo = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg' };
  const unsentId = await queueMedia(runtime, photo, { kind: 'photo' });
  disk.files.set('media/downloaded.jpg', 'bytes');
  runtime.device.files.writtenBefore = async folder =>
    [...disk.files.keys()].filter(name => name.startsWith(folder));
  await pruneFiles(runtime);
  expect([...disk.files.keys()]).toEqual([`media/${unsentId}.jpg`]);
});
