// Notices that the rider has stopped, and reminds them once to pause, unless they
// have, and once to finish. The system holds a backup of each reminder, a little
// later, in case the app is asleep or dead by then.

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
import type { Client } from '../../outbox/client';
import { readingsChanged, selectHasGps } from '../../store/riding/readings';
import { selectIsPaused } from '../../store/riding/recording';
import { reminderFor, reminderId, reminderWithoutGps } from './notifications';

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
  pause(): void;
  end(): void;
}

/** `history` is the track before a relaunch, so that a stop carries on. */
export function watchForStops(
  { device: { clock, log, notifications }, i18n, store }: Client,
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
  let isStopped = false;
  let isPaused = selectIsPaused(store.getState());

  const logError = log.errorIn('remind of a stop');
  const applies = (reminder: StopReminder): boolean =>
    reminder === 'finish' || !isPaused;
  const backupAt = (from: number, reminder: StopReminder): number =>
    from + DUE_AFTER_MS[reminder] + BACKUP_LAG_MS;

  function setBackups(from: number, reminders: StopReminder[]): void {
    backupsFrom = from;
    for (const reminder of reminders.filter(applies)) {
      const backup = reminderWithoutGps(i18n, rideId, reminder);
      notifications.schedule(backup, backupAt(from, reminder)).catch(logError);
    }
  }

  function backupCame(reminder: StopReminder): boolean {
    return (
      backupsFrom !== null && clock.now() >= backupAt(backupsFrom, reminder)
    );
  }

  function remind(reminder: StopReminder): void {
    if (!applies(reminder) || backupCame(reminder)) return;
    notifications.unschedule(reminderId(reminder)).catch(logError);
    const word = selectHasGps(store.getState(), clock.now())
      ? reminderFor
      : reminderWithoutGps;
    notifications.show(word(i18n, rideId, reminder)).catch(logError);
  }

  /** To the group, a paused rider is paused and not stopped. */
  function setStopped(stopped: boolean): void {
    isStopped = stopped;
    store.dispatch(readingsChanged({ stopped: stopped && !isPaused }));
  }

  function withdraw(): void {
    backupsFrom = null;
    for (const reminder of REMINDERS)
      notifications.cancel(reminderId(reminder)).catch(logError);
    setStopped(false);
  }

  function check(): void {
    const now = clock.now();
    const since = stoppedSince(watch, now);
    if (since === null) {
      if (isStopped || backupCame('pause')) withdraw();
      else if (now - (backupsFrom ?? 0) >= BACKUP_LAG_MS)
        setBackups(now, REMINDERS);
      return;
    }
    if (!isStopped) setStopped(true);
    const due = takeReminder(watch, now);
    watch = due.watch;
    if (due.reminder) remind(due.reminder);
    if (due.reminder === 'pause') setBackups(since, ['finish']);
  }

  check();

  return {
    check,
    end: withdraw,
    pause() {
      isPaused = true;
      notifications.cancel(reminderId('pause')).catch(logError);
      setStopped(isStopped);
    },
    see(fix) {
      watch = watchFix(watch, fix, clock.now());
    },
  };
}
