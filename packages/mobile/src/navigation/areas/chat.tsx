export type ChatParams = {
  /** A channel, a ride's conversation, or a direct one with a rider. */
  Conversation: { channelId: string } | { rideId: string } | { userId: string };
};

export const chatScreens = <></>;
