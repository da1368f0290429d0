// Signing in through the screens.

import { mailedCode } from './accounts';

export async function signInByEmail(phone, email) {
  await phone.type('E-mail', email);
  await phone.press('Send code');
  await phone.sees('Check your e-mail');
  await phone.type('Code', await mailedCode(email));
}
