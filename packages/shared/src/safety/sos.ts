// An SOS, as the ride hears of it.

/** Carries no position: that travels in `location` frames, through the gate. */
export interface SosFrame {
  type: 'sos';
  rideId: string;
  userId: string;
  /** False when the rider says that they are OK. */
  active: boolean;
}
