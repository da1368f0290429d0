// The made-up world around a stand-in phone: what the stand-ins read, and what
// they have done. Tests and the preview's panel change it and look at it.

import type { Language, LatLng, Unsubscribe } from '@softpedal/shared';
import type { BluetoothState } from '../../src/device/bluetooth';
import type { LocationPermission } from '../../src/device/location';
import type {
  Documents,
  PickedDocument,
  ReceivedDocument,
} from '../../src/device/media';
import type { LocalNotification } from '../../src/device/notifications';
import { createMailbox } from '../../src/device/phone/mailbox';
import type { Tone } from '../../src/device/sound';
import type { StoreMood } from './billing';

export interface Journey {
  polyline: string;
  alongM: number;
  speedKmh: number;
}

/** Something that the app handed to another app. */
export interface Handover {
  to: 'web' | 'settings' | 'maps' | 'call' | 'text' | 'clipboard' | 'share';
  text: string;
}

export interface WorldState {
  airplaneMode: boolean;
  screenOn: boolean;
  skippedMs: number;
  position: LatLng | null;
  /** While there is one, the position moves along it. */
  journey: Journey | null;
  locationPermission: LocationPermission;
  /** The most that the rider grants when asked. */
  locationAnswer: Exclude<LocationPermission, 'undecided'>;
  /** Covers the camera, the microphone and notifications. */
  grantsPermissions: boolean;
  bluetooth: BluetoothState;
  radar: 'clear' | 'vehicle' | 'silent' | 'outOfRange';
  powerMeter: 'pedalling' | 'silent' | 'outOfRange';
  store: StoreMood;
  /** The address of the picture that the QR scanner is pointed at. */
  cameraSees: string | null;
  hasVoice: boolean;
  rideServiceRuns: boolean;
  gpsRests: boolean;
  keptAwake: boolean;
  vibrations: number;
  spoken: { atMs: number; text: string; language: Language }[];
  tones: { atMs: number; tone: Tone }[];
  shown: LocalNotification[];
  scheduled: (LocalNotification & { atMs: number })[];
  handovers: Handover[];
}

export interface World {
  get(): WorldState;
  set(changes: Partial<WorldState>): void;
  subscribe(onChange: () => void): Unsubscribe;
  /** Reports one value at once, and then each change of it. */
  watch<Key extends keyof WorldState>(
    key: Key,
    onValue: (value: WorldState[Key]) => void
  ): Unsubscribe;
  /** As if the rider had tapped this link in another app. */
  openLink(link: string): void;
  onLink(open: (link: string) => void): Unsubscribe;
  /** As if the rider had chosen "Open with" on this file in another app. */
  openFile(file: PickedDocument): void;
  onFile: Documents['onReceive'];
  /** As if the system woke the app. Resolves when the app's work is done. */
  wake(): Promise<void>;
  onWake(work: () => Promise<void>): void;
}

const ORDINARY_DAY: WorldState = {
  airplaneMode: false,
  screenOn: true,
  skippedMs: 0,
  position: null,
  journey: null,
  locationPermission: 'undecided',
  locationAnswer: 'always',
  grantsPermissions: true,
  bluetooth: 'ready',
  radar: 'clear',
  powerMeter: 'pedalling',
  store: 'active',
  cameraSees: null,
  hasVoice: true,
  rideServiceRuns: false,
  gpsRests: false,
  keptAwake: false,
  vibrations: 0,
  spoken: [],
  tones: [],
  shown: [],
  scheduled: [],
  handovers: [],
};

export function join<Listener>(
  listeners: Set<Listener>,
  listener: Listener
): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function createWorld(start: Partial<WorldState> = {}): World {
  let state = { ...ORDINARY_DAY, ...start };
  const subscribers = new Set<() => void>();
  const linkListeners = new Set<(link: string) => void>();
  const files = createMailbox<ReceivedDocument>();
  let wakeWork: (() => Promise<void>) | undefined;

  return {
    get: () => state,
    set(changes) {
      state = { ...state, ...changes };
      subscribers.forEach(onChange => onChange());
    },
    subscribe: onChange => join(subscribers, onChange),
    watch(key, onValue) {
      let last = state[key];
      onValue(last);
      return join(subscribers, () => {
        if (state[key] === last) return;
        last = state[key];
        onValue(last);
      });
    },
    openLink: link => linkListeners.forEach(open => open(link)),
    onLink: open => join(linkListeners, open),
    openFile: file => files.post({ open: async () => file }),
    onFile: files.listen,
    wake: async () => wakeWork?.(),
    onWake(work) {
      wakeWork = work;
    },
  };
}
