import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newChatClub } from '../../../../dev/testing/chat';
import { newGroup } from '../../../../dev/testing/groups';
import { newRider, visitor } from '../../../../dev/testing/riders';
import { askToFollow, block, follow } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const seeker = await newRider(server, 'Seeker');
const zoe = await newRider(server, 'Zoë O’Brien-Straße');

async function search(q, cursor?) {
  const request = seeker.api.get('/riders').query({ q, cursor });
  return (await request.expect(200)).body;
}
const namesFound = async q =>
  (await search(q)).items.map(rider => rider.displayName);

test.each(['zoe', ' ZOË ', 'zoe\u0308', "o'brien", 'strasse zoe'])(
  '"%s" finds Zoë O’Brien-Straße',
  async q => {
    expect((await search(q)).items).toMatchObject([{ id: zoe.id }]);
  }
);

test.each(['', '%', '_', '％', '\\', '\u0308'])(
  '"%s" lists nobody',
  async q => {
    expect(await namesFound(q)).toEqual([]);
  }
);

test('names that begin as typed come first', async () => {
  await newRider(server, 'Alan Tomkins');
  await newRider(server, 'Tom Young');
  expect(await namesFound('tom')).toEqual(['Tom Young', 'Alan Tomkins']);
});

test('a rider does not find themselves', async () => {
  expect(await namesFound('seeker')).toEqual([]);
});

test('an e-mail address finds nobody', async () => {
  expect(await namesFound(zoe.email)).toEqual([]);
});

test('riders of one name are paged with none lost or repeated', async () => {
  for (let count = 0; count < PAGE_SIZE + 2; count++) {
    await newRider(server, 'Jan Smit');
  }
  const first = await search('smit');
  const second = await search('smit', first.nextCursor);
  const ids = [...first.items, ...second.items].map(rider => rider.id);
  expect([ids.length, new Set(ids).size]).toEqual([32, 32]);
});

test('a profile holds a name, a photo and how we stand, and no more', async () => {
  const me = await newRider(server);
  await askToFollow(me, zoe);
  await follow(zoe, me, { power: false });
  const { body } = await me.api.get(`/riders/${zoe.id}`).expect(200);
  expect(body).toEqual({
    id: zoe.id,
    displayName: 'Zoë O’Brien-Straße',
    photoUrl: null,
    myFollow: 'requested',
    theirFollow: 'accepted',
    scope: { location: true, speed: true, power: false },
    blocked: false,
  });
});

test('an unknown rider has no profile', async () => {
  await seeker.api.get(`/riders/${randomUUID()}`).expect(404);
});

test.each(['z', 'zo', 'z o e', 'z\u0308\u0308'])(
  '"%s" is too little to find a stranger',
  async q => {
    expect(await namesFound(q)).toEqual([]);
  }
);

test('a name of two letters is found when typed in full', async () => {
  await newRider(server, '李明');
  expect(await namesFound('李明')).toEqual(['李明']);
});

test('one letter finds a fellow member', async () => {
  await newGroup(seeker, [await newRider(server, 'Quentin')]);
  expect(await namesFound('q')).toEqual(['Quentin']);
});

test('fellow members are listed once each, without those I block', async () => {
  const { ana, ben, cat } = await newChatClub(server);
  await newGroup(ana, [ben]);
  await block(ana, cat);
  const { body } = await ana.api.get('/fellow-members').expect(200);
  expect(body.items).toMatchObject([{ id: ben.id }]);
});

test('a profile link offers the app and does not name the rider', async () => {
  const { id } = await newRider(server, 'Maya');
  const { text } = await visitor(server).get(`/r/${id}`).expect(200);
  expect(text).toContain(`softpedal://r/${id}`);
  expect(text).not.toContain('Maya');
});
