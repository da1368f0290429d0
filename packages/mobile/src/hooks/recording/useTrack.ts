// A track from the server, which knows the terrain. The phone's own copy stands
// in while the server lacks a part of it or cannot be reached.

import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { readTrack, type TrackContent } from '../../recording/storedTracks';
import type { Query } from '../../services/query';
import { useGetTrackQuery, type TrackKey } from '../../services/rides/tracks';
import { selectHasUnsentSamples } from '../../store/outbox';
import type { StoredTrack } from '../../store/riding/recording';
import { useAppSelector } from '../useStore';

export function useTrack(
  key: TrackKey,
  stored?: StoredTrack
): Query<TrackContent> {
  const runtime = useRuntime();
  const [copy, setCopy] = useState<TrackContent>();
  const isUnsent = useAppSelector(state =>
    selectHasUnsentSamples(state, key.rideId)
  );
  const query = useGetTrackQuery(key, { skip: stored && isUnsent });

  useEffect(() => {
    if (stored)
      readTrack(runtime, stored)
        .then(setCopy)
        .catch(runtime.device.log.errorIn('read a track'));
  }, [runtime, stored]);

  if (!stored) return query;
  return { ...query, currentData: query.currentData ?? copy, error: undefined };
}
