// What the place that a detour leads to is called.

import type { Destination } from '@softpedal/shared';
import type { TFunction } from 'i18next';

export function destinationName(
  t: TFunction,
  destination: Destination,
  nameOf: (userId: string) => string
): string {
  if (destination.kind === 'rider') return nameOf(destination.userId);
  if (destination.kind === 'stop' && destination.name) return destination.name;
  return t(`detours.places.${destination.kind}`);
}
