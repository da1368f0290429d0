// The recorder's notifications. They use the ride channel, which can be heard
// from a pocket: the recording channel is silent.

import { appLink, type StopReminder } from '@softpedal/shared';
import type { i18n } from 'i18next';
import type { LocalNotification } from '../../device/notifications';
import type { Recording } from '../../store/riding/recording';

type Reminder = StopReminder | 'resume' | 'carried';

export const SIGN_IN_NOTICE_ID = 'sign-in-expired';

export function reminderId(reminder: Reminder): string {
  return `reminder-${reminder}`;
}

export function reminderFor(
  wording: i18n,
  rideId: string,
  reminder: Reminder
): LocalNotification {
  return {
    id: reminderId(reminder),
    channel: 'ride',
    title: wording.t(`recording.reminders.${reminder}.title`),
    body: wording.t(`recording.reminders.${reminder}.body`),
    link: appLink('liveRide', rideId),
  };
}

/** With no fixes, nobody can say that the rider has not moved. */
export function reminderWithoutGps(
  wording: i18n,
  rideId: string,
  reminder: StopReminder
): LocalNotification {
  const body = wording.t('recording.reminders.noGps');
  return { ...reminderFor(wording, rideId, reminder), body };
}

/** For a ride that the recorder had to finish itself. */
export function closingNotice(
  wording: i18n,
  rideId: string
): LocalNotification {
  return {
    id: 'ride-closed',
    channel: 'ride',
    title: wording.t('recording.closed.title'),
    body: wording.t('recording.closed.body'),
    link: appLink('rideSummary', rideId),
  };
}

/** The ride is still recorded, but the group no longer sees the rider. */
export function signInNotice(
  wording: i18n,
  { rideId, title }: Recording
): LocalNotification {
  return {
    id: SIGN_IN_NOTICE_ID,
    channel: 'ride',
    title,
    body: wording.t('errors.unauthorized'),
    link: appLink('liveRide', rideId),
  };
}
