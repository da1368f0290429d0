// Follows the location permission, and keeps Android's ride service running.

import type { Unsubscribe } from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { readingsChanged } from '../store/riding/readings';
import type { Recording } from '../store/riding/recording';
import { selectIsInSos } from '../store/safety/safety';

/**
 * Reports whether the ride may be tracked, at first and on each change. Without
 * background permission that is only while the app is on screen, or during
 * an SOS, whose text message puts the app out of sight.
 */
export function watchTrackingPermission(
  {
    device: { display, location, log, rideService },
    i18n,
    listen,
    store,
  }: Client,
  { rideId, title }: Pick<Recording, 'rideId' | 'title'>,
  onChange: (mayTrack: boolean) => void
): Unsubscribe {
  let isOver = false;
  let isVisible = false;
  let wasOpened = false;
  let hasService = false;
  let couldTrack: boolean | null = null;

  /** Android refuses it to a hidden app, so a refusal waits for the next look. */
  function startService(): void {
    hasService = true;
    rideService
      .start({ title, body: i18n.t('recording.service') })
      .catch(error => {
        log.error('start the ride service', error);
        hasService = false;
      });
  }

  async function check(): Promise<void> {
    const permission = await location.permission();
    if (isOver) return;
    store.dispatch(readingsChanged({ permission }));

    const isInUse = isVisible || selectIsInSos(store.getState(), rideId);
    // The system waking a killed app must not put the rider back on the map.
    const mayTrack =
      (permission === 'always' && (wasOpened || isInUse)) ||
      (permission === 'whileInUse' && isInUse);
    if (mayTrack && isVisible && !hasService) startService();
    if (mayTrack === couldTrack) return;
    couldTrack = mayTrack;
    onChange(mayTrack);
  }

  const stopWatching = display.watchVisible(visible => {
    isVisible = visible;
    wasOpened ||= visible;
    check().catch(log.errorIn('check the location permission'));
  });
  const stopListening = listen({
    predicate: (_action, state, before) =>
      selectIsInSos(state, rideId) !== selectIsInSos(before, rideId),
    effect: check,
  });

  return () => {
    isOver = true;
    stopWatching();
    stopListening();
    rideService.stop().catch(log.errorIn('stop the ride service'));
  };
}
