export type RecordingParams = {
  /** With `userId`, another rider's shared track. */
  RideSummary: { rideId: string; userId?: string };
  Uploads: undefined;
};

export const recordingScreens = <></>;
