// The parts of a follower's scope, and a name for each way of combining them.

import type { Scope } from '@softpedal/shared';

export const SCOPE_PARTS = ['location', 'speed', 'power'] as const;

/** What any other rider on the ride sees by default. */
export const USUAL_SCOPE: Scope = { location: true, speed: true, power: false };

type ScopeName =
  | keyof Scope
  | 'nothing'
  | 'locationSpeed'
  | 'locationPower'
  | 'speedPower'
  | 'everything';

export function scopeName({ location, speed, power }: Scope): ScopeName {
  if (location && speed) return power ? 'everything' : 'locationSpeed';
  if (location) return power ? 'locationPower' : 'location';
  if (speed) return power ? 'speedPower' : 'speed';
  return power ? 'power' : 'nothing';
}
