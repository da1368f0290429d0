import { DAY_MS, HOUR_MS } from '@softpedal/shared';
import { sampleGroup } from '../../../dev/testing/records/groups';
import { sampleRide, TOM } from '../../../dev/testing/records/rides';
import { MILL, sampleStop, SQUARE } from '../../../dev/testing/records/routes';
import { groupChoices, rideFormOf, rideFormSchema } from '../rideForm';
import { mayInvite, mayStart, stopsOfRide } from '../rides';

const START = Date.parse(sampleRide().startsAt);
const finished = sampleRide({ state: 'finished' });

test('a latecomer may start a ride that the others have finished', () => {
  expect(mayStart(finished, START + 3 * HOUR_MS)).toBe(true);
});

test("yesterday's finished ride is not offered to start", () => {
  expect(mayStart(finished, START + DAY_MS)).toBe(false);
});

test('nobody new may start a finished ride', () => {
  expect(mayStart({ ...finished, myRsvp: 'invited' }, START)).toBe(false);
});

test.each([
  ['public', true],
  ['group', false],
  ['private', false],
])('whether a guest may invite to a %s ride is %s', (visibility, may) => {
  expect(mayInvite(sampleRide({ visibility }), TOM.id)).toBe(may);
});

describe("a ride's stop", () => {
  const best = sampleStop({
    id: 'best',
    recommendation: { rank: 1, reasons: [] },
  });
  const other = sampleStop({ id: 'other' });

  test('is the one that its route calls at', () => {
    const waypoints = [SQUARE, { ...MILL, poiId: 'other' }];
    expect(stopsOfRide([best, other], waypoints).stops).toEqual([other]);
  });

  test('is otherwise the best one, as a suggestion', () => {
    expect(stopsOfRide([best, other], [SQUARE, MILL])).toEqual({
      stops: [best],
      arePlanned: false,
    });
  });
});

describe('the editor', () => {
  const form = rideFormOf(sampleRide());
  const dayAfter = () => START + DAY_MS;

  test('refuses a start that has passed', () => {
    const { error } = rideFormSchema(dayAfter).safeParse(form);
    expect(error.issues).toMatchObject([{ path: ['startsAt'] }]);
  });

  test('lets a past ride keep its start', () => {
    expect(rideFormSchema(dayAfter, form.startsAt).parse(form)).toEqual(form);
  });

  test('refuses a group ride with no group', () => {
    const { error } = rideFormSchema(() => START).safeParse({
      ...form,
      visibility: 'group',
    });
    expect(error.issues).toMatchObject([{ path: ['groupId'] }]);
  });

  test("offers a ride's own copy of a band that the group has changed", () => {
    const group = sampleGroup({
      paceBands: [{ name: 'Steady', minKmh: 24, maxKmh: 28 }],
    });
    const pace = { minKmh: 20, maxKmh: 24 };
    const ride = sampleRide({ groupId: group.id, paceBand: 'Steady', pace });
    expect(groupChoices([group], ride)).toMatchObject([{ paceBands: [pace] }]);
  });
});
