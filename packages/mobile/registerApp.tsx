// Starts the app on a device. Every entry point ends here.

import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import type { Device } from './src/device';
import { startRuntime, type Runtime } from './src/runtime/startRuntime';

export function registerApp(device: Device): Runtime {
  const runtime = startRuntime(device);
  AppRegistry.registerComponent(name, () => () => <App runtime={runtime} />);
  return runtime;
}
