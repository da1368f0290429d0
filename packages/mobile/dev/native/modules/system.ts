// React Native's own small modules, and the libraries that hand something to
// another app.

import { randomBytes } from 'node:crypto';
import type { Host, NativeModules } from '../host';
import { SCREEN } from '../views';

/** The app needs these to be there, and nothing that they do. */
const IDLE_MODULES = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'DeviceEventManager',
  'ImageLoader',
  'KeyboardObserver',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeIdleCallbacksCxx',
  'NativeReactNativeFeatureFlagsCxx',
  'RNCClipboard',
  'RNCSafeAreaContext',
  'RNGestureHandlerModule',
  'RNMapsAirModule',
  'StatusBarManager',
  'Vibration',
];

export function systemModules(host: Host, launchUrl?: string): NativeModules {
  const { emit, outputs, world } = host;
  const window = { ...SCREEN, scale: 1, fontScale: 1 };
  const appState = (): { app_state: string } => ({
    app_state: world.get().screenOn ? 'active' : 'background',
  });
  const openURL = async (url: string): Promise<void> => {
    outputs.openedUrls.push(url);
  };

  world.watch('screenOn', () => emit('appStateDidChange', appState()));
  world.onLink(url => emit('url', { url }));

  return {
    ...Object.fromEntries(IDLE_MODULES.map(name => [name, {}])),
    Appearance: { getColorScheme: () => 'light' },
    AppState: {
      getConstants: () => ({ initialAppState: appState().app_state }),
    },
    DeviceInfo: { Dimensions: { window, screen: window } },
    IntentAndroid: { openURL, getInitialURL: async () => launchUrl },
    // On iOS, JavaScript starts before there is a launching address.
    LinkingManager: { openURL, getInitialURL: async () => null },
    NativeDOMCxx: { getBoundingClientRect: () => Object.values(SCREEN) },
    PlatformConstants: {
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 35,
      osVersion: '18.0',
    },
    SourceCode: { scriptURL: 'assets://index.bundle' },

    ReactNativeKCKeepAwake: {
      activate: () => world.set({ keptAwake: true }),
      deactivate: () => world.set({ keptAwake: false }),
    },
    RNGetRandomValues: {
      getRandomBase64: (length: number) =>
        randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [{ languageTag: 'en-GB' }],
      getTimeZone: () => 'UTC',
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
    },
    RNShare: {
      async open(options: object) {
        outputs.shared.push(options);
        // As when the rider closes the sheet, which the library can call an error.
        return { success: false, message: 'CANCELED' };
      },
    },
  };
}
