// Keeps one socket open while the rider is signed in, and hands its frames to
// the store.

import {
  SECOND_MS,
  type LocationUpdate,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Socket } from '../../device/network';
import { backoffMs } from '../../helpers/async/backoff';
import { selectIsSignedIn } from '../../store/account';
import { connected, disconnected } from '../../store/connection';
import { actionOf } from '../../store/frames';
import type { Core } from '../core';

// A phone's dead socket can look open for hours, so silence is tested.
const PING_AFTER_MS = 10 * SECOND_MS;
const DEAD_AFTER_MS = 25 * SECOND_MS;
const CHECK_EVERY_MS = 5 * SECOND_MS;

export interface LiveSocket {
  /** Fire and forget: with no connection the frame is dropped. */
  send(frame: LocationUpdate | { type: 'ping' }): void;
}

export function startSocket({ device, http, store, watch }: Core): LiveSocket {
  const { clock, network } = device;
  let socket: Socket | null = null;
  let isOpen = false;
  let heardAt = 0;
  let failures = 0;
  let attempts = 0;
  let cancelRetry: Unsubscribe | undefined;

  const send: LiveSocket['send'] = frame => {
    if (isOpen) socket?.send(JSON.stringify(frame));
  };
  const isWanted = (): boolean => !socket && selectIsSignedIn(store.getState());

  function close(): void {
    cancelRetry?.();
    socket?.close();
    socket = null;
    isOpen = false;
  }

  function retryLater(): void {
    close();
    if (!isWanted()) return;
    store.dispatch(disconnected());
    cancelRetry = clock.after(backoffMs(failures++), connect);
  }

  /** A refused handshake looks like an outage, so HTTP checks the token first. */
  async function checkedToken(): Promise<string | undefined> {
    await http.request({ url: '/me/settings' });
    return (await http.tokens())?.accessToken;
  }

  async function connect(): Promise<void> {
    if (!isWanted()) return;
    const attempt = ++attempts;
    const token = await checkedToken().catch(device.log.errorIn('connect'));
    // A returning signal starts a new attempt while an older one still hangs.
    if (!isWanted() || attempt !== attempts) return;
    if (!token) return retryLater();

    heardAt = clock.now();
    const url = `${network.serverUrl.replace(/^http/, 'ws')}/ws`;
    socket = network.openSocket(url, ['bearer', token], {
      onOpen() {
        isOpen = true;
        store.dispatch(connected());
      },
      onMessage(text) {
        failures = 0;
        heardAt = clock.now();
        const action = actionOf(JSON.parse(text));
        if (action) store.dispatch(action);
      },
      onClose: retryLater,
    });
  }

  clock.every(CHECK_EVERY_MS, () => {
    const silentMs = clock.now() - heardAt;
    if (socket && silentMs >= DEAD_AFTER_MS) retryLater();
    else if (silentMs >= PING_AFTER_MS) send({ type: 'ping' });
  });
  watch(selectIsSignedIn, isSignedIn => (isSignedIn ? connect() : close()));
  network.watch(isConnected => (isConnected ? connect() : retryLater()));
  device.display.watchVisible(isVisible => isVisible && connect());

  return { send };
}
