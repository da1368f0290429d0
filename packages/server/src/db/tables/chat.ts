import type { ChannelKind, MessageType } from '@softpedal/shared';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ChatTables {
  channels: {
    id: Generated<string>;
    kind: ChannelKind;
    name: Generated<string>;
    groupId: string | null;
    rideId: string | null;
    /** The two riders of a direct conversation, the lower id first. */
    firstUserId: string | null;
    secondUserId: string | null;
    position: Generated<number>;
    lastSeq: GeneratedAlways<number>;
    /** Every message up to this one has reached everyone. */
    deliveredSeq: Generated<number>;
    revision: GeneratedAlways<number>;
    pinnedMessageId: string | null;
    activeAt: Generated<Date>;
  };
  /** How far one rider has got in a channel. A row grants no access. */
  channelMarks: {
    channelId: string;
    userId: string;
    deliveredSeq: Generated<number>;
    readSeq: Generated<number>;
    muted: Generated<boolean>;
  };
  /** Triggers set `seq` and `revision`, and empty a deleted message. */
  messages: {
    id: string;
    channelId: string;
    seq: GeneratedAlways<number>;
    revision: GeneratedAlways<number>;
    senderId: string | null;
    type: MessageType;
    body: Generated<string>;
    mediaId: string | null;
    lat: number | null;
    lng: number | null;
    rideId: string | null;
    replyToId: string | null;
    deleted: Generated<boolean>;
    /** By the sender's clock, if it waited on their phone. */
    writtenAt: Date | null;
    /** When it reached the server. */
    sentAt: Generated<Date>;
  };
  reactions: { messageId: string; userId: string; emoji: string };
}
