export type RouteParams = {
  Route: { routeId: string };
  Stop: { poiId: string; routeId?: string; rideId?: string };
};

export const routeScreens = <></>;
