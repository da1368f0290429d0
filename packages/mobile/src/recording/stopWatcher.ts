// Notices that the rider has stopped, and reminds them once to pause and once
// to finish. The system holds a backup of each reminder, a little later, in case
// the app is asleep or dead by then.

import {
  FINISH_REMINDER_AFTER_MS,
  MINUTE_MS,
  startStillnessWatch,
  STOPPED_AFTER_MS,
  stoppedSince,
  takeReminder,
  watchFix,
  type StopReminder,
  type TimedPoint,
} from '@softpedal/shared';
import type { Client } from '../outbox/client';
import {
  readingsChanged,
  selectHasGps,
  selectReadings,
} from '../store/readings';
import { reminderFor, reminderId, reminderWithoutGps } from './reminders';

const REMINDERS: StopReminder[] = ['pause', 'finish'];
const DUE_AFTER_MS = {
  pause: STOPPED_AFTER_MS,
  finish: FINISH_REMINDER_AFTER_MS,
};
/** How late a backup is set, and so how often a moving rider's are put off. */
const BACKUP_LAG_MS = MINUTE_MS;

export interface StopWatcher {
  see(fix: TimedPoint): void;
  check(): void;
  end(): void;
}

/** `history` is the track before a relaunch, so that a stop carries on. */
export function watchForStops(
  { device: { clock, notifications }, i18n, store }: Client,
  rideId: string,
  history: TimedPoint[] = []
): StopWatcher {
  const replayed = history.reduce(
    (soFar, fix) => watchFix(soFar, fix, clock.now()),
    startStillnessWatch(history[0]?.t ?? clock.now())
  );
  // What fell due before a relaunch was shown then, or is left to its backup.
  let { watch } = takeReminder(replayed, clock.now());
  let backupsFrom: number | null = null;

  const backupAt = (from: number, reminder: StopReminder): number =>
    from + DUE_AFTER_MS[reminder] + BACKUP_LAG_MS;

  function setBackups(from: number, reminders: StopReminder[]): void {
    backupsFrom = from;
    for (const reminder of reminders) {
      const backup = reminderWithoutGps(i18n, rideId, reminder);
      notifications.schedule(backup, backupAt(from, reminder));
    }
  }

  function backupCame(reminder: StopReminder): boolean {
    return (
      backupsFrom !== null && clock.now() >= backupAt(backupsFrom, reminder)
    );
  }

  function remind(reminder: StopReminder): void {
    if (backupCame(reminder)) return;
    notifications.unschedule(reminderId(reminder));
    const word = selectHasGps(store.getState(), clock.now())
      ? reminderFor
      : reminderWithoutGps;
    notifications.show(word(i18n, rideId, reminder));
  }

  function withdraw(): void {
    backupsFrom = null;
    for (const reminder of REMINDERS)
      notifications.cancel(reminderId(reminder));
    store.dispatch(readingsChanged({ stopped: false }));
  }

  function check(): void {
    const now = clock.now();
    const since = stoppedSince(watch, now);
    const wasStopped = selectReadings(store.getState()).stopped;
    if (since === null) {
      if (wasStopped || backupCame('pause')) withdraw();
      else if (now - (backupsFrom ?? 0) >= BACKUP_LAG_MS)
        setBackups(now, REMINDERS);
      return;
    }
    if (!wasStopped) store.dispatch(readingsChanged({ stopped: true }));
    const due = takeReminder(watch, now);
    watch = due.watch;
    if (due.reminder) remind(due.reminder);
    if (due.reminder === 'pause') setBackups(since, ['finish']);
  }

  check();

  return {
    check,
    end: withdraw,
    see(fix) {
      watch = watchFix(watch, fix, clock.now());
    },
  };
}
