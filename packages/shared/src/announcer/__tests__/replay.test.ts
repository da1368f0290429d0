import { beforeAll, describe, expect, test } from 'vitest';
import { replayRide, type Replay } from '../../../dev/replay/replayRide';
import { alarmsIn, verdictOn } from '../../../dev/replay/verdict';
import { roadWithTurns, straightWays } from '../../guidance/__tests__/rider';
import { range } from '../../tracks/__tests__/line';

/** A ring of 24 km in steps, whose turns lie from 100 to 800 m apart. */
function steppedLoop() {
  const ring = range(0, 24).map(index => {
    const angle = (2 * Math.PI * index) / 24 + 0.01;
    return [3000 * Math.cos(angle), 3000 * Math.sin(angle)];
  });
  const corners = ring.flatMap(([eastM, northM], index) => {
    const [nextEastM, nextNorthM] = ring[index + 1] ?? [eastM, northM];
    const shorterM = Math.min(
      Math.abs(nextEastM - eastM),
      Math.abs(nextNorthM - northM)
    );
    const corner = [eastM, northM];
    return shorterM > 60 ? [corner, [eastM, nextNorthM]] : [corner];
  });
  return roadWithTurns(corners, 13_000).route;
}

describe.each([
  { seed: 1, pressesButton: false, puncture: 'stopped Ana Tom', within: 45 },
  { seed: 2, pressesButton: true, puncture: 'mechanical Tom', within: 5 },
])(
  'twelve riders on a loop, seed $seed',
  ({ puncture, within, ...options }) => {
    let replay: Replay;
    beforeAll(async () => {
      replay = await replayRide(steppedLoop(), {
        ...options,
        findWays: straightWays,
        secondsToSay: () => 3,
      });
    }, 120_000);

    test('every turn is called 4 to 30 s before it', () => {
      const { turnCount, uncalledTurns } = verdictOn(replay);
      expect(turnCount).toBeGreaterThan(80);
      expect(uncalledTurns).toEqual([]);
    });

    test(`the leader hears of the puncture within ${within} s`, () => {
      expect(verdictOn(replay).punctureHeardSeconds).toBeLessThanOrEqual(
        within
      );
    });

    test('the leader hears of each mishap once', () => {
      expect(alarmsIn(replay.leader)).toEqual([
        'late Raj',
        'strayed Maya',
        puncture,
        'goingHome Ivy',
      ]);
    });

    test('there is no false alarm', () => {
      expect(verdictOn(replay).falseAlarms).toEqual([]);
    });
  }
);
