import { mockDisk, runOn } from './nativeMocks';
import { keepLocalCopy } from '@react-native-documents/picker';
import { AppRegistry, Linking } from 'react-native';
import { createDocuments } from '../files/documents';
import { watchIncoming } from '../links/incoming';

const LINK = 'softpedal://rides/1';
const ANDROID_FILE = 'content://mail/7#4%3ACaf%C3%A9%2010%3A30.fit';
const IOS_FILE = 'file:///documents/Inbox/Caf%C3%A9%2010:30.fit';

function launch(platform, launchUrl) {
  runOn(platform);
  AppRegistry.setWrapperComponentProvider = jest.fn();
  Linking.getInitialURL.mockResolvedValue(
    platform === 'ios' ? null : launchUrl
  );
  const incoming = watchIncoming({ errorIn: jest.fn() });
  const [startScreens] = AppRegistry.setWrapperComponentProvider.mock.lastCall;
  startScreens({ initialProps: platform === 'ios' ? { launchUrl } : {} });
  return { links: incoming.links, documents: createDocuments(incoming.files) };
}

async function heardBy(listen) {
  await new Promise(setImmediate);
  const heard = [];
  listen(item => heard.push(item))();
  return heard;
}

beforeEach(() => {
  mockDisk.set('/cache/picked', 'AQID');
  keepLocalCopy.mockResolvedValue([{ localUri: '/cache/picked' }]);
});

describe.each([
  ['android', ANDROID_FILE],
  ['ios', IOS_FILE],
])('on %s', (platform, fileUrl) => {
  test('the launching link is opened once', async () => {
    const { links } = launch(platform, LINK);
    expect(await heardBy(links.listen)).toEqual([LINK]);
    expect(await heardBy(links.listen)).toEqual([]);
  });

  test('the launching file comes with its name and bytes', async () => {
    const [received] = await heardBy(
      launch(platform, fileUrl).documents.onReceive
    );
    const file = await received.open();
    expect(file.name).toBe('Café 10:30.fit');
    expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
  });

  test('a file opened in the running app is not taken for a link', async () => {
    const { documents, links } = launch(platform);
    Linking.addEventListener.mock.lastCall[1]({ url: fileUrl });
    expect(await heardBy(documents.onReceive)).toHaveLength(1);
    expect(await heardBy(links.listen)).toEqual([]);
  });
});

test('no copy of an opened file stays on the phone', async () => {
  const [received] = await heardBy(launch('ios', IOS_FILE).documents.onReceive);
  await received.open();
  expect(mockDisk.size).toBe(0);
});

test('a huge file is neither copied nor read', async () => {
  const { documents } = launch('android', 'content://mail/8#900000000%3Aa.mp4');
  const [received] = await heardBy(documents.onReceive);
  const file = await received.open();
  expect(file.sizeBytes).toBe(900_000_000);
  await expect(file.readBytes()).rejects.toThrow('too large');
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test("on Android the app's own files cannot be named from outside", async () => {
  const { documents } = launch('android', 'file:///documents/softpedal/a.gpx');
  expect(await heardBy(documents.onReceive)).toEqual([]);
});
