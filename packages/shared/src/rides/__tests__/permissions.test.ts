import { expect, test } from 'vitest';
import { HOUR_MS } from '../../common/time';
import { ridePermissions } from '../permissions';

const RIDE = {
  organizerId: 'another',
  state: 'planned',
  startsAt: '2027-01-09T09:00:00Z',
  visibility: 'group',
  solo: false,
  needsLeader: false,
  leaderStarted: false,
  myRsvp: null,
  myRole: null,
  myGroupRole: 'member',
};

function may(facts, hoursAfterStart = -1) {
  const nowMs = Date.parse(RIDE.startsAt) + hoursAfterStart * HOUR_MS;
  return ridePermissions({ ...RIDE, ...facts }, 'me', nowMs);
}

test.each([
  [{ organizerId: 'me' }, true],
  [{ myRole: 'leader' }, true],
  [{ myGroupRole: 'admin' }, true],
  [{ myRole: 'backMarker' }, false],
])('%o manages the ride: %s', (facts, manages) => {
  expect(may(facts).manage).toBe(manages);
});

test.each([
  ['while others are out early', false, -1, true],
  ['once a leader has started', true, -1, false],
  ['after the start time with riders out', false, 0, false],
])('cancelling %s', (_, leaderStarted, hours, isAllowed) => {
  const facts = { myRole: 'leader', state: 'active', leaderStarted };
  expect(may(facts, hours).cancel).toBe(isAllowed);
});

test('a plain member invites to a public ride only', () => {
  expect([may({ visibility: 'public' }).invite, may({}).invite]).toEqual([
    true,
    false,
  ]);
});

test('a ride that is over can be declined, and not joined', () => {
  expect(may({ state: 'finished' })).toMatchObject({
    decline: true,
    join: false,
  });
});

test('a latecomer is offered Start for twelve hours', () => {
  const facts = { state: 'finished', myRsvp: 'going' };
  expect([may(facts, 11).start, may(facts, 12).start]).toEqual([true, false]);
});

test('a waiting rider may chat, and not watch', () => {
  expect(may({ myRsvp: 'waitlisted' })).toMatchObject({
    chat: true,
    watch: false,
  });
});

test('an organizer who is not riding may chat', () => {
  expect(may({ organizerId: 'me', myRsvp: 'declined' }).chat).toBe(true);
});
