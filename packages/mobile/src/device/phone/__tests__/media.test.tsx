import { grant, PLATFORMS, runOn } from './nativeMocks';
import { render, waitFor } from '@testing-library/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from '../photos';
import QrScanner from '../scanner/QrScanner';

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => runOn(platform));

  test('a refused camera takes no photo', async () => {
    expect(await photos.take()).toBe('refused');
  });

  test('an allowed camera gives its file', async () => {
    grant('CAMERA');
    launchCamera.mockResolvedValue({
      assets: [{ uri: 'file:///a.jpg', type: 'image/jpeg' }],
    });
    expect(await photos.take()).toEqual({
      uri: 'file:///a.jpg',
      mimeType: 'image/jpeg',
    });
  });

  test('the scanner says when there is no camera', async () => {
    grant('CAMERA');
    const onUnavailable = jest.fn();
    render(<QrScanner onScan={jest.fn()} onUnavailable={onUnavailable} />);
    await waitFor(() => expect(onUnavailable).toHaveBeenCalledWith('noCamera'));
  });
});

test('closing the photo library is no error', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photos.pick()).toBe('cancelled');
});

test('several photos are picked at once, up to the limit', async () => {
  const uris = ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg'];
  launchImageLibrary.mockResolvedValue({ assets: uris.map(uri => ({ uri })) });
  const picked = await photos.pickSeveral(2);
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(2);
  expect(picked.map(({ uri }) => uri)).toEqual(uris.slice(0, 2));
});
