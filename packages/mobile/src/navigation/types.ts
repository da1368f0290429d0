// Every screen and what it is opened with. Each area lists its own in areas/.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CodeRequest } from '@softpedal/shared';
import type { AccountParams } from './areas/account';
import type { ChatParams } from './areas/chat';
import type { GroupParams } from './areas/groups';
import type { DashboardParams } from './areas/dashboard';
import type { RecordingParams } from './areas/recording';
import type { RideParams } from './areas/rides';
import type { RouteParams } from './areas/routes';
import type { SafetyParams } from './areas/safety';

export type TabParams = {
  Home: undefined;
  Rides: undefined;
  Routes: undefined;
  /** With a ride, each stop says whether it is open when the group arrives. */
  Coffee: { routeId: string; rideId?: string } | undefined;
  Groups: undefined;
  Chat: undefined;
};

export type StackParams = {
  Email: undefined;
  Code: CodeRequest;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  ChatParams &
  GroupParams &
  DashboardParams &
  RecordingParams &
  RideParams &
  RouteParams &
  SafetyParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
