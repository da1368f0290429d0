// The way I have come: what the recording's files hold, and then each new fix.

import type { LatLng, Sample } from '@softpedal/shared';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import {
  extendTrail,
  NO_TRAIL,
  type Trail,
} from '../../helpers/dashboard/trail';
import { readBatches } from '../../outbox/sampleFiles';
import { selectFix } from '../../store/riding/readings';
import {
  selectRecording,
  selectRecordingOf,
} from '../../store/riding/recording';

export function useTrail(rideId: string): LatLng[][] {
  const { device, store } = useRuntime();
  const [lines, setLines] = useState(NO_TRAIL.lines);

  useEffect(() => {
    const recorded = selectRecordingOf(store.getState(), rideId);
    if (!recorded) return;
    let trail: Trail | null = null;
    let isVisible = false;

    function show(): void {
      if (trail && isVisible) setLines(trail.lines);
    }

    function takeUp(batches: Sample[][]): void {
      trail = NO_TRAIL;
      for (const sample of batches.flat())
        trail = extendTrail(trail, sample, sample.segment ?? 0);
      show();
    }

    function addFix(): void {
      const recording = selectRecording(store.getState());
      const fix = selectFix(store.getState());
      if (!trail || !fix || recording?.phase !== 'out') return;
      const extended = extendTrail(trail, fix, recording.segment);
      if (extended === trail) return;
      trail = extended;
      show();
    }

    readBatches(device.files, recorded).then(
      takeUp,
      device.log.errorIn('read the trail')
    );
    const stops = [
      store.subscribe(addFix),
      device.display.watchVisible(visible => {
        isVisible = visible;
        show();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [device, rideId, store]);

  return lines;
}
