import {
  HILL,
  MILL,
  ROUTE_ID,
  sampleRoute,
  SQUARE,
} from '../../../dev/testing/records/routes';
import {
  changeUndone,
  draftClosed,
  draftFrom,
  draftStarted,
  routeDraftSlice,
  selectImportedLine,
  selectUnsavedDraft,
  waypointsChanged,
} from '../routeDraft';

const after = (...actions) => ({
  routeDraft: actions.reduce(routeDraftSlice.reducer, undefined),
});
const editing = route => draftStarted(draftFrom(route, ROUTE_ID));

test('Undo takes back one change at a time', () => {
  const { routeDraft } = after(
    waypointsChanged([SQUARE]),
    waypointsChanged([SQUARE, MILL]),
    waypointsChanged([SQUARE, HILL]),
    changeUndone(),
    changeUndone()
  );
  expect(routeDraft.waypoints).toEqual([SQUARE]);
});

test('Undo never reaches into the draft before', () => {
  const { routeDraft } = after(
    waypointsChanged([HILL]),
    editing(sampleRoute()),
    changeUndone()
  );
  expect(routeDraft.waypoints).toEqual(sampleRoute().waypoints);
});

test('Undo brings back an imported line that was reshaped', () => {
  const route = sampleRoute({ waypoints: [] });
  const state = after(
    editing(route),
    waypointsChanged([SQUARE, HILL]),
    changeUndone()
  );
  expect(selectImportedLine(state).polyline).toBe(route.polyline);
});

test('a route that was only looked at is no work to lose', () => {
  expect(selectUnsavedDraft(after(editing(sampleRoute())))).toBeNull();
});

test('a saved draft is no work to lose', () => {
  const state = after(waypointsChanged([SQUARE, MILL]), draftClosed());
  expect(selectUnsavedDraft(state)).toBeNull();
});

test('a copy of a public route starts private', () => {
  const copy = draftFrom(sampleRoute({ visibility: 'public' }), 'another id');
  expect(copy.visibility).toBe('private');
});
