// Follows the location permission, and keeps Android's ride service running.

import type { Unsubscribe } from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { readingsChanged } from '../store/readings';

/**
 * Reports whether the ride may be tracked, at first and on each change. Without
 * background permission that is only while the app is on screen.
 */
export function watchTrackingPermission(
  { device: { display, location, rideService }, i18n, store }: Client,
  title: string,
  onChange: (mayTrack: boolean) => void
): Unsubscribe {
  let isOver = false;
  let isVisible = false;
  let hasService = false;
  let couldTrack: boolean | null = null;

  /** Android refuses it to a hidden app, so a refusal waits for the next look. */
  function startService(): void {
    hasService = true;
    rideService
      .start({ title, body: i18n.t('recording.service') })
      .catch(() => (hasService = false));
  }

  const stopWatching = display.watchVisible(async visible => {
    isVisible = visible;
    const permission = await location.permission();
    if (isOver) return;
    store.dispatch(readingsChanged({ permission }));

    const mayTrack =
      permission === 'always' || (permission === 'whileInUse' && isVisible);
    if (mayTrack && isVisible && !hasService) startService();
    if (mayTrack === couldTrack) return;
    couldTrack = mayTrack;
    onChange(mayTrack);
  });

  return () => {
    isOver = true;
    stopWatching();
    rideService.stop();
  };
}
