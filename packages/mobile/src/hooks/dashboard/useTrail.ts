// The way I have come: what the recording's files hold, and then each new fix.

import { metresBetween, type LatLng } from '@softpedal/shared';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { readBatches } from '../../outbox/sampleFiles';
import { selectFix } from '../../store/readings';
import { selectRecording } from '../../store/recording';

const CRUMB_SPACING_M = 25;

/** One line for each stretch between pauses. */
export function useTrail(rideId: string): LatLng[][] {
  const { device, store } = useRuntime();
  const [trail, setTrail] = useState<LatLng[][]>([]);

  useEffect(() => {
    const recorded = selectRecording(store.getState());
    if (recorded?.rideId !== rideId) return;
    const lines = new Map<number, LatLng[]>();
    let isRead = false;

    function extend(segment: number, { lat, lng }: LatLng): boolean {
      const line = lines.get(segment) ?? [];
      const last = line.at(-1);
      if (last && metresBetween(last, { lat, lng }) < CRUMB_SPACING_M)
        return false;
      line.push({ lat, lng });
      lines.set(segment, line);
      return true;
    }
    const show = (): void =>
      setTrail([...lines.values()].map(line => [...line]));

    readBatches(device.files, recorded).then(batches => {
      for (const sample of batches.flat()) extend(sample.segment ?? 0, sample);
      isRead = true;
      show();
    });
    return store.subscribe(() => {
      const recording = selectRecording(store.getState());
      const fix = selectFix(store.getState());
      if (!isRead || !fix || recording?.phase !== 'out') return;
      if (extend(recording.segment, fix)) show();
    });
  }, [device, rideId, store]);

  return trail;
}
