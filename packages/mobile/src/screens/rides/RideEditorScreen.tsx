// Opens the ride editor: at once for a new ride, or when the ride to change or
// to ride again has loaded.

import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import LoadedScreen from '../../components/layout/LoadedScreen';
import RideEditor from '../../components/rides/editor/RideEditor';
import { useDevice } from '../../context/RuntimeContext';
import { againRideForm } from '../../helpers/rides/rideAgain';
import {
  blankRideForm,
  meetingOf,
  rideFormOf,
} from '../../helpers/rides/rideForm';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides/rides';

export default function RideEditorScreen(
  screen: ScreenProps<'RideEditor'>
): ReactElement {
  const { clock } = useDevice();
  const me = useMe();
  const myGroups = useMyGroups();
  const { params } = screen.route;
  const query = useGetRideQuery(
    params.rideId ?? params.pastRideId ?? skipToken
  );

  if (params.rideId) {
    return (
      <LoadedScreen query={query}>
        {ride => (
          <RideEditor
            {...screen}
            ride={ride}
            firstValues={rideFormOf(ride, me.id)}
            firstMeeting={meetingOf(ride)}
          />
        )}
      </LoadedScreen>
    );
  }
  if (params.pastRideId) {
    return (
      <LoadedScreen query={query}>
        {past => (
          <LoadedScreen query={myGroups}>
            {groups => (
              <RideEditor
                {...screen}
                firstValues={againRideForm(clock.now(), me, past, groups)}
                firstMeeting={meetingOf(past)}
                isRouteLeftOut={past.route !== null && !past.mayReuseRoute}
              />
            )}
          </LoadedScreen>
        )}
      </LoadedScreen>
    );
  }
  return (
    <RideEditor
      {...screen}
      firstValues={blankRideForm(clock.now(), me, params)}
    />
  );
}
