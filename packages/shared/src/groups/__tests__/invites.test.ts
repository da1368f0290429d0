import { expect, test } from 'vitest';
import { inviteCodeIn } from '../invites';

test.each([
  'K7MPQ2XW9D',
  ' k7mpq 2xw9d\n',
  'K7MPQ-2XW9D',
  'softpedal://join/K7MPQ2XW9D',
  'https://rides.example.org/join/K7MPQ2XW9D',
  'HTTPS://EXAMPLE.ORG/CLUB/JOIN/K7MPQ2XW9D/?from=poster',
  'Ride with us: https://rides.example.org/join/k7mpq2xw9d. See you there!',
])('the code is found in %j', text => {
  expect(inviteCodeIn(text)).toBe('K7MPQ2XW9D');
});

test.each([
  '',
  'https://example.org/menu',
  'https://rides.example.org/join/K7MPQ',
  'WIFI:S:Cafe;P:K7MPQ2XW9D;;',
])('there is no code in %j', text => {
  expect(inviteCodeIn(text)).toBeNull();
});
