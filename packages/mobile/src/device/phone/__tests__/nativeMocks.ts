// Mocks of every native library. Import this before anything from the phone.

import { Platform } from 'react-native';

export const mockPermissions = new Map();
export const mockDisk = new Map();
export const mockValues = new Map();

const mockFilesIn = folder =>
  [...mockDisk.keys()]
    .filter(path => path.startsWith(`${folder}/`))
    .map(path => ({
      path,
      name: path.slice(folder.length + 1),
      mtime: new Date(1000),
    }));
const mockStatus = async name => mockPermissions.get(name) ?? 'denied';
const mockStatuses = async names =>
  Object.fromEntries(
    names.map(name => [name, mockPermissions.get(name) ?? 'denied'])
  );

jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  check: mockStatus,
  request: mockStatus,
  checkMultiple: mockStatuses,
  requestMultiple: jest.fn(mockStatuses),
  checkLocationAccuracy: jest.fn(async () => 'full'),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    getString: key => mockValues.get(key),
    getBoolean: key => mockValues.get(key),
    set: (key, value) => mockValues.set(key, value),
    remove: key => mockValues.delete(key),
    clearAll: () => mockValues.clear(),
  }),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/app',
  TemporaryDirectoryPath: '/temporary',
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
  exists: async path => mockDisk.has(path) || mockFilesIn(path).length > 0,
  readDir: async path => mockFilesIn(path),
  stat: async path => ({ size: mockDisk.get(path).length }),
  readFile: async path => mockDisk.get(path),
  unlink: async path => mockDisk.delete(path),
  writeFile: async (path, text) => mockDisk.set(path, text),
  copyFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)),
  moveFile: async (from, to) =>
    mockDisk.set(to, mockDisk.get(from)).delete(from),
  // As slow and as little atomic as the real one.
  async appendFile(path, text) {
    const before = mockDisk.get(path) ?? '';
    await new Promise(setImmediate);
    mockDisk.set(path, before + text);
  },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest')
);
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('@mhpdev/react-native-speech', () => ({
  getAvailableVoices: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  onFinish: jest.fn(),
  onStopped: jest.fn(),
  onError: jest.fn(),
}));
jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => true, get: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  Circle: 'Circle',
}));
jest.mock('react-native-background-fetch', () => ({
  configure: async () => undefined,
  registerHeadlessTask: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

export const PLATFORMS = ['ios', 'android'];

export function runOn(platform) {
  Platform.OS = platform;
}

export function grant(...names) {
  for (const name of names)
    mockPermissions.set(`${Platform.OS}.permission.${name}`, 'granted');
}

export const grantLocation = () =>
  grant('LOCATION_WHEN_IN_USE', 'ACCESS_FINE_LOCATION');

beforeEach(() => {
  runOn('ios');
  jest.clearAllMocks();
  [mockPermissions, mockDisk, mockValues].forEach(store => store.clear());
});
