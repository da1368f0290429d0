import { expect, test } from 'vitest';
import { moveBy } from '../../geometry/distance';
import { encodeLine } from '../../geometry/lines';
import { withStop } from '../plannedStops';

const north = northM => moveBy({ lat: 50, lng: 8 }, { eastM: 0, northM });

test('a gap counts for no step once a stop is added', () => {
  const plan = {
    polyline: encodeLine([0, 2000, 9000, 10_000].map(north)),
    notes: [{ kind: 'gap', alongM: 2000, distanceM: 7000 }],
    steps: [
      { manoeuvre: 'start', alongM: 0, distanceM: 3000 },
      { manoeuvre: 'arrive', alongM: 10_000, distanceM: 0 },
    ],
  };
  const { steps } = withStop(plan, { id: 'cafe', name: '', ...north(1000) });
  expect(steps.map(step => step.distanceM)).toEqual([1000, 2000, 0]);
});
