// In the stored database Ana owns a group with Ben, and is in SOS on a ride with
// him. Cat has left the group, and was removed from that ride.

import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/databases';
import { startStandInServer } from '../../../dev/standInServer';
import { messagesIn, say, threadsOf } from '../../../dev/testing/chat';
import { joinGroup } from '../../../dev/testing/groups';
import { waitingFor } from '../../../dev/testing/notices';
import { signIn, visitor } from '../../../dev/testing/riders';
import {
  joinRide,
  press,
  rideSeenBy,
  ridesListedFor,
} from '../../../dev/testing/rides';
import { pathOf } from '../../../dev/testing/safety';
import { openDatabase } from '../../db/database';
import { createLog } from '../../helpers/log';

const WRITTEN_AT = new Date('2027-01-08T07:27:00Z');

/** What migrations change on purpose. The tests below follow it to its new form. */
const CHANGED_COLUMNS = {
  attendees: ['rsvp'],
  departures: ['ride_ids'],
  rides: ['organizer_id'],
  routes: ['gain_m'],
  sos_alerts: ['announced', 'alerted_ids'],
};
const DROPPED_TABLES = ['job_turns'];

const database = await createScratchDatabase();
const client = new pg.Client(database.url);
await client.connect();

async function readTables() {
  const tables = {};
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public'"
  );
  for (const { tablename } of rows) {
    tables[tablename] = (await client.query(`table public.${tablename}`)).rows;
  }
  return tables;
}

await client.query(
  await readFile(path.join(import.meta.dirname, 'version1.sql'), 'utf8')
);
const before = await readTables();
const { db } = await openDatabase(database.url, createLog('error'));
const after = await readTables();
await Promise.all([db.destroy(), client.end()]);

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'softpedal-'));
const server = await startStandInServer(
  { DATABASE_URL: database.url, DATA_DIR, PORT: '0' },
  { clock: { now: () => WRITTEN_AT } }
);
afterAll(async () => {
  await server.stop();
  await database.drop();
  await rm(DATA_DIR, { recursive: true });
});

const [ana, ben, cat] = await Promise.all(
  ['ana', 'ben', 'cat'].map(name => signIn(server, `${name}@example.org`))
);
const rideTitled = title => before.rides.find(ride => ride.title === title);
const underWay = rideTitled('Under way');

test.each(Object.keys(before).filter(name => !DROPPED_TABLES.includes(name)))(
  '%s keeps its rows',
  name => {
    expect(before[name]).not.toEqual([]);
    for (const row of before[name]) {
      const kept = Object.entries(row).filter(
        ([column]) => !CHANGED_COLUMNS[name]?.includes(column)
      );
      expect(after[name]).toContainEqual(
        expect.objectContaining(Object.fromEntries(kept))
      );
    }
  }
);

test('a ride keeps its riders, and its organizer leads it', async () => {
  expect(await rideSeenBy(ben, underWay)).toMatchObject({
    state: 'active',
    organizerId: ana.id,
    attendees: [
      { userId: ana.id, rsvp: 'going', role: 'leader', liveState: 'sos' },
      { userId: ben.id, rsvp: 'going', role: null, phase: 'out' },
    ],
    regroupPoints: [{ note: 'Top of the hill' }],
  });
});

test('a recording in progress can be finished', async () => {
  expect((await press(ben, underWay, 'finish')).myDistanceM).toBe(400);
});

test("a contact's link to an open SOS still opens", async () => {
  const { body } = await ana.api.get(`/rides/${underWay.id}/sos`).expect(200);
  expect(body.links[0].url).toContain(before.sos_links[0].token);
  await visitor(server).get(pathOf(body.links[0])).expect(200);
});

test('a rider who was alerted still has the SOS waiting', async () => {
  const kinds = (await waitingFor(server, ben)).map(({ kind }) => kind);
  expect(kinds).toContain('sos');
});

test('a rider who was removed from a ride stays removed', async () => {
  await cat.api.get(`/rides/${underWay.id}`).expect(404);
});

test('a leaver finds their recording under Past', async () => {
  expect(await ridesListedFor(cat, { when: 'past' })).toMatchObject([
    { title: 'Ridden by a leaver', myDistanceM: 400, trackOnly: true },
  ]);
});

test('a stored track opens whole, with nothing left out of its distance', async () => {
  const path = `/rides/${rideTitled('Ridden by a leaver').id}/tracks/${cat.id}`;
  expect((await cat.api.get(path).expect(200)).body).toMatchObject({
    distanceM: 400,
    fromT: null,
    toT: null,
    countsCarried: true,
  });
});

test("a leaver who comes back can answer the group's rides", async () => {
  await joinGroup(cat, { inviteCode: before.group_invites[0].code });
  expect((await joinRide(cat, rideTitled('Coming'))).myRsvp).toBe('going');
});

test('a conversation goes on after its old messages', async () => {
  const [channel] = await threadsOf(ben);
  await say(ben, channel, 'Still here');
  const bodies = (await messagesIn(ana, channel)).map(({ body }) => body);
  expect(bodies).toEqual(['Still here', 'See you at the mill', 'Quokka']);
});
