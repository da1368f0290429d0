import { expect, test } from 'vitest';
import { appLink, readLink, webLink } from '../links';

const SERVER = 'https://rides.example.org';

test.each([appLink('invite', 'ABC'), webLink(SERVER, 'invite', 'ABC')])(
  '%s reads back as what it was made from',
  link => {
    expect(readLink(link, SERVER)).toEqual({ name: 'invite', value: 'ABC' });
  }
);

test('a longer path is not taken for the one that it starts with', () => {
  expect(readLink('softpedal://rides/7/live', SERVER).name).toBe('liveRide');
});

test.each(['/', '?from=chat', '#top', '.'])('a trailing %s is ignored', end => {
  expect(readLink(`${SERVER}/join/ABC${end}`, SERVER).value).toBe('ABC');
});

test.each([
  `${SERVER}.evil.example/join/ABC`,
  `${SERVER}/join/`,
  'softpedal://',
])('%s is no link of ours', link => {
  expect(readLink(link, SERVER)).toBeNull();
});
