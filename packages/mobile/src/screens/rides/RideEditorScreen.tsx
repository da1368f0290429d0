// Opens the ride editor: at once for a new ride, or when a saved one has loaded.

import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import LoadedScreen from '../../components/layout/LoadedScreen';
import RideEditor from '../../components/rides/editor/RideEditor';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides';

export default function RideEditorScreen(
  screen: ScreenProps<'RideEditor'>
): ReactElement {
  const { rideId } = screen.route.params;
  const query = useGetRideQuery(rideId ?? skipToken);
  if (!rideId) return <RideEditor {...screen} />;
  return (
    <LoadedScreen query={query}>
      {ride => <RideEditor {...screen} ride={ride} />}
    </LoadedScreen>
  );
}
