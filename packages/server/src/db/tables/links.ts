/** Links that need no sign-in. Withdrawing one deletes its row. */
export interface LinkTables {
  rideLinks: { rideId: string; token: string };
  followLinks: {
    rideId: string;
    userId: string;
    token: string;
    /** The attendee's when it was made. It differs after a Finish and a new Start. */
    restartedAt: Date | null;
  };
  calendarLinks: { userId: string; token: string };
}
