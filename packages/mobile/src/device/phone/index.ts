// The real phone: each capability on its native library.

import type { Device } from '..';
import { createLog } from '../log';
import { createBluetooth } from './bluetooth';
import { clock } from './clock';
import DateTimeInput from './DateTimeInput';
import { createDocuments } from './files/documents';
import { files } from './files/files';
import { watchIncoming } from './links/incoming';
import { createLinks } from './links/links';
import { createLocation } from './location/location';
import GoogleMap from './map/GoogleMap';
import { createNetwork } from './network/network';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';
import { photos } from './photos';
import { createRideService } from './location/rideService';
import QrScanner from './scanner/QrScanner';
import { sharing } from './files/sharing';
import { createAnnouncements } from './sound/announcements';
import { createSpeaker } from './sound/speaker';
import { createVoiceNotes } from './sound/voiceNotes';
import { createStorage, keychain } from './storage';
import { dialogs, display, locale } from './system';
import { noPushVendor, noStore } from './vendors';
import { createWaking } from './waking';

export function createPhone(serverUrl: string): Device {
  const log = createLog(files, clock);
  const incoming = watchIncoming(log);
  const speaker = createSpeaker(log.errorIn('play a sound'));
  return {
    clock,
    dialogs,
    display,
    files,
    keychain,
    locale,
    log,
    passkeys,
    photos,
    sharing,
    audio: createVoiceNotes(speaker),
    billing: noStore,
    push: noPushVendor,
    bluetooth: createBluetooth(log),
    documents: createDocuments(incoming.files),
    links: createLinks(incoming.links),
    location: createLocation(),
    network: createNetwork(serverUrl),
    notifications: createNotifications(),
    rideService: createRideService(),
    sound: createAnnouncements(speaker),
    storage: createStorage(),
    waking: createWaking(log),
    DateTimeInput,
    MapView: GoogleMap,
    QrScanner,
  };
}
