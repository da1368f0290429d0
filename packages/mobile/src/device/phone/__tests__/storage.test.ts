import { mockDisk, mockValues } from './nativeMocks';
import { downloadFile } from '@dr.pogodin/react-native-fs';
import { getGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { files } from '../files';
import { sharing } from '../sharing';
import { keychain } from '../storage';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function download(outcome) {
  downloadFile.mockImplementation(({ toFile }) => {
    mockDisk.set(toFile, 'bytes');
    return { promise: outcome() };
  });
  return files
    .download(
      { url: 'https://softpedal.example/media/1', headers: {} },
      'photo'
    )
    .catch(() => null);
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
  expect(await files.read('photo')).toBeNull();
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
