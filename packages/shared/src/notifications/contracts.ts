// What riders are notified of.

interface AboutRide {
  rideId: string;
  rideTitle: string;
}

/** Something that happened, before it is put into a rider's language. */
export type Notice =
  | ({ kind: 'rideReminder'; startsAt: string; timeZone: string } & AboutRide)
  | ({ kind: 'rideChanged' | 'rideCancelled' } & AboutRide)
  | ({
      kind: 'rideInvitation' | 'crewStarting' | 'sos' | 'sosCleared';
      riderName: string;
    } & AboutRide)
  | { kind: 'followRequest'; riderName: string }
  | { kind: 'message'; channelId: string; riderName: string; preview: string };

export interface PushPayload {
  /** The phone shows each id once. */
  id: string;
  kind: Notice['kind'];
  title: string;
  body: string;
  /** The link that a tap opens. */
  link: string;
}

export interface NotificationFrame {
  type: 'notification';
  payload: PushPayload;
}
