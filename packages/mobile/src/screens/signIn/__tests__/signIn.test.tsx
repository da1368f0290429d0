import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import {
  MAYA,
  SERVER_URL,
  startPhone,
  TOKENS,
} from '../../../../dev/testing/testPhone';

async function askForCode(world = {}, link = undefined) {
  const phone = await startPhone({ world });
  phone.server.on('POST /auth/code', {});
  await showApp(phone, link);
  await type('E-mail', ' Maya@Example.org ');
  await press('Send code');
  return phone;
}

async function enterCode(phone, answer) {
  phone.server.on('POST /auth/verify', answer);
  await type('Code', '123 456');
}

test('a returning rider lands on the tabs', async () => {
  await enterCode(await askForCode(), { ...TOKENS, user: MAYA });
  expect(await screen.findByLabelText('Coffee')).toBeOnTheScreen();
});

test('the tokens go into the keychain', async () => {
  const phone = await askForCode();
  await enterCode(phone, { ...TOKENS, user: MAYA });
  expect(phone.disk.tokens).toEqual(TOKENS);
});

test('a new rider sets up a profile first', async () => {
  const phone = await askForCode();
  const user = { ...MAYA, displayName: '' };
  phone.server.on('GET /me', user);
  await enterCode(phone, { ...TOKENS, user });
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('profile set-up can be left for another account', async () => {
  const phone = await askForCode();
  const user = { ...MAYA, displayName: '' };
  phone.server.on('GET /me', user);
  await enterCode(phone, { ...TOKENS, user });
  await press('Use another account');
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test('the invite that opened the app goes along with the code', async () => {
  const phone = await askForCode({}, 'softpedal://join/ABCDEFGH23');
  await enterCode(phone, new Refusal('wrong_code'));
  expect(phone.server.callsTo('POST /auth/verify')).toMatchObject([
    { body: { invitation: 'ABCDEFGH23' } },
  ]);
});

test('a newcomer who is turned away can type an invitation', async () => {
  const phone = await askForCode();
  await enterCode(phone, new Refusal('invitation_needed'));
  await type('Invitation', 'abcde fgh23');
  await press('Sign in');
  expect(phone.server.callsTo('POST /auth/verify').at(-1).body).toMatchObject({
    code: '123456',
    invitation: 'abcde fgh23',
  });
});

test('a code is not sent before its sixth digit', async () => {
  const { server } = await askForCode();
  await type('Code', '123 45');
  expect(server.callsTo('POST /auth/verify')).toEqual([]);
});

test('a space after a wrong code does not use up another try', async () => {
  const phone = await askForCode();
  await enterCode(phone, new Refusal('wrong_code'));
  await type('Code', '123 456 ');
  expect(phone.server.callsTo('POST /auth/verify')).toHaveLength(1);
});

test('asking for a new code empties the field', async () => {
  await enterCode(await askForCode(), new Refusal('wrong_code'));
  await press('Send a new code');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('a wrong code says so', async () => {
  await enterCode(await askForCode(), new Refusal('wrong_code'));
  expect(
    await screen.findByText('That code is wrong or has expired.')
  ).toBeOnTheScreen();
});

test('too many tries say how long to wait', async () => {
  await enterCode(
    await askForCode(),
    new Refusal('rate_limited', { retryAfterSeconds: 840 })
  );
  expect(await screen.findByText(/Try again in 14 min/)).toBeOnTheScreen();
});

test("with no signal it says Can't connect, and Retry goes on", async () => {
  const phone = await askForCode({ airplaneMode: true });
  await screen.findByText("Can't connect");
  phone.world.set({ airplaneMode: false });
  await press('Retry');
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('the privacy policy can be read before signing in', async () => {
  const phone = await startPhone();
  const open = jest.spyOn(phone.runtime.device.links, 'openWebPage');
  await showApp(phone);
  await press('Privacy policy');
  expect(open).toHaveBeenCalledWith(`${SERVER_URL}/privacy?lang=en`);
});
