// Everything the app needs from the phone. An entry point builds one Device
// and hands it in, so nothing else knows which hardware it runs on.

import type { ComponentType } from 'react';
import type { BillingGateway } from './billing';
import type { Bluetooth } from './bluetooth';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Location, RideService } from './location';
import type { Log } from './log';
import type { MapViewProps } from './map';
import type { Audio, Documents, Photos, QrScannerProps } from './media';
import type { Network } from './network';
import type { Notifications, PushTokens } from './notifications';
import type { Passkeys } from './passkeys';
import type { Sound } from './sound';
import type { Keychain, Storage } from './storage';
import type {
  DateTimeInputProps,
  Dialogs,
  Display,
  Links,
  Locale,
  Sharing,
} from './system';
import type { Waking } from './waking';

export interface Device {
  audio: Audio;
  billing: BillingGateway;
  bluetooth: Bluetooth;
  clock: Clock;
  dialogs: Dialogs;
  display: Display;
  documents: Documents;
  files: Files;
  keychain: Keychain;
  links: Links;
  locale: Locale;
  location: Location;
  log: Log;
  network: Network;
  notifications: Notifications;
  passkeys: Passkeys;
  photos: Photos;
  push: PushTokens;
  rideService: RideService;
  sharing: Sharing;
  sound: Sound;
  storage: Storage;
  waking: Waking;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
