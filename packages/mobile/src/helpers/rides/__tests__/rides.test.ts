import { DAY_MS } from '@softpedal/shared';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import { sampleRide } from '../../../../dev/testing/records/rides';
import { MAYA } from '../../../../dev/testing/testPhone';
import { groupChoices, rideFormOf, rideFormSchema } from '../rideForm';

const START = Date.parse(sampleRide().startsAt);

describe('the editor', () => {
  const form = rideFormOf(sampleRide(), MAYA.id);
  const dayAfter = () => START + DAY_MS;

  test('refuses a start that has passed', () => {
    const { error } = rideFormSchema(dayAfter).safeParse(form);
    expect(error.issues).toMatchObject([{ path: ['startsAt'] }]);
  });

  test('lets a past ride keep its start', () => {
    expect(rideFormSchema(dayAfter, sampleRide()).parse(form)).toEqual(form);
  });

  test('refuses a group ride with no group', () => {
    const { error } = rideFormSchema(() => START).safeParse({
      ...form,
      visibility: 'group',
    });
    expect(error.issues).toMatchObject([{ path: ['groupId'] }]);
  });

  test.each(['0', '1.5', 'ten', '501'])('refuses %s places', places => {
    const paceGroups = [{ ...form.paceGroups[0], places }];
    const { error } = rideFormSchema(() => START).safeParse({
      ...form,
      paceGroups,
    });
    expect(error.issues[0].path).toEqual(['paceGroups', 0, 'places']);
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
