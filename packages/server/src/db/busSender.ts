// Sends events to the other instances, one batch at a time to keep their order.

import { SECOND_MS } from '@softpedal/shared';
import type pg from 'pg';
import { coalesceRuns } from '../helpers/coalesceRuns';
import type { Log } from '../helpers/log';
import type { BusEvent } from './busEvents';
import { BUS_CHANNEL, toPackets } from './busPackets';

const RETRY_MS = SECOND_MS / 4;

export interface BusSender {
  /** If it fails the caller is told, and the event is still tried again. */
  send(event: BusEvent): Promise<void>;
  close(): Promise<void>;
}

export function createBusSender(
  pool: pg.Pool,
  instanceId: string,
  log: Log
): BusSender {
  let waiting: BusEvent[] = [];

  const flush = coalesceRuns(async () => {
    const events = waiting.splice(0);
    if (events.length === 0) return;
    try {
      await pool.query('select pg_notify($1, unnest($2::text[]))', [
        BUS_CHANNEL,
        toPackets(instanceId, events),
      ]);
    } catch (error) {
      // Newer positions are on their way. Everything else must arrive.
      waiting = events.filter(({ kind }) => kind !== 'updates').concat(waiting);
      throw error;
    }
  });

  const retry = (): Promise<void> =>
    flush().catch(err => log.warn({ err }, 'The bus could not publish'));
  const retries = setInterval(retry, RETRY_MS);

  return {
    send(event) {
      waiting.push(event);
      return flush();
    },
    close() {
      clearInterval(retries);
      return retry();
    },
  };
}
