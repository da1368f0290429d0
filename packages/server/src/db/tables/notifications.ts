import type { Notice, PushPayload } from '@softpedal/shared';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export type Audience = 'riders' | 'contacts';

export interface NotificationTables {
  pushTokens: { sessionId: string; value: string };
  /** One row for a notice that has not been delivered yet. */
  queuedNotices: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    notice: Json<Notice>;
    audience: Audience;
    recipientIds: string[];
    subject: string | null;
    urgent: boolean;
    messageId: string | null;
    riderId: string | null;
    attempts: Generated<number>;
    queuedAt: Date;
    /** Set while it is held back or being delivered, and after a failure. */
    notBefore: Date | null;
  };
  /** One row for each rider whose phone has not taken a notice yet. */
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
    /** When it goes by e-mail. Null once it has, or if it never will. */
    mailAt: Date | null;
  };
  sentReminders: { rideId: string; userId: string; startsAt: Date };
  jobs: {
    name: string;
    dueAt: Date;
    /** Since it last worked. */
    failures: Generated<number>;
    succeededAt: Date | null;
  };
}
