// Random riders with random zones, sharing defaults, scopes and blocks.

import { SHARE_DEFAULTS } from '@softpedal/shared';
import fc from 'fast-check';

const RIDERS = 4;
const eachRider = item =>
  fc.array(item, { minLength: RIDERS, maxLength: RIDERS });
const usually = fc.constantFrom(true, true, true, false);

/** How a viewer came to stand with a rider, and the scope if one was granted. */
const history = fc.record({
  end: fc.constantFrom(
    'none',
    'none',
    'asked',
    'following',
    'following',
    'unfollowed',
    'blocked',
    'unblocked'
  ),
  scope: fc.record({
    location: fc.boolean(),
    speed: fc.boolean(),
    power: fc.boolean(),
  }),
});

export const randomClub = eachRider(
  fc.record({
    shareDefault: fc.constantFrom(...SHARE_DEFAULTS),
    isGoing: usually,
    inGroup: usually,
    sharesTrack: usually,
    inSos: usually.map(isFine => !isFine),
    viewers: eachRider(history),
    zones: fc.array(
      fc.record({
        northM: fc.integer({ min: 0, max: 1000 }),
        eastM: fc.integer({ min: -100, max: 100 }),
        radiusM: fc.integer({ min: 100, max: 250 }),
      }),
      { maxLength: 2 }
    ),
  })
);
