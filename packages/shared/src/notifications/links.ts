// The screens that a notification can open.

import { appLink } from '../common/links';

export const NOTIFICATION_LINKS = {
  ride: (rideId: string): string => appLink('ride', rideId),
  liveRide: (rideId: string): string => appLink('liveRide', rideId),
  group: (groupId: string): string => appLink('group', groupId),
  chat: (channelId: string): string => appLink('chat', channelId),
  profile: (): string => appLink('profile'),
};
