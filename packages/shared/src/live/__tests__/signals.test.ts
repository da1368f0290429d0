import { expect, test } from 'vitest';
import { isMySignalOver, summarizeStrip } from '..';
import { SIGNALS } from '../../rides';
import { dashboardOn, place, STRAIGHT } from './roads';

const summaryOf = phone =>
  summarizeStrip(phone.view().strip).map(part => `${part.count} ${part.kind}`);
const isOver = phone => isMySignalOver(phone.group(), phone.now());

function afterTomTurnsOff() {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(30, { me: [0, 200], ana: [100, 300], tom: [0, 200] });
  for (let metres = 35; metres < 1500; metres += 35) {
    phone.wait(5);
    phone.hear({ me: 200 + metres, ana: 300 + metres });
    phone.hear({ tom: 0 }, place(metres, 200));
  }
  return phone;
}

test.each(SIGNALS)('%s takes the place of "may need help"', signal => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('tom', signal);
  phone.hear({ me: 5000, ana: 5000, tom: 3000 });
  expect(phone.rider('tom')).toMatchObject({ signal, mayNeedHelp: false });
});

test('whoever stays with a mechanical needs no help either', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('tom', 'mechanical');
  phone.hear({ me: 5000, ben: 5000, tom: 3000, ana: 3010 });
  expect(phone.flagged()).toEqual([]);
});

test('a mechanical and their companion read as two stopped', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('tom', 'mechanical');
  phone.hear({ me: 5000, ben: 5000, tom: 4400, ana: 4410 });
  expect(summaryOf(phone)).toEqual(['2 together', '2 stopped']);
});

test('riders who are late do not hold the median back', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('ana', 'late');
  phone.signal('ben', 'late');
  phone.hear({ me: 5000, tom: 3900, ana: 0, ben: 0 });
  expect(phone.flagged()).toEqual(['tom']);
});

test("a rider going home is counted, but is off the strip's scale", () => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('tom', 'goingHome');
  phone.hear({ me: 5000, ana: 5000, tom: 0 });
  expect(phone.view().strip.bunches).toMatchObject([{ at: 0.5 }]);
  expect(summaryOf(phone)).toEqual(['2 together', '1 goingHome']);
});

test('riders left standing read as stopped', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(30, { me: [0, 200], ben: [0, 200], tom: [0, 200] });
  phone.ride(60, { me: [200, 630], ben: [200, 630], tom: [200, 200] });
  expect(summaryOf(phone)).toEqual(['2 together', '1 stopped']);
});

test('a rider who leaves the route reads off route, not "may need help"', () => {
  expect(afterTomTurnsOff().rider('tom')).toMatchObject({
    isOffRoute: true,
    mayNeedHelp: false,
  });
});

test("a rider's leaving the route changes nobody else's gap", () => {
  expect(afterTomTurnsOff().rider('ana').gapM).toBeCloseTo(100, -1);
});

test('a rider who lies still off the route may need help', () => {
  const phone = afterTomTurnsOff();
  phone.hear({ tom: 0 }, { ...place(1470, 200), status: 'stopped' });
  expect(phone.flagged()).toEqual(['tom']);
});

test.each([
  ['mechanical', true],
  ['wait', true],
  ['late', true],
  ['goingHome', false],
] as const)('riding with the group again ends %s: %s', (signal, ends) => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('me', signal);
  phone.ride(45, { me: [0, 300], ana: [20, 320] });
  expect(isOver(phone)).toBe(ends);
});

test('a signal stays while the group stands with me', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.signal('me', 'mechanical');
  phone.ride(120, { me: [0, 0], ana: [20, 20] });
  expect(isOver(phone)).toBe(false);
});

test('a signal stays while I chase with one companion', () => {
  const phone = dashboardOn(STRAIGHT);
  const front = [2000, 2800] as [number, number];
  phone.signal('me', 'mechanical');
  phone.ride(120, { me: [0, 800], ana: [0, 800], ben: front, cy: front });
  expect(isOver(phone)).toBe(false);
});

test('a signal given in the bunch is not cleared at once', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(120, { me: [0, 800], ana: [20, 820] });
  phone.signal('me', 'wait');
  phone.ride(10, { me: [830, 900], ana: [850, 920] });
  expect(isOver(phone)).toBe(false);
});
