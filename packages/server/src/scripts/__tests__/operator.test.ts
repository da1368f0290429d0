import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { ReportKind } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { newChatClub, say, type ChatClub } from '../../../dev/testing/chat';
import { newPost } from '../../../dev/testing/groups';
import { newPhoto } from '../../../dev/testing/media';
import { operatorOf } from '../../../dev/testing/servers/operator';
import { newRide } from '../../../dev/testing/rides';
import { savedRoute } from '../../../dev/testing/routes';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { removeLooseFiles } from '../../services/media/files';

const server = await startTestServer();
let club: ChatClub;

beforeEach(async () => {
  await server.context.db.deleteFrom('reports').execute();
  club = await newChatClub(server);
});

const operator = operatorOf(server);

function runInShell(settings: object, ...typed: string[]) {
  const script = path.join(import.meta.dirname, '../operator.ts');
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', script, ...typed],
    { env: { ...process.env, ...settings } }
  );
}

async function report(kind: ReportKind, targetId: string, reporter = club.cat) {
  const id = randomUUID();
  await reporter.api.post('/reports').send({ id, kind, targetId }).expect(201);
  return id;
}

test('a report still quotes a message that its sender has deleted', async () => {
  const message = await say(club.ben, club.channel, 'Buy my watches');
  await report('message', message.id);
  await club.ben.api.delete(`/messages/${message.id}`).expect(204);
  expect(await operator('reports')).toContain(
    `Author:   ${club.ben.email}\n  Text:     'Buy my watches'`
  );
});

test("a rider's text cannot command the operator's terminal", async () => {
  const post = await newPost(club.ben, club.group, { caption: 'a\x1b[2J\nb' });
  await report('post', post.id);
  expect(await operator('reports')).toContain(String.raw`'a\x1B[2J\nb'`);
});

test('a report says where its photo lies', async () => {
  const mediaIds = [(await newPhoto(club.ben)).id];
  await report('post', (await newPost(club.ben, club.group, { mediaIds })).id);
  const [, file] = /File: +(.+)/.exec(await operator('reports'))!;
  expect(existsSync(file!)).toBe(true);
});

test('dismissing closes the report and leaves the post', async () => {
  const post = await newPost(club.ben, club.group);
  await operator('dismiss', await report('post', post.id));
  const { body } = await club.cat.api.get(`/groups/${club.group.id}/posts`);
  expect(body.items).toEqual([post]);
  expect(await operator('reports')).toBe('There are no open reports.');
});

test('removing a post deletes its photo too', async () => {
  const photo = await newPhoto(club.ben);
  const post = await newPost(club.ben, club.group, {
    mediaIds: [photo.id],
    caption: 'Look',
  });
  await operator('remove', await report('post', post.id));
  const { body } = await club.cat.api.get(`/groups/${club.group.id}/posts`);
  expect(body.items).toEqual([]);
  await club.ben.api.get(`/media/${photo.id}`).expect(404);
});

test('removing closes every report of the same thing', async () => {
  const post = await newPost(club.ben, club.group);
  await report('post', post.id, club.ana);
  await operator('remove', await report('post', post.id));
  expect(await operator('reports')).toBe('There are no open reports.');
});

test('a message can be removed after its group is gone', async () => {
  const id = await report('message', (await say(club.ben, club.channel)).id);
  await club.ana.api.delete(`/groups/${club.group.id}`).expect(204);
  expect(await operator('remove', id)).toBe('Removed the message.');
});

test('removing a rider clears their name and photo', async () => {
  const photo = await newPhoto(club.ben);
  await club.ben.api.patch('/me').send({ photoId: photo.id }).expect(200);
  await operator('remove', await report('rider', club.ben.id));
  const { body } = await club.ben.api.get('/me');
  expect(body).toMatchObject({ displayName: '', photoUrl: null });
});

test.each([
  ['ride', () => newRide(club.ben)],
  ['group', () => club.group],
  ['route', () => savedRoute(club.ben, { visibility: 'public' })],
] as const)('a removed %s is gone', async (kind, make) => {
  const { id } = await make();
  await operator('remove', await report(kind, id));
  await club.cat.api.get(`/${kind}s/${id}`).expect(404);
});

test('removing a weekly ride removes its coming dates', async () => {
  const ride = await newRide(club.ben, { repeat: { everyWeeks: 1 } });
  await operator('remove', await report('ride', ride.id));
  const { body } = await club.ben.api.get('/rides?scope=mine&when=upcoming');
  expect(body.items).toEqual([]);
});

test('Plus is granted by address, whatever its case', async () => {
  await operator('grant-plus', club.ben.email.toUpperCase(), '365');
  expect((await club.ben.api.get('/me')).body.tier).toBe('plus');
});

test('Plus can be withdrawn', async () => {
  await operator('grant-plus', club.ben.email, '365');
  await operator('withdraw-plus', club.ben.email);
  expect((await club.ben.api.get('/me')).body.tier).toBe('free');
});

test.each([
  [[], 'Usage:'],
  [['remove'], 'Usage:'],
  [['remove', '7'], `"7" is not a report's id.`],
  [['dismiss', '00000000-0000-4000-8000-000000000000'], 'no open report'],
  [['grant-plus', 'nobody@example.org', '30'], 'There is no account'],
  [['grant-plus', 'nobody@example.org', 'ever'], 'not a number of days'],
])('%j is refused in words', async (typed, words) => {
  await expect(operator(...typed)).rejects.toThrow(words);
});

test('a message removed from the command line leaves open apps', async () => {
  const message = await say(club.ben, club.channel, 'Buy my watches');
  const id = await report('message', message.id);
  const phone = await connect(server, club.ana);
  const { DATABASE_URL, DATA_DIR } = server.context.settings;

  await runInShell({ DATABASE_URL, DATA_DIR }, 'remove', id);
  const frame = await phone.waitFor('message');
  expect(frame.message).toMatchObject({ id: message.id, body: '' });
});

test('an account deleted from the command line is signed out at once', async () => {
  const phone = await connect(server, club.ben);
  const { settings } = server.context;
  await runInShell(settings, 'delete', club.ben.email);
  expect(await phone.closed).toBe(1008);
  await club.ana.api.get(`/riders/${club.ben.id}`).expect(404);
});

describe('status', () => {
  const status = () => operator('status').catch(error => error.message);

  test('says what is well', async () => {
    expect(await status()).toMatch(/^database +ok .*\nmail +ok .*\ndisk +ok /);
  });

  test('fails, and names what is not', async () => {
    await expect(operator('status')).rejects.toThrow(
      /^map +PROBLEM .*map:import/m
    );
  });

  test('names a job that keeps failing', async () => {
    await server.context.db
      .insertInto('jobs')
      .values({ name: 'sweeping', dueAt: new Date(), failures: 3 })
      .execute();
    expect(await status()).toMatch(/^jobs +PROBLEM .*sweeping/m);
  });

  test('notices files that the disk has lost', async () => {
    await removeLooseFiles(server.context, [await newPhoto(club.ben)]);
    expect(await status()).toMatch(/^disk +PROBLEM +Missing/m);
  });
});
