import { startSignedInPhone } from '../../../dev/testing/testPhone';
import { queueMedia } from '../../outbox/queueMedia';
import { pruneFiles } from '../pruneFiles';

/** Prunes as if every file were old, and gives the names of those left. */
async function pruneAll({ disk, runtime }) {
  runtime.device.files.writtenBefore = async folder =>
    [...disk.files.keys()].filter(name => name.startsWith(folder));
  await pruneFiles(runtime);
  return [...disk.files.keys()];
}

test('old photos leave the phone, unless they are still to be uploaded', async () => {
  const { disk, runtime } = await startSignedInPhone({
    world: { airplaneMode: true },
  });
  const photo = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg' };
  const unsentId = await queueMedia(runtime, photo, { kind: 'photo' });
  disk.files.set('media/downloaded.jpg', 'bytes');
  expect(await pruneAll({ disk, runtime })).toEqual([`media/${unsentId}.jpg`]);
});

test('a GPX file that was shared long ago leaves the phone', async () => {
  const phone = await startSignedInPhone();
  phone.disk.files.set('exports/Club run.gpx', '<gpx/>');
  expect(await pruneAll(phone)).not.toContain('exports/Club run.gpx');
});
