// The screens for routes and stops.

import BuilderScreen from '../../screens/routes/BuilderScreen';
import FindLoopScreen from '../../screens/routes/FindLoopScreen';
import RouteScreen from '../../screens/routes/RouteScreen';
import StopNoteScreen from '../../screens/stops/StopNoteScreen';
import StopScreen from '../../screens/stops/StopScreen';
import { Stack } from '../stack';

export type RouteParams = {
  Route: { routeId: string };
  /** It shows the draft in the store: open it with `useOpenBuilder`. */
  RouteBuilder: undefined;
  FindLoop: undefined;
  Stop: {
    poiId: string;
    routeId?: string;
    rideId?: string;
    fromBuilder?: true;
  };
  StopNote: { poiId: string; groupId: string };
};

export const routeScreens = (
  <>
    <Stack.Screen name="Route" component={RouteScreen} />
    <Stack.Screen name="RouteBuilder" component={BuilderScreen} />
    <Stack.Screen name="FindLoop" component={FindLoopScreen} />
    <Stack.Screen name="Stop" component={StopScreen} />
    <Stack.Screen name="StopNote" component={StopNoteScreen} />
  </>
);
