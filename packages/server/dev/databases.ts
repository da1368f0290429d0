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

export function createDatabaseIfMissing(
  url: string,
  template = 'template0'
): Promise<void> {
  return asAdministrator(url, async (client, name) => {
    const found = await client.query(
      'select from pg_database where datname = $1',
      [name]
    );
    if (found.rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`
    );
  });
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** It is empty, or a copy of the database that `template` names. */
export async function createScratchDatabase(
  template?: string
): Promise<ScratchDatabase> {
  const name = `softpedal_scratch_${randomBytes(6).toString('hex')}`;
  const url = withName(readStorageSettings().DATABASE_URL, name);
  await createDatabaseIfMissing(url, template);
  const drop = (): Promise<void> =>
    asAdministrator(url, async client => {
      // Not `with (force)`, which an ordinary role may not use on autovacuum.
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name]
      );
      await client.query(`drop database ${pg.escapeIdentifier(name)}`);
    });
  return { name, url, drop };
}
