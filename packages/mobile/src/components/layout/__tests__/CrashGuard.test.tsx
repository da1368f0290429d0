import { screen } from '@testing-library/react-native';
import {
  LIVE_LINK,
  phoneOnRide,
} from '../../../../dev/testing/records/liveRide';
import { press, showApp } from '../../../../dev/testing/showApp';

test('after a screen has thrown, Retry brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await phoneOnRide();
  phone.runtime.device.MapView = () => {
    throw new Error('Broken');
  };
  await showApp(phone, LIVE_LINK);
  await press('Retry');
  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});
