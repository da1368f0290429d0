import { asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import { TOM } from '../../../../dev/testing/records/rides';
import { press, type } from '../../../../dev/testing/showApp';
import { GROUP_PATH, showGroup } from '../../../../dev/testing/showGroup';
import { MAYA } from '../../../../dev/testing/testPhone';

const IN_MILES = { user: { ...MAYA, units: 'mi' } };
const SAVING = `PATCH ${GROUP_PATH}`;
const GENERAL = { id: '00000000-0000-4000-8000-00000000c201', name: 'general' };
const KIT = { id: '00000000-0000-4000-8000-00000000c202', name: 'kit' };

async function openSetting(name, options = {}) {
  const phone = await showGroup({}, options);
  phone.server.on(`GET ${GROUP_PATH}/channels`, asSinglePage([GENERAL, KIT]));
  await press('Group settings');
  await press(name);
  return phone;
}

async function slideFirst(label, notch) {
  const [slider] = await screen.findAllByLabelText(label);
  await act(async () => fireEvent(slider, 'valueChange', notch));
}

const expectSent = (server, route, body) =>
  waitFor(() => expect(server.callsTo(route)).toMatchObject([{ body }]));

test('a rename leaves the description and visibility alone', async () => {
  const { server } = await openSetting('Edit details');
  await type('Group name', 'Harbour Flyers');
  await press('Save');
  await expectSent(server, SAVING, { name: 'Harbour Flyers' });
  expect(server.callsTo(SAVING)[0].body).toEqual({ name: 'Harbour Flyers' });
});

describe('a slow save', () => {
  async function startSaving() {
    const phone = await openSetting('Edit details');
    let answer;
    phone.server.on(SAVING, () => new Promise(resolve => (answer = resolve)));
    await type('Group name', 'Harbour Flyers');
    // Not `press`, which would wait for the answer.
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(answer).toBeDefined());
    return { ...phone, arrive: () => act(async () => answer(sampleGroup())) };
  }

  test('does not close the screen that I went back to', async () => {
    const { arrive } = await startSaving();
    await press('Back');
    await arrive();
    expect(screen.getByText('Leave group')).toBeOnTheScreen();
  });

  test('closes its form under a screen that a link opened', async () => {
    const { arrive, world } = await startSaving();
    await act(async () => world.openLink('softpedal://profile'));
    await arrive();
    await screen.findByText('Edit profile');
    await press('Back');
    expect(screen.getByText('Leave group')).toBeOnTheScreen();
  });
});

describe('pace bands', () => {
  test('overlapping bands are marked and not saved', async () => {
    const { server } = await openSetting('Pace bands');
    await slideFirst('Top speed', 25);
    await screen.findByText('This band overlaps another.');
    await press('Save');
    expect(server.callsTo(SAVING)).toEqual([]);
  });

  test('a top speed at the bottom speed is marked', async () => {
    await openSetting('Pace bands');
    await slideFirst('Top speed', 20);
    expect(await screen.findByText(/must be above/)).toBeOnTheScreen();
  });

  test('removing one of two overlapping bands clears the mark', async () => {
    await openSetting('Pace bands');
    await slideFirst('Top speed', 25);
    await screen.findByText('This band overlaps another.');
    await press('Remove Social');
    await waitFor(() => expect(screen.queryByText(/overlaps/)).toBeNull());
  });

  test('the last band can be removed', async () => {
    const { server } = await openSetting('Pace bands');
    await press('Remove Steady');
    await press('Save');
    await expectSent(server, SAVING, { paceBands: [{ name: 'Social' }] });
  });

  test('in miles, only the edge that was moved changes', async () => {
    const { server } = await openSetting('Pace bands', IN_MILES);
    await slideFirst('Bottom speed', 10);
    await press('Save');
    await expectSent(server, SAVING, {
      paceBands: [
        { minKmh: expect.closeTo(16.09), maxKmh: 24 },
        { minKmh: 24, maxKmh: 28 },
      ],
    });
  });
});

describe('the weekly target', () => {
  test('typed miles are stored as whole km', async () => {
    const { server } = await openSetting(/Weekly target/, IN_MILES);
    await type('Distance (mi)', '300');
    await press('Save');
    await expectSent(server, SAVING, { weeklyGoalKm: 483 });
  });

  test('saved untouched in miles, it stays the same', async () => {
    const { server } = await openSetting(/Weekly target/, IN_MILES);
    await press('Save');
    await expectSent(server, SAVING, { weeklyGoalKm: 500 });
  });
});

describe('channels', () => {
  test('moving one sends the whole order', async () => {
    const { server } = await openSetting('Manage channels');
    await press('Move kit up');
    await expectSent(server, `PUT ${GROUP_PATH}/channels/order`, {
      channelIds: [KIT.id, GENERAL.id],
    });
  });

  test('one is renamed from its sheet', async () => {
    const { server } = await openSetting('Manage channels');
    await press('kit');
    await type('Channel name', ' for-sale ');
    await press('Save');
    await expectSent(server, `PATCH /channels/${KIT.id}`, { name: 'for-sale' });
  });

  test('a second try corrects a new one that arrived unanswered', async () => {
    const { server } = await openSetting('Manage channels');
    server.on(`POST ${GROUP_PATH}/channels`, { name: 'first-try' });
    await press('New channel');
    await type('Channel name', 'for-sale');
    await press('Save');
    const [{ body }] = server.callsTo(`POST ${GROUP_PATH}/channels`);
    await expectSent(server, `PATCH /channels/${body.id}`, {
      name: 'for-sale',
    });
  });

  test('a refused deletion says why', async () => {
    const { server } = await openSetting('Manage channels');
    server.on(`DELETE /channels/${KIT.id}`, new Refusal('last_channel'));
    await press('kit');
    await press('Delete channel');
    expect(await screen.findByText(/at least one channel/)).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('an admin promotes one', async () => {
    const { server } = await showGroup();
    await press('Members', 'tab');
    await press('Manage Tom Baker');
    await press('Make admin');
    await expectSent(server, `PATCH ${GROUP_PATH}/members/${TOM.id}`, {
      role: 'admin',
    });
  });

  test('the owner hands the group to one', async () => {
    const { server } = await showGroup();
    await press('Members', 'tab');
    await press('Manage Tom Baker');
    await press('Make owner');
    await expectSent(server, `PUT ${GROUP_PATH}/owner`, { userId: TOM.id });
  });

  test('an admin removes one', async () => {
    const { server } = await showGroup();
    await press('Members', 'tab');
    await press('Manage Tom Baker');
    await press('Remove from group');
    await expectSent(
      server,
      `DELETE ${GROUP_PATH}/members/${TOM.id}`,
      undefined
    );
  });

  test('another admin has no menu on the owner', async () => {
    await showGroup({ ownerId: TOM.id });
    await press('Members', 'tab');
    await screen.findByText('Tom Baker');
    expect(screen.queryByLabelText('Manage Tom Baker')).toBeNull();
  });

  test('only the owner is offered Delete group', async () => {
    await showGroup({ ownerId: TOM.id });
    await press('Group settings');
    await screen.findByText('Leave group');
    expect(screen.queryByText('Delete group')).toBeNull();
  });

  test('the last admin is told to hand over before leaving', async () => {
    const { server } = await showGroup();
    server.on(`POST ${GROUP_PATH}/leave`, new Refusal('last_admin'));
    await press('Group settings');
    await press('Leave group');
    expect(await screen.findByText(/someone else an admin/)).toBeOnTheScreen();
  });
});

describe('the invite', () => {
  test.each([
    ['Copy link', 'clipboard'],
    ['Share', 'share'],
  ])('%s hands its link over', async (button, to) => {
    const { world } = await openSetting('Invite riders');
    await press(button);
    expect(world.get().handovers).toEqual([
      { to, text: expect.stringContaining(sampleGroup().inviteUrl) },
    ]);
  });

  test('an expired one is hidden until it is reset', async () => {
    const { server } = await showGroup({
      inviteExpiresAt: '2027-01-06T09:00:00.000Z',
    });
    await press('Invite riders');
    await screen.findByText('The invite has expired');
    expect(screen.queryByLabelText('Invite QR code')).toBeNull();

    server.on(`POST ${GROUP_PATH}/invite/reset`, () => {
      server.on(`GET ${GROUP_PATH}`, sampleGroup());
      return sampleGroup();
    });
    await press('Reset invite');
    expect(await screen.findByLabelText('Invite QR code')).toBeOnTheScreen();
  });
});
