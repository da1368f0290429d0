import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import {
  beginUpload,
  newPhoto,
  storedFiles,
  upload,
  wavBytes,
} from '../../../../dev/testing/media';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { skipTimeForTest } from '../../../../dev/testing/time';
import { mediaFolder, writeLooseFiles } from '../../../services/media/files';
import {
  sweepIncomingFiles,
  sweepLooseFiles,
} from '../../../services/media/removal';

const server = await startTestServer();
const { context } = server;
const patiently = { timeout: 20_000 };
let rider, photo, filesBefore;

beforeEach(async () => {
  rider = await newRider(server);
  photo = await newPhoto(rider);
  filesBefore = await storedFiles(server);
});

async function whileUnwritable(folderName, work) {
  const folder = mediaFolder(context, folderName);
  await rename(folder, `${folder}-away`);
  await writeFile(folder, 'a file where the folder should be');
  try {
    await work();
  } finally {
    await rm(folder);
    await rename(`${folder}-away`, folder);
  }
}

async function leaveFilesAsACrashWould() {
  await writeFile(
    path.join(mediaFolder(context, 'incoming'), randomUUID()),
    'half'
  );
  await writeLooseFiles(context, { extension: 'wav', full: wavBytes(1) });
}

async function sweepAfter(ms) {
  skipTimeForTest(server, ms);
  await sweepLooseFiles(context);
  await sweepIncomingFiles(context);
}

test.each(['incoming', 'full'])(
  'a failed write to %s gives 503 and leaves no record',
  async folder => {
    await whileUnwritable(folder, () =>
      upload(rider, wavBytes(1), { kind: 'voice' }).expect(503)
    );
    expect((await rider.api.get('/media')).body.items).toEqual([photo]);
  }
);

test('an upload whose connection is cut leaves no file', async () => {
  const sending = beginUpload(server, rider, randomUUID());
  await expect
    .poll(() => storedFiles(server), patiently)
    .not.toEqual(filesBefore);
  sending.cut();
  await expect.poll(() => storedFiles(server), patiently).toEqual(filesBefore);
});

test('the sweep removes what a crash left, and nothing else', async () => {
  await leaveFilesAsACrashWould();
  await sweepAfter(2 * HOUR_MS);
  expect(await storedFiles(server)).toEqual(filesBefore);
});

test('the sweep removes the files of a record that is gone', async () => {
  await context.db.deleteFrom('media').where('id', '=', photo.id).execute();
  await sweepAfter(2 * HOUR_MS);
  expect((await storedFiles(server)).join()).not.toContain(photo.storagePath);
});

test('the sweep spares uploads that are under way', async () => {
  await leaveFilesAsACrashWould();
  await sweepAfter(0);
  expect(await storedFiles(server)).toHaveLength(filesBefore.length + 2);
});
