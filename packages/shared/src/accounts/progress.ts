// A rider's weeks. Dates are `YYYY-MM-DD` in the rider's own time zone, and a
// ride counts on the day that it began.

export interface DayTotals {
  date: string;
  distanceM: number;
}

export interface WeekTotals {
  /** A Monday. */
  startsOn: string;
  distanceM: number;
  gainM: number;
  movingSeconds: number;
  rides: number;
}

export interface WeeklyProgress {
  weeklyGoalKm: number;
  today: string;
  /** This week, from Monday to Sunday. */
  days: DayTotals[];
  thisWeek: WeekTotals;
  /** Newest first, empty weeks included. */
  pastWeeks: WeekTotals[];
}
