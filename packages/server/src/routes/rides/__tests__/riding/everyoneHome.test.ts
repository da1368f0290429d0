import { isEveryoneHome } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { newChatClub } from '../../../../../dev/testing/chat';
import {
  changeRide,
  inDays,
  joinRide,
  newRide,
  press,
  rideUnderway,
} from '../../../../../dev/testing/rides';
import { addContact } from '../../../../../dev/testing/safety';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';

const server = await startTestServer();

// Ana is the group's owner.
let ana, ben, cat, group;
beforeEach(async () => {
  ({ ana, ben, cat, group } = await newChatClub(server));
});

const clubRide = (organizer, fields = {}) =>
  newRide(organizer, { visibility: 'group', groupId: group.id, ...fields });

describe('Everyone home', () => {
  const checksOf = async ({ id }) =>
    (await ana.api.get(`/rides/${id}/home`).expect(200)).body.items;
  const tickOffBen = (caller, { id }) =>
    caller.api.put(`/rides/${id}/home/${ben.id}`).send({ tick: 'home' });
  const bensCheck = async ride =>
    (await checksOf(ride)).find(({ userId }) => userId === ben.id);

  async function giveBenContacts(leadersSeeContacts?) {
    await addContact(ben, { name: 'Sam' });
    const settings = { phone: '07700 900456', leadersSeeContacts };
    await ben.api.patch('/me/settings').send(settings).expect(200);
  }

  test('waits for a rider with no app until a leader ticks them off', async () => {
    const ride = await joinRide(ben, await rideUnderway(ana));
    await press(ana, ride, 'finish');
    expect(isEveryoneHome(await checksOf(ride))).toBe(false);
    await tickOffBen(ana, ride).expect(204);
    expect(isEveryoneHome(await checksOf(ride))).toBe(true);
  });

  test('takes no tick from a plain attendee', async () => {
    await tickOffBen(cat, await rideUnderway(ana, ben, cat)).expect(403);
  });

  test('forgets a tick when its rider sets out', async () => {
    const ride = await joinRide(ben, await rideUnderway(ana));
    await tickOffBen(ana, ride);
    await press(ben, ride, 'start');
    expect((await bensCheck(ride)).tick).toBeNull();
  });

  test('forgets a tick when the ride gets a new date', async () => {
    const ride = await joinRide(ben, await clubRide(ana));
    await tickOffBen(ana, ride);
    await changeRide(ana, ride, { startsAt: inDays(7) });
    expect((await bensCheck(ride)).tick).toBeNull();
  });

  test('shows no contacts by default', async () => {
    await giveBenContacts();
    expect(await bensCheck(await rideUnderway(ana, ben))).toMatchObject({
      phone: null,
      emergencyContact: null,
    });
  });

  test('shows the contacts of a rider who opted in', async () => {
    await giveBenContacts(true);
    expect(await bensCheck(await rideUnderway(ana, ben))).toMatchObject({
      phone: '07700 900456',
      emergencyContact: { name: 'Sam' },
    });
  });

  test('does not show them to a leader who starts days early', async () => {
    await giveBenContacts(true);
    const ride = await joinRide(
      ben,
      await clubRide(ana, { startsAt: inDays(3) })
    );
    await press(ana, ride, 'start');
    expect((await bensCheck(ride)).phone).toBeNull();
  });
});
