import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { samplePlace } from '../packages/server/dev/sampleRegion';
import { savedRoute } from '../packages/server/dev/testing/routes';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';
import { signInByEmail } from './support/signIn';

async function routeNames({ api }) {
  return (await api.get('/routes')).body.items.map(({ name }) => name);
}

async function saveEleventhRoute(rider) {
  for (let saved = 0; saved < 10; saved++) await savedRoute(rider);
  const phone = await openPhone(rider, {
    world: {
      position: samplePlace('Port Merrow'),
      locationPermission: 'always',
    },
  });
  await phone.openTab('Routes');
  await phone.press('Build a route');
  await phone.sees('Tap the map to start');
  const map = phone.page.getByLabel('Map', { exact: true });
  await map.tap({ position: { x: 195, y: 260 } });
  await phone.marker('Waypoint 1').waitFor();
  await map.tap({ position: { x: 160, y: 190 } });
  await phone.press('Save route');
  await phone.type('Name', 'Number eleven');
  await phone.press('Save');
  await phone.sees('You have saved all 10 routes of the Free plan.');
  return phone;
}

async function choose(phone, setting, choice) {
  await phone.press(RegExp(`^${setting}`));
  await phone.press(RegExp(`^${choice}`), 'radio');
}

async function addAuthenticator({ page }) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test("a free rider's eleventh route opens the Paywall unsaved, and is still there to save after buying Plus", async () => {
  const maya = await newAccount();
  const phone = await saveEleventhRoute(maya);
  await phone.screenshot('paywall');
  expect(await routeNames(maya)).toHaveLength(10);

  await phone.press('Subscribe');
  await phone.sees('Welcome to Plus');
  await phone.press('Save');

  await expect.poll(() => routeNames(maya)).toContain('Number eleven');
});

test('after a reinstall, signing in restores the settings and emergency contacts', async () => {
  const maya = await newAccount();
  const oldPhone = await openPhone(maya);
  await oldPhone.press('Settings');
  await oldPhone.screenshot('settings');
  await choose(oldPhone, 'Units', 'Miles');
  await choose(oldPhone, 'App style', 'Dark');
  await choose(oldPhone, 'Live sharing', 'Followers only');
  await oldPhone.press(/^Emergency contacts/);
  await oldPhone.press('Add contact');
  await oldPhone.type('Name', 'Sam Reed');
  await oldPhone.type('Phone number', '+44 7700 900123');
  await oldPhone.press('Save');
  await oldPhone.sees('Sam Reed');
  await oldPhone.press('Back');
  await oldPhone.sees('Everything is uploaded');

  const newPhone = await openPhone();
  await signInByEmail(newPhone, maya.email);
  await newPhone.press('Settings');

  for (const restored of ['Miles', 'Dark', 'Followers only'])
    await expect.poll(() => newPhone.text(restored).count()).toBe(1);
  await newPhone.press(/^Emergency contacts/);
  await expect.poll(() => newPhone.text('Sam Reed').count()).toBe(1);
});

test('a passkey added in Settings signs the rider in, and its assertion works only once', async () => {
  const maya = await newAccount();
  const phone = await openPhone(maya);
  await addAuthenticator(phone);
  await phone.press('Settings');
  await phone.press('Passkeys');
  await phone.press('Add a passkey');
  await phone.sees(/^Added /);
  await phone.screenshot('passkeys');
  await phone.press('Back');
  await phone.press('Sign out');
  await phone.sees('Sign out?');
  await phone.press('Sign out');

  const assertion = phone.page.waitForRequest(
    request =>
      request.url().endsWith('/assert') && request.postDataJSON().credential
  );
  await phone.press('Sign in with a passkey');
  await phone.page.getByRole('tablist').waitFor();

  const replayed = await maya.api
    .post('/auth/passkey/assert')
    .send((await assertion).postDataJSON());
  expect(replayed.body.error.code).toBe('wrong_passkey');
});

test('a rider takes a copy of their data and then deletes the account', async () => {
  const maya = await newAccount();
  const phone = await openPhone(maya);
  await phone.press('Settings');
  await phone.press('Delete my account');
  await phone.screenshot('delete-account');
  const download = phone.page.waitForEvent('download');
  await phone.press(/^Export my data/);
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(
    /^PK/
  );

  await phone.press('Delete my account for good');
  await phone.press('Delete');

  await phone.sees('Your account has been deleted.');
  expect((await maya.api.get('/me')).status).toBe(401);
});
