// The screens for planning rides, and those that open from Home.

import type { InvitationRequest } from '@softpedal/shared';
import type { Meeting } from '../../helpers/rides/rideForm';
import ProgressScreen from '../../screens/home/ProgressScreen';
import UpcomingRidesScreen from '../../screens/home/UpcomingRidesScreen';
import AttendeesScreen from '../../screens/rides/AttendeesScreen';
import MeetingPointScreen from '../../screens/rides/MeetingPointScreen';
import RideEditorScreen from '../../screens/rides/RideEditorScreen';
import RideInviteScreen from '../../screens/rides/RideInviteScreen';
import RideLinkScreen from '../../screens/rides/RideLinkScreen';
import RideScreen from '../../screens/rides/RideScreen';
import { Stack } from '../stack';

export type RideParams = {
  Ride: { rideId: string };
  /** With `rideId` it edits; a past ride, a route or a group fills in a new one. */
  RideEditor: {
    rideId?: string;
    pastRideId?: string;
    routeId?: string;
    groupId?: string;
    startsAt?: string;
    meeting?: Meeting;
    invitees?: InvitationRequest;
  };
  MeetingPoint: { meeting: Meeting | null; routeId?: string | null };
  /** Invites to a saved ride, or changes the editor's choice for a new one. */
  RideInvite: { rideId?: string; invitees?: InvitationRequest };
  RideLink: { token: string };
  Attendees: { rideId: string };
  Progress: undefined;
  UpcomingRides: undefined;
};

export const rideScreens = (
  <>
    <Stack.Screen name="Ride" component={RideScreen} />
    <Stack.Screen name="RideEditor" component={RideEditorScreen} />
    <Stack.Screen name="MeetingPoint" component={MeetingPointScreen} />
    <Stack.Screen name="RideInvite" component={RideInviteScreen} />
    <Stack.Screen name="RideLink" component={RideLinkScreen} />
    <Stack.Screen name="Attendees" component={AttendeesScreen} />
    <Stack.Screen name="Progress" component={ProgressScreen} />
    <Stack.Screen name="UpcomingRides" component={UpcomingRidesScreen} />
  </>
);
