import { afterEach, expect, test, vi } from 'vitest';
import { exactlyAt, openingOn, weekFrom } from '../hours';

const SATURDAY_NOON = new Date('2027-01-09T12:00Z');

const stop = (hours: string | null) => ({ lat: 52, lng: -1, hours });
const openingAt = (place, at) => openingOn(place, exactlyAt(new Date(at)));

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Los_Angeles', 'Asia/Kolkata'])(
  'a server in %s reads hours by the stop’s own clocks',
  serverZone => {
    vi.stubEnv('TZ', serverZone);
    const inAuckland = { lat: -36.85, lng: 174.76, hours: 'Sa 09:00-11:00' };
    const saturdayAtTen = new Date('2027-01-08T21:00Z');
    expect(openingAt(inAuckland, saturdayAtTen)).toMatchObject({
      state: 'open',
      changesAt: '2027-01-08T22:00:00.000Z',
    });
  }
);

test('the next opening allows for the clocks going forward', () => {
  const eveningBefore = new Date('2027-03-27T20:00Z');
  expect(openingAt(stop('09:00-17:00'), eveningBefore)).toMatchObject({
    state: 'closed',
    changesAt: '2027-03-28T08:00:00.000Z',
  });
});

test('public holidays are those of where the stop is', () => {
  const summerBankHoliday = new Date('2027-08-30T11:00Z');
  const hours = 'Mo-Su 09:00-17:00; PH off';
  const inScotland = { lat: 56, lng: -4, hours };
  expect(openingAt(stop(hours), summerBankHoliday).state).toBe('closed');
  expect(openingAt(inScotland, summerBankHoliday).state).toBe('open');
});

test('a change of menu is not a closing time', () => {
  const hours = '08:00-13:00 open "Brunch", Mo-Su 13:00-16:00 open "Tea"';
  expect(openingAt(stop(hours), SATURDAY_NOON).changesAt).toBe(
    '2027-01-09T16:00:00.000Z'
  );
});

test('a stop that never shuts has no closing time', () => {
  expect(openingAt(stop('24/7'), SATURDAY_NOON)).toMatchObject({
    state: 'open',
    changesAt: null,
  });
});

test.each([null, 'when the flag is up', '"ring ahead"', 'Mo 99:00-'])(
  'hours of %j are unknown',
  hours => {
    expect(openingAt(stop(hours), SATURDAY_NOON).state).toBe('unknown');
    expect(weekFrom(stop(hours), SATURDAY_NOON)).toBeNull();
  }
);

test('the week gives each day its spans, and none to a closed day', () => {
  const week = weekFrom(stop('Sa 09:00-12:30,18:00-24:00'), SATURDAY_NOON);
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

test('the day after a holiday opens at its usual time', () => {
  const cafe = stop('Mo-Sa 09:00-17:00; Su,PH off');
  expect(openingAt(cafe, '2027-05-03T11:00Z')).toMatchObject({
    state: 'closed',
    changesAt: '2027-05-04T08:00:00.000Z',
  });
});

test.each([
  ['Mo off', '2027-01-11T11:00Z', 'closed'],
  ['Mo off', '2027-01-12T11:00Z', 'unknown'],
  ['Nov-Feb off', '2027-07-10T11:00Z', 'unknown'],
  ['Apr-Sep', '2027-07-10T02:00Z', 'unknown'],
  ['Apr-Sep', '2027-01-12T11:00Z', 'closed'],
  ['closed', '2027-01-12T11:00Z', 'closed'],
])('"%s", which names no times, is at %s %s', (hours, at, state) => {
  expect(openingAt(stop(hours), at)).toMatchObject({ state, changesAt: null });
});

test('a weekend that ends at dusk leaves the weekdays readable', () => {
  const cafe = stop('Mo-Fr 09:00-17:00; Sa,Su 09:00-dusk');
  expect(openingAt(cafe, '2027-01-12T11:00Z').state).toBe('open');
});

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'a server in %s closes a stop at that stop’s sunset',
  serverZone => {
    vi.stubEnv('TZ', serverZone);
    const kiosk = { lat: 50.7, lng: -1.29, hours: '09:00-sunset' };
    expect(openingAt(kiosk, '2027-07-10T11:00Z')).toMatchObject({
      state: 'open',
      changesAt: expect.stringMatching(/^2027-07-10T20:1/),
    });
  }
);

test.each([
  ['10:00-13:00', 'open'],
  ['11:30-16:00', 'opening'],
  ['08:00-11:30', 'closing'],
  ['13:00-16:00', 'closed'],
])('arriving from 11:00 to 12:00, hours of %s are %s', (hours, state) => {
  const earliest = new Date('2027-01-09T11:00Z');
  expect(
    openingOn(stop(hours), { earliest, latest: SATURDAY_NOON }).state
  ).toBe(state);
});

test.each([
  ['Mo-Su 09:00-10:00', 'closed'],
  ['when the flag is up', 'unknown'],
  [null, 'unknown'],
])(
  'over hours of %j, a noted Saturday is open and Sunday stays %s',
  (hours, onSunday) => {
    const cafe = {
      ...stop(hours),
      notedHours: { Sa: { from: '09:00', to: '16:00' } },
    };
    const noons = [SATURDAY_NOON, '2027-01-10T12:00Z'];
    expect(noons.map(at => openingAt(cafe, at).state)).toEqual([
      'open',
      onSunday,
    ]);
  }
);
