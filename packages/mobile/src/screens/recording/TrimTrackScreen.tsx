// Trims the rider's own track, and has its carried stretches counted or not.

import type { ReactElement } from 'react';
import LoadedScreen from '../../components/layout/LoadedScreen';
import TrimEditor from '../../components/summary/trim/TrimEditor';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useGetTrackQuery } from '../../services/rides/tracks';

export default function TrimTrackScreen({
  route,
}: ScreenProps<'TrimTrack'>): ReactElement {
  const { rideId, fromT, toT } = route.params;
  const query = useGetTrackQuery({ rideId, userId: useMe().id, whole: true });
  return (
    <LoadedScreen query={query}>
      {track => (
        <TrimEditor
          track={track}
          saved={{ fromT, toT, countsCarried: track.countsCarried }}
        />
      )}
    </LoadedScreen>
  );
}
