import { createFormat } from '../format';

const format = createFormat({
  t: key => key,
  locale: 'en-GB',
  units: 'km',
  uses24HourClock: true,
});
const START = '2027-01-09T09:00:00Z';

test("a time is shown in the ride's own zone", () => {
  expect(format.time(START, 'Pacific/Auckland')).toBe('22:00');
});

test("a zone that the phone does not know gives the phone's own time", () => {
  expect(format.time(START, 'Europe/Merrow')).toBe(format.time(START));
});
