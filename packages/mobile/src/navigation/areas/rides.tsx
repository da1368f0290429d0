export type RideParams = {
  Ride: { rideId: string };
  /** With `rideId` it edits; the others fill in a new ride. */
  RideEditor: { rideId?: string; routeId?: string; groupId?: string };
};

export const rideScreens = <></>;
