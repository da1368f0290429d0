import { readFileSync } from 'node:fs';
import { linkPrefixes, themes } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newGroup } from '../../../dev/testing/groups';
import { newRider, visitor } from '../../../dev/testing/riders';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const APP_STORE_URL = 'https://apps.example.org/softpedal';
const server = await startTestServer({}, { APP_STORE_URL });

const open = path => visitor(server).get(path);
const read = path => readFileSync(new URL(path, import.meta.url), 'utf8');

test("the stylesheet has the app's colours, light and dark", async () => {
  const { text } = await open('/assets/page.css').expect('Content-Type', /css/);
  expect(text).toContain(`--ground: ${themes.light.colors.ground}`);
  expect(text).toContain(`--ground: ${themes.dark.colors.ground}`);
});

test('every variable that the stylesheet uses is a token', async () => {
  const { text } = await open('/assets/page.css');
  const used = text.match(/(?<=var\()[\w-]+/g);
  expect(used.filter(name => !text.includes(`${name}: `))).toEqual([]);
});

test('the stylesheet has no colour of its own', () => {
  expect(read('../assets/page.css')).not.toMatch(/#[\da-f]{3,8}\b|rgba?\(/i);
});

test.each(['/sos/', '/sos', '/join/', '/r/1b9d6bcd-bb', '/join/%E0'])(
  'the cut-off link %s gets a page',
  async path => {
    await open(path).expect(404, /<h1>This link does not work/);
  }
);

test('a browser gets a page wherever its link was cut', async () => {
  await open('/jo')
    .set('Accept', 'text/html,*/*;q=0.8')
    .expect(404, /<h1>This link does not work/);
});

test('the app can ask for a page in its own language', async () => {
  await open('/delete-account?lang=nl')
    .set('Accept-Language', 'de')
    .expect(200, /<html lang="nl"/);
});

test('an invite links to the stores that the operator has named', async () => {
  const { inviteCode } = await newGroup(await newRider(server));
  const { text } = await open(`/join/${inviteCode}`);
  expect(text).toContain(`href="${APP_STORE_URL}"`);
  expect(text).not.toContain('Google Play');
});

test('Android opens the same links in the app as iOS does', () => {
  const manifest = read(
    '../../../../mobile/android/app/src/main/AndroidManifest.xml'
  );
  expect(manifest.match(/(?<=pathPrefix=")[^"]+/g).sort()).toEqual(
    linkPrefixes('either').sort()
  );
});

test.each([
  ['en', 'Privacy'],
  ['de', 'Datenschutz'],
  ['es', 'Privacidad'],
  ['fr', 'Confidentialité'],
  ['nl', 'Privacy'],
])('anyone can read the privacy policy in %s', async (lang, title) => {
  const { text } = await open('/privacy').query({ lang }).expect(200);
  expect(text).toMatch(new RegExp(`lang="${lang}".*<h1>${title}</h1>`));
});
