import { describe, expect, test } from 'vitest';
import { replayClubRide } from './clubRide';
import { FIGURE_OF_EIGHT, OUT_AND_BACK, windingRoad } from './roads';

describe(
  'a club ride flags the puncture, once, and nobody else',
  { timeout: 60_000 },
  () => {
    test.each([
      ['on a figure of eight', FIGURE_OF_EIGHT, { seed: 1 }],
      ['with the puncture at the crossing', FIGURE_OF_EIGHT, { seed: 25 }],
      [
        'on winding roads with no route',
        windingRoad(24_000),
        { seed: 2, hasRoute: false },
      ],
      [
        'when opened on the way back of an out-and-back',
        OUT_AND_BACK,
        { seed: 20, opensAtSecond: 2200 },
      ],
      [
        'when opened at the café of an out-and-back',
        OUT_AND_BACK,
        { seed: 3, opensAtSecond: 1300 },
      ],
    ])('%s', (_, road, options) => {
      const { punctured, flagged, notified } = replayClubRide(road, options);
      expect({ flagged, notified }).toEqual({
        flagged: [punctured],
        notified: [punctured],
      });
    });
  }
);
