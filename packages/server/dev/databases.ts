// Creates and drops databases on the server that DATABASE_URL names.

import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readStorageSettings } from '../src/config/settings';
import { describeUnreachable } from '../src/db/database';

function withName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = name;
  return address.href;
}

async function asAdministrator(
  url: string,
  work: (client: pg.Client, name: string) => Promise<unknown>
): Promise<void> {
  const client = new pg.Client(withName(url, 'postgres'));
  try {
    await client.connect();
    await work(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } catch (error) {
    // The advice must name the setting's database, and not a scratch one.
    const { DATABASE_URL } = readStorageSettings();
    throw describeUnreachable(DATABASE_URL, error as Error);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return asAdministrator(url, async (client, name) => {
    const found = await client.query(
      'select from pg_database where datname = $1',
      [name]
    );
    if (found.rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
    );
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = withName(
    readStorageSettings().DATABASE_URL,
    `softpedal_scratch_${randomBytes(6).toString('hex')}`
  );
  await createDatabaseIfMissing(url);
  const drop = (): Promise<void> =>
    asAdministrator(url, async (client, name) => {
      // Not `with (force)`, which an ordinary role may not use on autovacuum.
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name]
      );
      await client.query(`drop database ${pg.escapeIdentifier(name)}`);
    });
  return { url, drop };
}
