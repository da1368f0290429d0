// The ride dashboard: the one screen that also turns sideways.

import DashboardScreen from '../../screens/dashboard/DashboardScreen';
import { Stack } from '../stack';

export type DashboardParams = {
  Dashboard: { rideId: string };
};

export const dashboardScreens = (
  <Stack.Screen
    name="Dashboard"
    component={DashboardScreen}
    // A glove that drags the map must not swipe the screen away.
    options={{ orientation: 'all', gestureEnabled: false }}
  />
);
