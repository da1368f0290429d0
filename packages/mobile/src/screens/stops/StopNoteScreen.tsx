// Notes for one of my groups what we know of a stop.

import type { ReactElement } from 'react';
import LoadedScreen from '../../components/layout/LoadedScreen';
import StopNoteEditor from '../../components/stops/notes/StopNoteEditor';
import type { ScreenProps } from '../../navigation/types';
import { useGetStopQuery } from '../../services/routes/stops';

export default function StopNoteScreen({
  route: { params },
}: ScreenProps<'StopNote'>): ReactElement {
  const query = useGetStopQuery({ id: params.poiId });
  return (
    <LoadedScreen query={query}>
      {stop => <StopNoteEditor stop={stop} groupId={params.groupId} />}
    </LoadedScreen>
  );
}
