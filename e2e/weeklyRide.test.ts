import { DAY_MS } from '@softpedal/shared';
import { expect, test, vi } from 'vitest';
import { joinGroup } from '../packages/server/dev/testing/groups';
import { joinRide, ridesListedFor } from '../packages/server/dev/testing/rides';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';

/** On a phone: open the picker, choose, and confirm. */
const PICKER_TAPS = 3;

const SATURDAY_MS = Date.now() + (13 - new Date().getUTCDay()) * DAY_MS;
const dateAfter = days =>
  new Date(SATURDAY_MS + days * DAY_MS).toISOString().slice(0, 10);

const pick = (phone, name, value) =>
  phone.page.getByLabel(name, { exact: true }).fill(value);

async function foundGroup(phone) {
  await phone.openTab('Groups');
  await phone.press('New group');
  await phone.type('Group name', 'Island Wheelers');
  await phone.press('Create group');
  await phone.press('Rides', 'tab');
}

async function planSaturdays(phone) {
  await phone.press('Plan a ride');
  await phone.type('Title', 'Saturday club run');
  await pick(phone, 'Date', dateAfter(0));
  await phone.press('Weekly', 'radio');
  await phone.press(/^Set the meeting point/);
  await phone.sees('Tap the map, or search for an address or a café.');
  await phone.page.mouse.click(195, 300);
  await phone.press('Meet here');
  await phone.press(/^Add the usual pace bands/);
  await phone.press('Fast', 'radio');
  await phone.type('Places', '2');
  for (const leader of ['Helen Marsh', 'Jo Owen']) {
    await phone.press('Add a pace group');
    await phone.press(/^Name a leader/);
    await phone.press(leader);
  }
  await phone.screenshot('weekly-editor');
  await phone.press('Save');
  await phone.sees('Maya leads');
}

/** From one ride's page, by way of the group's list. */
async function openMenuOfWeek(phone, week) {
  await phone.press('Back');
  await phone.sees('Later');
  await phone.text('Saturday club run').nth(week).click();
  await phone.press('More');
}

test("a group's weekly ride is set up once, fills up, moves and is cancelled", async () => {
  const maya = await newAccount();
  const members = await Promise.all(
    ['Tom Baker', 'Ana Silva', 'Helen Marsh', 'Jo Owen'].map(name =>
      newAccount(name)
    )
  );
  const [tom, ana] = members;
  const secretary = await openPhone(maya);
  const gestures = [
    ...['openTab', 'press', 'type'].map(name => vi.spyOn(secretary, name)),
    vi.spyOn(secretary.page.mouse, 'click'),
  ];

  await foundGroup(secretary);
  const [group] = (await maya.api.get('/groups')).body.items;
  for (const member of members) await joinGroup(member, group);
  await planSaturdays(secretary);
  const taps = gestures.flatMap(({ mock }) => mock.calls).length + PICKER_TAPS;
  expect(taps).toBeLessThanOrEqual(30);

  const [{ paceGroups }] = await ridesListedFor(ana, {
    scope: 'group',
    groupId: group.id,
  });
  const steady = paceGroups.find(({ paceBand }) => paceBand === 'Steady');
  await joinRide(ana, steady);
  const rider = await openPhone(tom);
  await rider.openTab('Groups');
  await rider.press(/^Island Wheelers/);
  await rider.sees('Full');
  await rider.screenshot('weekly-card');
  await rider.press(/^Steady/);
  await rider.press('Join waiting list', 'radio');
  await rider.sees('You are number 1 on the waiting list.');
  await rider.screenshot('weekly-waiting');
  await ana.api.put(`/rides/${steady.id}/rsvp`).send({ rsvp: 'declined' });
  await rider.sees('Going');

  await secretary.press('More');
  await secretary.press('Edit ride');
  await pick(secretary, 'Date', dateAfter(1));
  await secretary.press('Save');
  await secretary.type('Reason (optional)', 'Ice');
  await secretary.screenshot('weekly-move');
  await secretary.press('Save changes');
  await secretary.sees(/Reason: Ice/);
  await rider.sees(/Still coming\?\sReason: Ice/);
  await rider.screenshot('weekly-still-coming');
  await rider.press("I'm going", 'radio');

  await openMenuOfWeek(secretary, 1);
  await secretary.press('Cancel ride');
  await secretary.sees('Cancel this ride?');
  await secretary.press('Cancel ride');
  await secretary.sees('This ride was cancelled.');

  await openMenuOfWeek(secretary, 2);
  await secretary.press('Edit ride');
  await pick(secretary, 'Time', '09:30');
  await secretary.press('Save');
  await secretary.press('This and following', 'radio');
  await secretary.press('Save changes');

  await rider.press('Back');
  await rider.sees(/^Sun .*09:00 · Weekly/);
  await rider.sees(/^Sat .*09:30\s3 pace groups/);
  await rider.press(/Sat .*09:00.*Cancelled$/);
  await rider.sees('This ride was cancelled.');
});
