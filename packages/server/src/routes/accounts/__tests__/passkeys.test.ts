import { MINUTE_MS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { newAuthenticator } from '../../../../dev/testing/inputs/authenticator';
import { newRider, visitor } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const DOMAIN = 'rides.example.org';
const ORIGIN = `https://${DOMAIN}`;
const FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;

const server = await startTestServer(
  {},
  {
    PUBLIC_URL: ORIGIN,
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  }
);
let rider, phone, passkey;

const register = (who, body) =>
  who.api.post('/auth/passkey/register').send(body);
const signIn = body => visitor(server).post('/auth/passkey/assert').send(body);

async function create(who, authenticator = newAuthenticator(DOMAIN)) {
  const options = await register(who).expect(200);
  return { credential: authenticator.create(options.body, ORIGIN) };
}

async function assertion(origin = ORIGIN, authenticator = phone) {
  const options = await signIn().expect(200);
  return { credential: authenticator.assert(options.body, origin) };
}

beforeEach(async () => {
  rider = await newRider(server);
  phone = newAuthenticator(DOMAIN);
  const created = { ...(await create(rider, phone)), name: 'Pixel 9' };
  passkey = (await register(rider, created).expect(201)).body;
});

test('a passkey signs its rider in with no address typed', async () => {
  const { body } = await signIn(await assertion()).expect(200);
  const me = await visitor(server)
    .get('/me')
    .auth(body.accessToken, { type: 'bearer' });
  expect(me.body.id).toBe(rider.id);
});

test('a replayed assertion is refused', async () => {
  const answer = await assertion();
  await signIn(answer).expect(200);
  await signIn(answer).expect(401);
});

test('a challenge expires after five minutes', async () => {
  const answer = await assertion();
  server.skipTime(5 * MINUTE_MS);
  await signIn(answer).expect(401);
});

test('the Android app is known by its signing certificate', async () => {
  await signIn(await assertion(ANDROID_ORIGIN)).expect(200);
});

test('an assertion made for another site is refused', async () => {
  await signIn(await assertion('https://rides.example.com')).expect(401);
});

test('an assertion signed with another key is refused', async () => {
  const forged = await assertion(ORIGIN, newAuthenticator(DOMAIN));
  forged.credential.id = (await assertion()).credential.id;
  await signIn(forged).expect(401);
});

test("one rider's challenge adds no passkey to another", async () => {
  await register(await newRider(server), await create(rider)).expect(422);
});

test('a passkey cannot be moved to a second account', async () => {
  const other = await newRider(server);
  await register(other, await create(other, phone)).expect(422);
});

test('an unreadable credential is refused', async () => {
  const response = { clientDataJSON: '?', attestationObject: '?' };
  await register(rider, { credential: { id: 'abcd', response } }).expect(422);
});

test('the list shows when a passkey was last used', async () => {
  await signIn(await assertion());
  const { body } = await rider.api.get('/me/passkeys');
  expect(body.items).toEqual([
    { ...passkey, name: 'Pixel 9', lastUsedAt: expect.any(String) },
  ]);
});

test('a removed passkey no longer signs in', async () => {
  await rider.api.delete(`/me/passkeys/${passkey.id}`).expect(204);
  await signIn(await assertion()).expect(401);
});

test('a stranger neither sees nor removes it', async () => {
  const { api } = await newRider(server);
  expect((await api.get('/me/passkeys')).body.items).toEqual([]);
  await api.delete(`/me/passkeys/${passkey.id}`).expect(404);
});

test("Apple's association file names the app for passkeys and links", async () => {
  const { body } = await visitor(server).get(
    '/.well-known/apple-app-site-association'
  );
  const apps = ['ABCDE12345.app.softpedal'];
  const components = [
    { '/': '/join/*' },
    { '/': '/sos/*' },
    { '/': '/r/*' },
    { '/': '/go/*' },
  ];
  expect(body).toEqual({
    webcredentials: { apps },
    applinks: { details: [{ appIDs: apps, components }] },
  });
});

test("Android's association file names the app and its certificate", async () => {
  const { body } = await visitor(server).get('/.well-known/assetlinks.json');
  expect(body[0].target).toMatchObject({
    package_name: 'app.softpedal',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
