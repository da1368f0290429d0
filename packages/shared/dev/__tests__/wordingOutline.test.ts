import { expect, test } from 'vitest';
import { outlineOf, outlineRequiredOf } from '../wordingOutline';

test('an outline has each key and its placeholders, whatever their order', () => {
  const wording = { ride: { when: '{{time}} on {{day}}', title: 'Ride' } };
  expect(outlineOf(wording)).toEqual({
    'ride.when': ['{{day}}', '{{time}}'],
    'ride.title': [],
  });
});

test('French needs a plural form that English does not have', () => {
  const english = { zone_one: 'One zone', zone_other: '{{count}} zones' };
  expect(outlineRequiredOf('fr', english)).toEqual({
    zone_one: [],
    zone_many: ['{{count}}'],
    zone_other: ['{{count}}'],
  });
});

test('English itself needs both of its plural forms', () => {
  const required = outlineRequiredOf('en', { zone_one: 'One zone' });
  expect(required).toHaveProperty('zone_other');
});
