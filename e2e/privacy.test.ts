import { encodeLine, isInsideZone, MINUTE_MS, moveBy } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { addZone, askToFollow } from '../packages/server/dev/testing/safety';
import { newAccount } from './support/accounts';
import {
  openSetting,
  phoneAt,
  placeInTown,
  twoRiders,
} from './support/twoRiders';

/** The preview's map takes a right click for a long press. */
const longPressMap = ({ page }, x) =>
  page.mouse.click(x, 250, { button: 'right' });

/** With a finger, since a mouse would also press the row. */
async function swipeLeft({ page }, target) {
  await target.scrollIntoViewIfNeeded();
  const { y } = await target.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 300, y });
  for (let x = 280; x >= 140; x -= 20) await touch('touchMove', { x, y });
  await touch('touchEnd');
}

async function openZones(count) {
  const maya = await newAccount();
  const place = await placeInTown(maya);
  for (let index = 0; index < count; index++)
    await addZone(
      maya,
      moveBy(place, { eastM: 500 * index, northM: 200 * index ** 2 })
    );
  const phone = await phoneAt(maya, place);
  await openSetting(phone, 'Security zones');
  await phone.sees(`${count} of 5`);
  const storedZones = async () => (await maya.api.get('/zones')).body.items;
  return { phone, storedZones };
}

test('inside a security zone others see no marker, and the sample is stored as hidden', async () => {
  const { maya, mayasPhone, tomsPhone, place, ride, bothStart } =
    await twoRiders();
  const home = moveBy(place, { eastM: 0, northM: 400 });
  await mayasPhone.setWorld({ position: home });
  await openSetting(mayasPhone, 'Security zones');
  await mayasPhone.press('Add a zone where I am');
  await mayasPhone.screenshot('zone-new');
  await mayasPhone.press('Save zone');
  await mayasPhone.sees('1 of 5');

  await mayasPhone.setWorld({ position: place });
  await bothStart();
  await tomsPhone.marker('Maya Reed').waitFor();

  await mayasPhone.setWorld({
    journey: { polyline: encodeLine([place, home]), alongM: 0, speedKmh: 80 },
  });
  await tomsPhone.text('Not sharing').waitFor({ timeout: MINUTE_MS });
  expect(await tomsPhone.marker(/Maya Reed/).count()).toBe(0);

  const [zone] = (await maya.api.get('/zones')).body.items;
  const storedSamples = async () =>
    (await maya.api.get(`/rides/${ride.id}/tracks/${maya.id}`)).body.samples;
  await expect
    .poll(storedSamples)
    .toContainEqual(expect.objectContaining({ hidden: true }));
  for (const sample of await storedSamples())
    expect(sample.hidden).toBe(isInsideZone(sample, [zone]));
});

test('a long press adds a fifth zone, and for a sixth says "Maximum five zones"', async () => {
  const { phone, storedZones } = await openZones(4);
  await longPressMap(phone, 330);
  await phone.type('Name', 'Work');
  await phone.press('Save zone');
  await expect.poll(storedZones).toHaveLength(5);

  // Until the phone has the server's answer, a press only moves the fifth.
  await expect
    .poll(async () => {
      await longPressMap(phone, 60);
      return phone.text('Maximum five zones').count();
    })
    .toBeGreaterThan(0);
  await phone.screenshot('zones');
  expect(await phone.text('New zone').count()).toBe(0);
});

test('a swipe deletes a zone', async () => {
  const { phone, storedZones } = await openZones(1);
  await swipeLeft(phone, phone.text('200 m radius'));
  await phone.press('Delete');
  await expect.poll(storedZones).toEqual([]);
});

test('a follower accepted with location off sees no position until it is turned on', async () => {
  const { maya, tom, mayasPhone, tomsPhone, bothStart } = await twoRiders();
  await askToFollow(tom, maya);
  await mayasPhone.press('Profile');
  await mayasPhone.press('Accept Tom Baker');
  await mayasPhone.press('Location', 'switch');
  await mayasPhone.screenshot('scope');
  await mayasPhone.press('Accept');
  await mayasPhone.sees('Sees your speed');

  await bothStart();
  // Her speed shows that her samples are coming through.
  await tomsPhone.sees(/^Not sharing · 0\.0\skm\/h · Leader$/);
  expect(await tomsPhone.marker(/Maya Reed/).count()).toBe(0);

  await mayasPhone.openLink(`softpedal://r/${tom.id}`);
  await mayasPhone.text('What Tom can see').click();
  await mayasPhone.press('Location', 'switch');
  await mayasPhone.press('Save');
  await tomsPhone.marker('Maya Reed').waitFor();
});
