// Holds the LISTEN connection, notices when it is gone, and gets it back.

import { SECOND_MS } from '@softpedal/shared';
import pg from 'pg';
import type { Log } from '../helpers/log';
import type { BusEvent } from './busEvents';
import { BUS_CHANNEL, createPacketReader } from './busPackets';

const CHECK_EVERY_MS = SECOND_MS;
const TIMEOUT_MS = 5 * SECOND_MS;

export interface BusListener {
  isListening(): boolean;
  close(): Promise<void>;
}

export async function openBusListener(
  url: string,
  instanceId: string,
  hear: (event: BusEvent) => void,
  log: Log
): Promise<BusListener> {
  let current: pg.Client | null = null;
  let checking: Promise<void> | null = null;

  function lose(client: pg.Client, err: unknown): void {
    void client.end();
    if (client !== current) return;
    current = null;
    log.warn({ err }, 'The bus lost its connection');
    hear({ kind: 'busLost' });
  }

  async function listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: url,
      application_name: 'softpedal-bus',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const read = createPacketReader(instanceId);
    client.on('error', error => lose(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        read(payload).forEach(hear);
      } catch (error) {
        lose(client, error);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${BUS_CHANNEL}`);
      current = client;
    } catch (error) {
      lose(client, error);
      throw error;
    }
  }

  // A connection can die without a word, so it is asked to listen again.
  async function check(): Promise<void> {
    const client = current;
    try {
      await (client ? client.query(`listen ${BUS_CHANNEL}`) : listen());
    } catch (error) {
      if (client) lose(client, error);
    }
    checking = null;
  }

  await listen();
  const checks = setInterval(() => (checking ??= check()), CHECK_EVERY_MS);

  return {
    isListening: () => current !== null,
    async close() {
      clearInterval(checks);
      await checking;
      await current?.end();
    },
  };
}
