import { expect, test } from 'vitest';
import { riderMarkers } from '..';
import { metresBetween } from '../../geometry';
import { dashboardOn, STRAIGHT } from './roads';

function markersOf(phone: ReturnType<typeof dashboardOn>, markerM = 0) {
  return riderMarkers(phone.view().riders, markerM).map(
    ({ kind, userIds }) => `${kind}: ${userIds.join(' ')}`
  );
}

test('riders within 30 m share a marker', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 100, ben: 71, cy: 40 });
  expect(markersOf(phone)).toEqual(['riders: ana ben', 'riders: cy']);
});

test('markers that would touch on a wide map become one', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 500, ben: 410, cy: 300 });
  expect(markersOf(phone, 100)).toEqual(['riders: ana ben', 'riders: cy']);
});

test('riders side by side share a marker though their fixes are 5 s apart', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(30, { ana: [0, 250], ben: [0, 250] });
  phone.wait(5);
  phone.hear({ ana: 292 });
  expect(markersOf(phone)).toEqual(['riders: ana ben']);
});

test('an SOS is never folded into a count', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 0, ben: 0 });
  phone.hear({ cy: 0, tom: 0 }, { status: 'sos' });
  expect(markersOf(phone)).toEqual(['riders: ana ben', 'sos: cy', 'sos: tom']);
});

test('riders who may need help are never folded into a count', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 2000, ben: 2000, cy: 0, tom: 0 });
  expect(markersOf(phone)).toEqual([
    'riders: ana ben',
    'help: cy',
    'help: tom',
  ]);
});

test('a silent rider is not counted among those who pass the spot', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 0 }, { ageMs: 60_000 });
  phone.hear({ ana: 0 });
  expect(markersOf(phone)).toEqual(['signalLost: tom', 'riders: ana']);
});

test.each([
  ['paused', 5],
  ['riding', 30],
] as const)('a %s rider stays at a fix that is %d s old', (status, seconds) => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(30, { tom: [0, 250] });
  phone.hear({ tom: 250 }, { status });
  phone.wait(seconds);
  phone.update({});
  expect(
    metresBetween(phone.rider('tom').point!, STRAIGHT.at(250))
  ).toBeCloseTo(0);
});
