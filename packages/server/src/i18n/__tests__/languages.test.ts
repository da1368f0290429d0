import { LANGUAGES } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  outlineOf,
  outlineRequiredOf,
} from '../../../../shared/dev/wordingOutline';
import { newGroup } from '../../../dev/testing/groups';
import { pushesTo } from '../../../dev/testing/notices';
import { newEmail, newRider, visitor } from '../../../dev/testing/riders';
import { askToFollow } from '../../../dev/testing/safety';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { resources } from '..';
import { en } from '../en';

const server = await startTestServer();

async function germanRider() {
  const rider = await newRider(server);
  await rider.api.patch('/me').send({ language: 'de' }).expect(200);
  return rider;
}

async function invitePageIn(acceptedLanguages) {
  const admin = await newRider(server);
  const group = await newGroup(admin);
  const { text } = await visitor(server)
    .get(`/join/${group.inviteCode}`)
    .set('Accept-Language', acceptedLanguages)
    .expect(200);
  return text;
}

test.each(LANGUAGES)(
  '%s has every key, placeholder and plural form',
  language => {
    expect(outlineOf(resources[language].server)).toEqual(
      outlineRequiredOf(language, en)
    );
  }
);

test('a code is mailed in the language of the phone that asked', async () => {
  const email = newEmail();
  await visitor(server).post('/auth/code').send({ email, language: 'de' });
  expect(server.mail.inbox.find(mail => mail.to === email)).toMatchObject({
    subject: `${server.mail.codeFor(email)} ist dein Softpedal-Code`,
    text: expect.stringContaining('Gib diesen Code in Softpedal ein'),
  });
});

test("a notification comes in its reader's language, not its sender's", async () => {
  const reader = await germanRider();
  await askToFollow(await newRider(server), reader);
  const [push] = await pushesTo(server, reader);
  expect(push.body).toMatch(/^Möchte dir folgen/);
});

test("a public page comes in the browser's language", async () => {
  const page = await invitePageIn('de-AT,de;q=0.9,en;q=0.8');
  expect(page).toContain('<html lang="de"');
  expect(page).toContain('Komm zu Harbour Wheelers');
});

test('a public page falls back on English', async () => {
  expect(await invitePageIn('ja')).toContain('Join Harbour Wheelers');
});

test("a group's first channel is named in its founder's language", async () => {
  const founder = await germanRider();
  const group = await newGroup(founder);
  const { body } = await founder.api.get(`/groups/${group.id}/channels`);
  expect(body.items).toMatchObject([{ name: 'allgemein' }]);
});
