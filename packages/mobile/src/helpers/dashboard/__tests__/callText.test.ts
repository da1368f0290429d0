import { createI18n } from '../../../i18n';
import { callText } from '../callText';
import { createFormat } from '../../format';
import { shortName } from '../../names';

function textOf(call, language = 'en', units = 'km') {
  const { t } = createI18n(language);
  const format = createFormat({
    t,
    locale: language,
    units,
    uses24HourClock: true,
  });
  return callText({ t, format, nameOf: name => name }, call);
}

const stopped = (distanceM, ...userIds) => ({
  kind: 'stopped',
  userIds,
  where: { side: 'behind', distanceM },
});

test.each([
  [stopped(40, 'Tom'), 'Tom has stopped, 40 metres back'],
  [stopped(410, 'Tom', 'Ana'), 'Tom and Ana have stopped, 400 metres back'],
  [stopped(990, 'Tom', 'Ana', 'Cy'), '3 riders have stopped, 1 kilometre back'],
])('riders are named, or counted from three on: %#', (call, text) => {
  expect(textOf(call)).toBe(text);
});

test.each([
  ['de', 'km', 'Tom hat angehalten, 1,2 Kilometer hinter dir'],
  ['en', 'mi', 'Tom has stopped, 0.7 miles back'],
])('a distance is spelt out in %s and %s', (language, units, text) => {
  expect(textOf(stopped(1200, 'Tom'), language, units)).toBe(text);
});

test('two riders with one first name are told apart', () => {
  const names = ['Tom Baker', 'Tom Hill', 'Ana Kovac'];
  expect(names.map(name => shortName(name, names))).toEqual([
    'Tom Baker',
    'Tom Hill',
    'Ana',
  ]);
});
