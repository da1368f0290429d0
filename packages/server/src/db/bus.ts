// Carries events of any size between server instances, in order, over LISTEN
// and NOTIFY.

import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import type { Log } from '../helpers/log';
import type { BusEvent } from './busEvents';
import { openBusListener } from './busListener';
import { createBusSender } from './busSender';

export interface Bus {
  /** This instance has heard the event by the time this returns. */
  publish(event: BusEvent): Promise<void>;
  /** For an event that this instance has acted on already. */
  tellOthers(event: BusEvent): Promise<void>;
  subscribe(subscriber: (event: BusEvent) => void): void;
  /** False from a `busLost` event until the connection is back. */
  isListening(): boolean;
  close(): Promise<void>;
}

export async function openBus(
  url: string,
  pool: pg.Pool,
  log: Log
): Promise<Bus> {
  const instanceId = randomUUID();
  const subscribers: ((event: BusEvent) => void)[] = [];
  const hear = (event: BusEvent): void =>
    subscribers.forEach(subscriber => subscriber(event));

  const listener = await openBusListener(url, instanceId, hear, log);
  // It sends through the pool, so an instance that is deaf can still be heard.
  const sender = createBusSender(pool, instanceId, log);

  return {
    publish(event) {
      const sent = sender.send(event);
      hear(event);
      return sent;
    },
    tellOthers: sender.send,
    subscribe: subscriber => void subscribers.push(subscriber),
    isListening: listener.isListening,
    async close() {
      await sender.close();
      await listener.close();
    },
  };
}
