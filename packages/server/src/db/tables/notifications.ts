import type { PushPayload } from '@softpedal/shared';
import type { GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export interface NotificationTables {
  pushTokens: { sessionId: string; value: string };
  waitingNotifications: {
    userId: string;
    id: string;
    position: GeneratedAlways<number>;
    payload: Json<PushPayload>;
    messageId: string | null;
    /** No foreign key: word of a cancellation outlives the ride. */
    rideId: string | null;
    /** The rider whom it names. */
    riderId: string | null;
    expiresAt: Date;
  };
  sentReminders: { rideId: string; userId: string; startsAt: Date };
}
