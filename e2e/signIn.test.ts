import { expect, test } from 'vitest';
import { newAccount, newEmail } from './support/accounts';
import { openPhone } from './support/phone';
import { signInByEmail } from './support/signIn';

test('a new rider signs in by e-mail, sets up a profile and reaches the tabs', async () => {
  const phone = await openPhone();
  await phone.screenshot('sign-in');
  await signInByEmail(phone, newEmail());
  await phone.type('Display name', 'Maya Reed');
  await phone.screenshot('profile-setup');
  await phone.press('Continue');
  await expect.poll(() => phone.page.getByRole('tab').count()).toBe(6);
  await phone.screenshot('home-new');
});

test('a rider is still signed in after a relaunch with no signal', async () => {
  const phone = await openPhone(await newAccount());
  await phone.setWorld({ airplaneMode: true });
  await phone.relaunch();
  await expect.poll(() => phone.page.getByRole('tab').count()).toBe(6);
});
