// Which screen a link opens.

import { readLink } from '@softpedal/shared';
import type { StackParams } from './types';

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

export function destinationOf(
  url: string,
  serverUrl: string
): Destination | null {
  const link = readLink(url, serverUrl);
  switch (link?.name) {
    case 'ride':
      return { name: 'Ride', params: { rideId: link.value } };
    case 'liveRide':
      return { name: 'Dashboard', params: { rideId: link.value } };
    case 'rideSummary':
      return { name: 'RideSummary', params: { rideId: link.value } };
    case 'rideLink':
      return { name: 'RideLink', params: { token: link.value } };
    case 'group':
      return { name: 'Group', params: { groupId: link.value } };
    case 'chat':
      return { name: 'Conversation', params: { channelId: link.value } };
    case 'profile':
      return { name: 'Profile', params: undefined };
    case 'invite':
      return { name: 'JoinGroup', params: { inviteCode: link.value } };
    case 'rider':
      return { name: 'Rider', params: { userId: link.value } };
    case 'sos':
      return { name: 'SosView', params: { token: link.value } };
    default:
      return null;
  }
}

/** What a server with sign-up by invitation takes as one. */
export function invitationIn(
  destination: Destination | null
): string | undefined {
  switch (destination?.name) {
    case 'JoinGroup':
      return destination.params.inviteCode;
    case 'RideLink':
      return destination.params.token;
    default:
      return undefined;
  }
}
