import { mockDisk, mockValues } from './nativeMocks';
import { downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import { getGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { files } from '../files/files';
import { sharing } from '../files/sharing';
import { createStorage, keychain } from '../storage';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function download(outcome) {
  downloadFile.mockImplementation(options => {
    mockDisk.set(options.toFile, 'bytes');
    return { promise: outcome(options) };
  });
  return files.download(
    { url: 'https://softpedal.example/media/1', headers: {} },
    'photo'
  );
}

async function storeTokens() {
  await keychain.write(TOKENS);
  getGenericPassword.mockResolvedValue({ password: JSON.stringify(TOKENS) });
}

test('appends made at once all arrive, in order', async () => {
  for (const line of ['a', 'b', 'c']) files.append('rides/1', line);
  expect(await files.read('rides/1')).toBe('abc');
});

test('a missing file reads as null', async () => {
  expect(await files.read('nothing')).toBeNull();
});

test('a whole download becomes the file', async () => {
  await download(async () => ({ statusCode: 200 }));
  expect(await files.read('photo')).toBe('bytes');
});

test('a download that is cut off leaves no half file', async () => {
  await download(() => Promise.reject(new Error('Cut off')));
  expect([...mockDisk.keys()]).toEqual([]);
});

test('a download that iOS offers to resume has no answer', async () => {
  expect(
    await download(({ resumable }) => new Promise(() => resumable()))
  ).toBeNull();
});

test.each([
  ['RNFS', 'Unable to resolve host "softpedal.example"'],
  ['NSURLErrorDomain:-1009', 'The Internet connection appears to be offline.'],
])(
  'a download that fails with %s, "%s", has no answer',
  async (code, message) => {
    expect(await download(() => Promise.reject({ code, message }))).toBeNull();
  }
);

test.each([
  ['RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['NSPOSIXErrorDomain:28', 'Auf dem Gerät ist kein Speicherplatz verfügbar'],
])('a download that fails with %s, "%s", rejects', async (code, message) => {
  const error = { code, message };
  await expect(download(() => Promise.reject(error))).rejects.toBe(error);
});

test.each([
  [1001, ['media/old.jpg']],
  [1000, []],
])('a file written at 1000 is listed before %i as %j', async (atMs, names) => {
  await files.write('media/old.jpg', 'bytes');
  expect(await files.writtenBefore('media', atMs)).toEqual(names);
});

test('removing everything takes what the pickers left too', async () => {
  mockDisk.set('/temporary/photo.jpg', 'bytes').set('/cache/picked', '<gpx/>');
  await files.removeAll();
  expect([...mockDisk.keys()]).toEqual([]);
});

test('the kept state stays out of iCloud backups', () => {
  createStorage();
  expect(mkdir).toHaveBeenCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a file is shared from the cache, under its own name', async () => {
  await files.write('exports/Café #2.gpx', '<gpx/>');
  await sharing.shareFile('exports/Café #2.gpx', 'application/gpx+xml');
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/shared/Caf%C3%A9%20%232.gpx'
  );
});

test('stored tokens are read back', async () => {
  await storeTokens();
  expect(await keychain.read()).toEqual(TOKENS);
});

test('tokens that outlived an uninstall are not used', async () => {
  await storeTokens();
  mockValues.clear();
  expect(await keychain.read()).toBeNull();
});
