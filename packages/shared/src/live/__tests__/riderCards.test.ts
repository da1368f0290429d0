import { expect, test } from 'vitest';
import { riderCards } from '..';
import { dashboardOn, LOOP, STRAIGHT } from './roads';

const idsOn = phone => riderCards(phone.view()).map(({ userId }) => userId);

test('cards run from the worst trouble, then from the back to the front', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ me: 5000, ana: 5010, ben: 5600, cy: 4500, tom: 3000 });
  phone.hear({ silent: 5020 }, { ageMs: 90_000 });
  phone.hear({ zoe: 5700 }, { status: 'sos' });
  phone.hear({ abe: 0 }, { status: 'finished' });
  expect(idsOn(phone)).toEqual([
    'zoe',
    'tom',
    'silent',
    'cy',
    'ana',
    'ben',
    'abe',
  ]);
});

test('cards keep their order when the lead changes within a bunch', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1000, ben: 1020 });
  const before = idsOn(phone);
  phone.wait(10);
  phone.hear({ ana: 1100, ben: 1080 });
  expect(idsOn(phone)).toEqual(before);
});

test('someone who only watches is told where riders are in the group', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1000, ben: 990, cy: 553 });
  expect(riderCards(phone.view())).toMatchObject([
    { userId: 'cy', side: 'behind', distanceM: 440 },
    { side: 'withGroup' },
    { side: 'withGroup' },
  ]);
});

test('a route that loads late measures the gaps of riders already heard', () => {
  const phone = dashboardOn(LOOP, { hasRoute: false });
  phone.hear({ me: 2600, ana: 3300 });
  phone.loadRoute();
  expect(riderCards(phone.view())).toMatchObject([
    { side: 'ahead', distanceM: 700 },
  ]);
});
