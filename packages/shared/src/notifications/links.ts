// The screens that a notification can open.

export const NOTIFICATION_LINKS = {
  ride: (rideId: string): string => `softpedal://rides/${rideId}`,
  liveRide: (rideId: string): string => `softpedal://rides/${rideId}/live`,
  chat: (channelId: string): string => `softpedal://chat/${channelId}`,
  profile: (): string => 'softpedal://profile',
};
