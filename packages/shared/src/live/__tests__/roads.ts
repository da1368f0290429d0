// Invented roads, drawn in metres east and north, and riders' reports on them.

import { encodeLine, moveBy, pointAlong } from '../../geometry';
import { prepareRoute } from '../../guidance';
import type { LiveRider, Signal } from '../../rides';
import type { RouteStep } from '../../routes';
import { range, START } from '../../tracks/__tests__/line';
import {
  moveGroupToRoute,
  startLiveGroup,
  updateLiveGroup,
  viewLiveGroup,
  type LiveGroupUpdate,
} from '..';

export function place(eastM: number, northM: number) {
  return moveBy({ lat: 50, lng: 8 }, { eastM, northM });
}

export function roadThrough(corners: number[][], steps: RouteStep[] = []) {
  const polyline = encodeLine(
    corners.map(([eastM, northM]) => place(eastM!, northM!))
  );
  const route = prepareRoute({ polyline, steps });
  return {
    route,
    at: (alongM: number) => pointAlong(route.points, route.distances, alongM),
  };
}
export type Road = ReturnType<typeof roadThrough>;

export const STRAIGHT = roadThrough([
  [0, 0],
  [0, 20_000],
]);
export const OUT_AND_BACK = roadThrough([
  [0, 0],
  [0, 10_000],
  [0, 0],
]);
export const LOOP = roadThrough([
  [0, 0],
  [0, 3000],
  [3000, 3000],
  [3000, 0],
  [0, 0],
]);

/** About 24 km. It crosses itself at a quarter and at three quarters. */
export const FIGURE_OF_EIGHT = roadThrough(
  range(0, 800).map(index => {
    const angle = (2 * Math.PI * index) / 800;
    return [4000 * Math.cos(angle), 2000 * Math.sin(2 * angle)];
  })
);

/** Long bends that double back, with tight ones on top of them. */
export function windingRoad(lengthM: number) {
  let [eastM, northM] = [0, 0];
  return roadThrough(
    range(0, lengthM / 20).map(index => {
      const heading = 1.7 * Math.sin(index / 45) + 0.9 * Math.sin(index / 6);
      eastM += 20 * Math.sin(heading);
      northM += 20 * Math.cos(heading);
      return [eastM, northM];
    })
  );
}

/** One phone's dashboard. The rider called `me` is its owner. */
export function dashboardOn(road: Road, { hasRoute = true } = {}) {
  let group = startLiveGroup('me', hasRoute ? road.route : null);
  let now = START;
  const dropped: string[] = [];
  const signals = new Map<string, Signal | undefined>();

  function update(news: LiveGroupUpdate) {
    group = updateLiveGroup(group, news, now);
    dropped.push(...group.justDropped);
  }

  /** Each rider reports from so many metres along the road. */
  function hear(
    places: Record<string, number>,
    changes: Partial<LiveRider> = {}
  ) {
    const riders = Object.entries(places).map(([userId, alongM]) => ({
      userId,
      status: 'riding' as const,
      ageMs: 0,
      t: now - (changes.ageMs ?? 0),
      signal: signals.get(userId),
      ...road.at(alongM),
      ...changes,
    }));
    const me = riders.find(({ userId }) => userId === 'me');
    update({ riders, mine: me && { ...me, fix: me } });
  }

  function wait(seconds: number) {
    now += seconds * 1000;
  }

  /** Each rider goes steadily from one place to another, reporting every 5 s. */
  function ride(seconds: number, legs: Record<string, [number, number]>) {
    for (const step of range(0, seconds / 5)) {
      const share = (step * 5) / seconds;
      wait(5);
      hear(
        Object.fromEntries(
          Object.entries(legs).map(([userId, [from, to]]) => [
            userId,
            from + (to - from) * share,
          ])
        )
      );
    }
  }

  const view = () => viewLiveGroup(group, now);

  return {
    update,
    hear,
    wait,
    ride,
    view,
    dropped,
    group: () => group,
    now: () => now,
    /** It goes with each of the rider's reports from now on. */
    signal: (userId: string, signal?: Signal) => signals.set(userId, signal),
    dropPoints(...places: number[]) {
      const regroupPoints = places.map(alongM => ({
        id: String(alongM),
        ...road.at(alongM),
      }));
      update({ regroupPoints });
    },
    rollCall: () => view().rollCalls[0]!,
    loadRoute() {
      group = moveGroupToRoute(group, road.route);
      update({});
    },
    rider: (id: string) => view().riders.find(({ userId }) => userId === id)!,
    flagged: () =>
      view()
        .riders.filter(rider => rider.mayNeedHelp)
        .map(({ userId }) => userId),
  };
}
