export type DashboardParams = {
  Dashboard: { rideId: string };
};

export const dashboardScreens = <></>;
