import { grant, PLATFORMS, runOn } from './nativeMocks';
import { render, waitFor } from '@testing-library/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createSound } from 'react-native-nitro-sound';
import { audio } from '../audio';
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

  test('a refused microphone records nothing', async () => {
    expect(await audio.record()).toBe('refused');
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

test('playing a second voice note ends the first', async () => {
  const methods = [
    'setSubscriptionDuration',
    'addPlayBackListener',
    'addPlaybackEndListener',
    'removePlayBackListener',
    'removePlaybackEndListener',
    'startPlayer',
    'stopPlayer',
  ];
  createSound.mockReturnValue(
    Object.fromEntries(methods.map(name => [name, jest.fn()]))
  );
  const first = { onProgress: jest.fn(), onEnd: jest.fn() };
  await audio.play('file:///one.m4a', first);
  await audio.play('file:///two.m4a', {
    onProgress: jest.fn(),
    onEnd: jest.fn(),
  });
  expect(first.onEnd).toHaveBeenCalledTimes(1);
});
