import { screen } from '@testing-library/react-native';
import {
  LIVE_LINK,
  phoneOnRide,
} from '../../../../dev/testing/records/liveRide';
import { press, showApp } from '../../../../dev/testing/showApp';

async function showBrokenScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await phoneOnRide();
  phone.runtime.device.MapView = () => {
    throw new Error('Broken');
  };
  await showApp(phone, LIVE_LINK);
  return phone;
}

test('after a screen has thrown, Retry brings the app back', async () => {
  await showBrokenScreen();
  await press('Retry');
  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});

test("a screen's error is logged", async () => {
  const { runtime } = await showBrokenScreen();
  expect(await runtime.device.log.read()).toContain('draw a screen: Error at');
});
