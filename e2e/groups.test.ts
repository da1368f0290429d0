import { expect, test } from 'vitest';
import { newGroup, newPost } from '../packages/server/dev/testing/groups';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';

test("a second rider scans the QR code on an admin's screen and joins as a member", async () => {
  const admin = await openPhone(await newAccount('Maya Reed'));
  await admin.openTab('Groups');
  await admin.sees('No groups yet');
  await admin.screenshot('groups-empty');
  await admin.press('New group');
  await admin.type('Group name', 'Harbour Wheelers');
  await admin.type('Description', 'Steady miles and good coffee.');
  await admin.screenshot('group-editor');
  await admin.press('Create group');
  await admin.press('Invite riders');
  const picture = await admin.page
    .getByRole('img', { name: 'Invite QR code' })
    .screenshot();
  await admin.screenshot('group-invite');

  const tom = await newAccount('Tom Baker');
  const guest = await openPhone(tom);
  await guest.openTab('Groups');
  await guest.press('Join with an invite');
  await guest.screenshot('group-scanner');
  await guest.setWorld({
    cameraSees: `data:image/png;base64,${picture.toString('base64')}`,
  });
  await guest.sees('Harbour Wheelers');
  await guest.screenshot('group-join');
  await guest.press('Join group');
  await guest.sees('No posts yet');

  const { body } = await tom.api.get('/groups').expect(200);
  expect(body.items).toMatchObject([
    { name: 'Harbour Wheelers', myRole: 'member' },
  ]);
  await admin.press('Back');
  await admin.press('Members', 'tab');
  await admin.sees('Tom Baker');
  await admin.screenshot('group-members');
});

test('a photo posted with no signal survives a relaunch and reaches another member', async () => {
  const [maya, tom] = [await newAccount(), await newAccount('Tom Baker')];
  const group = await newGroup(maya, [tom]);
  const openFeed = async phone => {
    await phone.openTab('Groups');
    await phone.text(group.name).click();
  };
  const [poster, reader] = [await openPhone(maya), await openPhone(tom)];
  for (const phone of [poster, reader]) {
    await openFeed(phone);
    await phone.sees('No posts yet');
  }

  await poster.setWorld({ airplaneMode: true });
  await poster.press('New post');
  await poster.press('Camera');
  await poster.page.getByLabel('Remove photo 1').waitFor();
  await poster.type('Caption', 'Top of the down');
  await poster.screenshot('group-new-post');
  await poster.press('Post');
  await poster.sees('Waiting to send');
  await poster.relaunch();
  await openFeed(poster);
  await poster.sees('Waiting to send');
  await poster.screenshot('group-post-waiting');
  await poster.setWorld({ airplaneMode: false });

  await reader.sees('Top of the down');
  await reader.screenshot('group-feed');
  await reader.press('Photo 1 of 1');
  const photo = reader.page.getByRole('dialog').locator('img');
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBe(1200);
  await reader.screenshot('photo-viewer');
});

test('names and captions full of HTML show as text', async () => {
  const html = label =>
    `<b id="injected">${label}</b> &amp; $t(common.back) {{url}}`;
  const author = await newAccount(html('Rider'));
  const group = await newGroup(author, [], { name: html('Club') });
  await newPost(author, group, { caption: html('Caption') });

  const phone = await openPhone(await newAccount());
  await phone.openLink(group.inviteUrl);
  await phone.sees(html('Club'));
  await phone.press('Join group');
  await phone.sees(html('Caption'));
  await phone.press('Post options');
  await phone.sees(`Post by ${html('Rider')}`);
  expect(await phone.page.locator('#injected').count()).toBe(0);
});
