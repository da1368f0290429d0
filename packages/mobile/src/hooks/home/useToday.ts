// Today's date in words, kept right across midnight and a night in a pocket.

import { MINUTE_MS } from '@softpedal/shared';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import { useFormat } from '../useFormat';

/** As `format.longDay` gives it, in the phone's time zone unless one is given. */
export function useToday(timeZone?: string): string {
  const { clock, display } = useDevice();
  const format = useFormat();
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [
        clock.every(MINUTE_MS, check),
        display.watchVisible(check),
      ];
      return () => stops.forEach(stop => stop());
    },
    [clock, display]
  );
  return useSyncExternalStore(subscribe, () =>
    format.longDay(clock.now(), timeZone)
  );
}
