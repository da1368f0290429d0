// A Device made of what a browser has.

import axios from 'axios';
import { KEY_PREFIX } from 'redux-persist';
import type { Device } from '../../../src/device';
import type { Clock } from '../../../src/device/clock';
import { createLog } from '../../../src/device/log';
import { openWebSocket } from '../../../src/device/phone/network/webSocket';
import { createStandIns } from '../../standIns';
import { withAirplaneMode } from '../../standIns/network';
import type { World } from '../../standIns/world';
import { createAudio } from './audio';
import DateTimeInput from './DateTimeInput';
import { dialogs } from './dialogs';
import { files, saveToDownloads } from './files';
import LeafletMap from './LeafletMap';
import { passkeys } from './passkeys';
import { createPhotos, pickDocument } from './pickers';
import { createQrScanner } from './QrScanner';
import { aloud } from './sound';

export function createBrowserDevice(world: World, clock: Clock): Device {
  const standIns = createStandIns(world, clock);
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    ...standIns,
    dialogs,
    files,
    passkeys,
    DateTimeInput,
    MapView: LeafletMap,
    QrScanner: createQrScanner(world),
    audio: createAudio(world, clock),
    log: createLog(files, clock, console.warn),
    documents: { pick: pickDocument, onReceive: world.onFile },
    photos: createPhotos(world),
    sound: aloud(standIns.sound),
    network: withAirplaneMode(world, {
      serverUrl: window.location.origin,
      httpAdapter: axios.getAdapter('xhr'),
      openSocket: openWebSocket,
    }),
    sharing: {
      ...standIns.sharing,
      async shareFile(name, mimeType) {
        await standIns.sharing.shareFile(name, mimeType);
        await saveToDownloads(name);
      },
    },
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
      eraseAll: async () =>
        Object.keys(localStorage)
          .filter(key => key.startsWith(KEY_PREFIX))
          .forEach(key => localStorage.removeItem(key)),
    },
    keychain: {
      read: async () => JSON.parse(localStorage.getItem('keychain') ?? 'null'),
      write: async tokens =>
        localStorage.setItem('keychain', JSON.stringify(tokens)),
      clear: async () => localStorage.removeItem('keychain'),
    },
    locale: {
      languageTags: () => [...navigator.languages],
      timeZone: () => timeZone,
      usesMetric: () => true,
      uses24HourClock: () => !hour12,
    },
  };
}
