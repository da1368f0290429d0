import '../src/device/phone/__tests__/nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// A phone has this, and Jest does not.
globalThis.XMLHttpRequest = jest.fn();

test('the release entry opens on the sign-in screen', async () => {
  jest.useFakeTimers();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const Root = register.mock.calls.find(([name]) => name === 'Softpedal')[1]();
  render(<Root />);
  expect(
    await screen.findByRole('button', { name: 'Send code' })
  ).toBeOnTheScreen();
});
