import { asSinglePage } from '@softpedal/shared';
import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { PASSKEY } from '../../../../dev/testing/records/account';
import { press, showApp } from '../../../../dev/testing/showApp';
import {
  MAYA,
  startPhone,
  startSignedInPhone,
  TOKENS,
} from '../../../../dev/testing/testPhone';
import { changeProfile } from '../../../outbox/accountChanges';
import { signInExpired } from '../../../store/account';
import { selectUnsentEntries } from '../../../store/outbox';

async function signInWithPasskey(phone, answer, credential = { id: 'key' }) {
  phone.runtime.device.passkeys.assert.mockResolvedValue(credential);
  phone.server.on('POST /auth/passkey/assert', ({ body }) =>
    body.credential ? answer : { challenge: 'challenge' }
  );
  await showApp(phone);
  await press('Sign in with a passkey');
}

test('a passkey that the server refuses says so', async () => {
  await signInWithPasskey(await startPhone(), new Refusal('wrong_passkey'));
  expect(await screen.findByText(/passkey was not accepted/)).toBeOnTheScreen();
});

test('a dismissed prompt is no error', async () => {
  await signInWithPasskey(
    await startPhone(),
    new Refusal('wrong_passkey'),
    null
  );
  expect(screen.queryByRole('alert')).toBeNull();
});

test("another account's passkey does not wipe unsent uploads unasked", async () => {
  const phone = await startSignedInPhone();
  const { device, outbox, store } = phone.runtime;
  store.dispatch(signInExpired());
  await changeProfile(outbox, { units: 'mi' });
  device.dialogs.confirm.mockResolvedValue(false);

  const user = { ...MAYA, id: PASSKEY.id, email: 'tom@example.org' };
  await signInWithPasskey(phone, { ...TOKENS, user });

  expect(device.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(selectUnsentEntries(store.getState())).toHaveLength(1);
});

test('a removed passkey leaves the list', async () => {
  const phone = await startSignedInPhone();
  const { server } = phone;
  server.on('GET /me/passkeys', asSinglePage([PASSKEY]));
  server.on(`DELETE /me/passkeys/${PASSKEY.id}`, () =>
    server.on('GET /me/passkeys', asSinglePage([]))
  );
  await showApp(phone);
  await press('Settings');
  await press('Passkeys');
  await press('Remove iPhone');
  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
