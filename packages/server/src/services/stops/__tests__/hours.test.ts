import { afterEach, expect, test, vi } from 'vitest';
import { openingAt, weekFrom } from '../hours';

const LONDON = 'Europe/London';
const SATURDAY_NOON = new Date('2027-01-09T12:00Z');

const stop = (hours: string | null) => ({ lat: 52, lng: -1, hours });

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Los_Angeles', 'Asia/Kolkata'])(
  'a server in %s reads hours in the zone that it is asked for',
  serverZone => {
    vi.stubEnv('TZ', serverZone);
    const saturdayAtTen = new Date('2027-01-08T21:00Z');
    expect(
      openingAt(stop('Sa 09:00-11:00'), saturdayAtTen, 'Pacific/Auckland')
    ).toMatchObject({ state: 'open', changesAt: '2027-01-08T22:00:00.000Z' });
  }
);

test('the next opening allows for the clocks going forward', () => {
  const eveningBefore = new Date('2027-03-27T20:00Z');
  expect(openingAt(stop('09:00-17:00'), eveningBefore, LONDON)).toMatchObject({
    state: 'closed',
    changesAt: '2027-03-28T08:00:00.000Z',
  });
});

test('public holidays are those of where the stop is', () => {
  const summerBankHoliday = new Date('2027-08-30T11:00Z');
  const hours = 'Mo-Su 09:00-17:00; PH off';
  const inScotland = { lat: 56, lng: -4, hours };
  expect(openingAt(stop(hours), summerBankHoliday, LONDON).state).toBe(
    'closed'
  );
  expect(openingAt(inScotland, summerBankHoliday, LONDON).state).toBe('open');
});

test('a change of menu is not a closing time', () => {
  const hours = '08:00-13:00 open "Brunch", Mo-Su 13:00-16:00 open "Tea"';
  expect(openingAt(stop(hours), SATURDAY_NOON, LONDON).changesAt).toBe(
    '2027-01-09T16:00:00.000Z'
  );
});

test('a stop that never shuts has no closing time', () => {
  expect(openingAt(stop('24/7'), SATURDAY_NOON, LONDON)).toMatchObject({
    state: 'open',
    changesAt: null,
  });
});

test.each([
  null,
  'when the flag is up',
  '"ring ahead"',
  'Mo 99:00-',
  'dawn-dusk',
])('hours of %j are unknown', hours => {
  expect(openingAt(stop(hours), SATURDAY_NOON, LONDON).state).toBe('unknown');
  expect(weekFrom(stop(hours), SATURDAY_NOON, LONDON)).toBeNull();
});

test('the week gives each day its spans, and none to a closed day', () => {
  const week = weekFrom(
    stop('Sa 09:00-12:30,18:00-24:00'),
    SATURDAY_NOON,
    LONDON
  );
  expect(week).toHaveLength(7);
  expect(week!.slice(0, 2)).toEqual([
    {
      date: '2027-01-09',
      spans: [
        { fromMinute: 540, toMinute: 750, isCertain: true },
        { fromMinute: 1080, toMinute: 1440, isCertain: true },
      ],
    },
    { date: '2027-01-10', spans: [] },
  ]);
});
