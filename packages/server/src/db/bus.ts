// Carries events between server instances over LISTEN and NOTIFY.

import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Log } from '../helpers/log';
import type { BusEvent } from './busEvents';

const CHANNEL = 'softpedal';

export interface Bus {
  /** This instance has heard the event by the time this returns. */
  publish(event: BusEvent): Promise<void>;
  subscribe(listener: (event: BusEvent) => void): void;
  close(): Promise<void>;
}

export async function openBus(url: string, log: Log): Promise<Bus> {
  const instanceId = randomUUID();
  const listeners: ((event: BusEvent) => void)[] = [];
  const hear = (event: BusEvent): void =>
    listeners.forEach(listener => listener(event));

  const client = new pg.Client(url);
  client.on('error', err => log.warn({ err }, 'The bus lost its connection'));
  client.on('notification', ({ payload = '' }) => {
    const [sender, event]: [string, BusEvent] = JSON.parse(payload);
    if (sender !== instanceId) hear(event);
  });
  await client.connect();
  await client.query(`listen ${CHANNEL}`);

  return {
    async publish(event) {
      hear(event);
      await client.query('select pg_notify($1, $2)', [
        CHANNEL,
        JSON.stringify([instanceId, event]),
      ]);
    },
    subscribe: listener => void listeners.push(listener),
    close: () => client.end(),
  };
}
