// The system waking a closed or hidden app: every 15 minutes at best, and
// perhaps never.

export interface Waking {
  /** Call it once, at launch. The work must end within 30 seconds. */
  onWake(work: () => Promise<void>): void;
}
