// The screens for what has been recorded.

import ImportScreen from '../../screens/files/ImportScreen';
import RideSummaryScreen from '../../screens/recording/RideSummaryScreen';
import TrimTrackScreen from '../../screens/recording/TrimTrackScreen';
import UploadsScreen from '../../screens/recording/UploadsScreen';
import { Stack } from '../stack';

export type RecordingParams = {
  /** It shows the file of `useImport`, which also opens it. */
  Import: undefined;
  /**
   * With `userId`, another rider's shared track. The ride itself may be closed
   * to the viewer, so its title and the rider's name come from the post.
   */
  RideSummary: {
    rideId: string;
    userId?: string;
    title?: string;
    riderName?: string;
  };
  /** With the trim as it is saved. */
  TrimTrack: { rideId: string; fromT: number | null; toT: number | null };
  Uploads: undefined;
};

export const recordingScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="RideSummary" component={RideSummaryScreen} />
    <Stack.Screen name="TrimTrack" component={TrimTrackScreen} />
    <Stack.Screen name="Uploads" component={UploadsScreen} />
  </>
);
