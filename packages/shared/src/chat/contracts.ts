// Conversations and their messages.

export type ChannelKind = 'group' | 'direct' | 'ride';
export type MessageType =
  'text' | 'photo' | 'voice' | 'location' | 'rideInvite';

export interface Message {
  id: string;
  channelId: string;
  senderId: string;
  type: MessageType;
  body: string;
  mediaId: string | null;
  lat: number | null;
  lng: number | null;
  rideId: string | null;
  reactions: Record<string, string>;
  deliveredTo: string[];
  sentAt: string;
}
