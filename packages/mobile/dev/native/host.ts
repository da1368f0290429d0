// What the fake native modules share: the phone around the app, and the ways
// to call into its JavaScript.

import type { Clock } from '../../src/device/clock';
import type { Network } from '../../src/device/network';
import type { World } from '../standIns/world';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** What outlives the app's process. */
export interface Kept {
  mmkv: Map<string, string | boolean>;
  /** Passwords by service. */
  keychain: Map<string, string>;
  files: Map<string, Buffer>;
  /** When each scheduled notification is due, by its id. */
  alarms: Map<string, number>;
}

/** What the app has handed to the system, oldest first. */
export interface Outputs {
  errors: string[];
  spoken: string[];
  playedFiles: string[];
  notificationTitles: string[];
  openedUrls: string[];
  shared: { message?: string; url?: string; urls?: string[] }[];
}

export interface Host {
  platform: Platform;
  world: World;
  clock: Clock;
  network: Network;
  kept: Kept;
  outputs: Outputs;
  emit(event: string, body: unknown): void;
  /** Android's way to run JavaScript with no screen. */
  startHeadlessTask(name: string, data: object): void;
}

/** By the names that the libraries ask for. */
export type NativeModules = Record<string, object>;

/** Fills a module out, so that each method it leaves out does nothing. */
export function withIdleMethods(
  module: object = {},
  idle: () => unknown = () => undefined
): object {
  return new Proxy(
    // With a `then` it would be taken for a promise.
    { getConstants: () => module, then: undefined, ...module },
    { get: (own, name) => (name in own ? Reflect.get(own, name) : idle) }
  );
}
