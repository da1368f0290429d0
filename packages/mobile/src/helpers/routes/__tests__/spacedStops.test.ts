import { sampleStop } from '../../../../dev/testing/records/routes';
import { spacedStops } from '../spacedStops';

const inTown = Array.from({ length: 20 }, (_, index) =>
  sampleStop({ alongM: index, offRouteM: 400 - 10 * index })
);
const onTheHill = sampleStop({ alongM: 30_000, offRouteM: 450 });

test('a town is left with the stop that is nearest to the road', () => {
  expect(spacedStops([...inTown, onTheHill])).toEqual([inTown[19], onTheHill]);
});

test('a saved stop stays, however far it is from the road', () => {
  const saved = sampleStop({ alongM: 0, offRouteM: 490, savedBy: 'me' });
  expect(spacedStops([saved, ...inTown, onTheHill])).toContain(saved);
});

test('a few stops all stay', () => {
  const few = [...inTown.slice(0, 3), onTheHill];
  expect(spacedStops(few)).toEqual(few);
});

test('stops that are on no route all stay', () => {
  const nearMe = inTown.map(stop => ({ ...stop, alongM: undefined }));
  expect(spacedStops(nearMe)).toEqual(nearMe);
});
