import { expect, test } from 'vitest';
import { addContact } from '../packages/server/dev/testing/safety';
import { devTools, newAccount } from './support/accounts';
import { openPhone } from './support/phone';
import {
  openSetting,
  phoneAt,
  placeInTown,
  twoRiders,
} from './support/twoRiders';

async function holdSos(phone) {
  await phone.page.getByRole('button', { name: 'SOS', exact: true }).hover();
  await phone.page.mouse.down();
  await phone.sees('Softpedal does not call emergency services.');
  await phone.page.mouse.up();
}

const lastHandover = async phone =>
  (await phone.world()).handovers.at(-1)?.text;

async function linksPushedTo({ id }) {
  const pushes = await devTools('pushes');
  return pushes
    .filter(push => push.userId === id && push.kind === 'sos')
    .map(push => push.link);
}

test('an SOS sends the emergency contact a link, and shows on the ride', async () => {
  const { maya, mayasPhone, tomsPhone, bothStart } = await twoRiders();
  await openSetting(mayasPhone, 'Emergency contacts');
  await mayasPhone.press('Add contact');
  await mayasPhone.type('Name', 'Sam Reed');
  await mayasPhone.type('Phone number', '+44 7700 900123');
  await mayasPhone.press('Save');
  await mayasPhone.sees('SOS on');
  await bothStart();

  await holdSos(mayasPhone);
  await tomsPhone.sees('SOS from Maya Reed');
  await tomsPhone.marker('Maya Reed: SOS').waitFor();
  const [sam] = (await maya.api.get('/contacts')).body.items;
  await expect.poll(() => linksPushedTo(sam)).toHaveLength(1);
  const [link] = await linksPushedTo(sam);
  await mayasPhone.sees('1 rider was alerted.');
  await mayasPhone.sees('Link not opened yet');
  await mayasPhone.press('Text my live link');
  await expect.poll(() => lastHandover(mayasPhone)).toContain(link);

  const samsPhone = await openPhone();
  await samsPhone.sees('Send code');
  await samsPhone.openLink(link);
  await samsPhone.marker('Maya Reed').waitFor();
  await samsPhone.screenshot('sos-link');
  await mayasPhone.sees(/^Link opened at/);
  await mayasPhone.screenshot('sos-sent');

  await mayasPhone.press("I'm OK");
  await mayasPhone.press('End SOS');
  await samsPhone.sees('Maya Reed is OK');
  await tomsPhone.marker('Maya Reed').waitFor();
});

test('an SOS on a solo ride started offline arrives as soon as there is signal', async () => {
  const maya = await newAccount();
  const sam = await addContact(maya);
  const phone = await phoneAt(maya, await placeInTown(maya));
  await phone.press('Settings');
  await phone.sees('1 contact');
  await phone.press('Back');
  await phone.setWorld({ airplaneMode: true });
  await phone.press('Start solo ride');
  await holdSos(phone);
  await phone.screenshot('sos-unsent');

  await phone.relaunch();
  await phone.sees('Not sent yet');
  await phone.press('Call');
  await phone.press('Call Sam');
  expect(await lastHandover(phone)).toBe('07700900123');
  expect(await linksPushedTo(sam)).toEqual([]);

  await phone.setWorld({ airplaneMode: false });
  await expect
    .poll(() => linksPushedTo(sam), { timeout: 10_000 })
    .toHaveLength(1);
  const [link] = await linksPushedTo(sam);
  await expect
    .poll(async () => (await fetch(`${link}/live`)).json())
    .toMatchObject({ status: 'located' });
});

test('an SOS outlasts Finish, and can be ended from Home', async () => {
  const maya = await newAccount();
  const openAlerts = async () => (await maya.api.get('/me/sos')).body.items;
  const phone = await phoneAt(maya, await placeInTown(maya));
  await phone.press('Start solo ride');
  await holdSos(phone);
  await phone.press('Close');
  await phone.press('Finish');
  await phone.press('Finish, and leave SOS on');
  await phone.text('Drop regroup').waitFor({ state: 'hidden' });
  await phone.sees('SOS not seen yet');
  expect(await openAlerts()).toHaveLength(1);

  await phone.press('Back');
  await phone.sees('Start solo ride');
  await phone.screenshot('sos-home');
  await phone.press("I'm OK");
  await phone.press('End SOS');
  await expect.poll(openAlerts).toEqual([]);
});
