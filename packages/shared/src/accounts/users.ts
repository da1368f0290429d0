// A rider's account and settings.

import { z } from 'zod';
import { idField, nameField, timeZoneField } from '../common/fields';
import { phoneField } from '../safety/contacts';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'nl'] as const;
export const UNITS = ['km', 'mi'] as const;
export const APP_STYLES = ['system', 'light', 'dark'] as const;
export const VOICE_LEVELS = ['all', 'alerts', 'off'] as const;
export const SHARE_DEFAULTS = [
  'everyone',
  'followers',
  'group',
  'none',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Units = (typeof UNITS)[number];
export type AppStyle = (typeof APP_STYLES)[number];
export type VoiceLevel = (typeof VOICE_LEVELS)[number];
export type ShareDefault = (typeof SHARE_DEFAULTS)[number];
export type Tier = 'free' | 'plus';

/** All that one rider learns of another's account. */
export interface Rider {
  id: string;
  displayName: string;
  /** A path on the server, such as `/media/ID`. */
  photoUrl: string | null;
}

/** `displayName` is empty until the profile has been set up. */
export interface User extends Rider {
  email: string;
  units: Units;
  language: Language;
  timeZone: string;
  tier: Tier;
  storageUsedBytes: number;
  weeklyGoalKm: number;
  createdAt: string;
}

export const userChanges = z
  .object({
    displayName: nameField,
    photoId: idField.nullable(),
    units: z.enum(UNITS),
    language: z.enum(LANGUAGES),
    timeZone: timeZoneField,
    weeklyGoalKm: z.number().min(0).max(5000, 'tooLarge'),
  })
  .partial();
export type UserChanges = z.infer<typeof userChanges>;

/** An SOS has no switch: it always alerts. */
const alerts = z.object({
  rideReminders: z.boolean(),
  rideChanges: z.boolean(),
  /** E-mail for a change or a freed place that no phone has taken. */
  rideMail: z.boolean(),
  invitations: z.boolean(),
  followRequests: z.boolean(),
  messages: z.boolean(),
  crewStarting: z.boolean(),
  offTheBack: z.boolean(),
});
export type Alerts = z.infer<typeof alerts>;

export const DEFAULT_ALERTS: Alerts = {
  rideReminders: true,
  rideChanges: true,
  rideMail: true,
  invitations: true,
  followRequests: true,
  messages: true,
  crewStarting: true,
  offTheBack: true,
};

export interface Settings {
  userId: string;
  style: AppStyle;
  voice: VoiceLevel;
  shareDefault: ShareDefault;
  alerts: Alerts;
  /** The rider's own number. Only `leadersSeeContacts` shows it to anyone. */
  phone: string | null;
  /** Shows leaders that number and an emergency contact while a ride is on. */
  leadersSeeContacts: boolean;
  updatedAt: string;
}

export const settingsChanges = z
  .object({
    style: z.enum(APP_STYLES),
    voice: z.enum(VOICE_LEVELS),
    shareDefault: z.enum(SHARE_DEFAULTS),
    alerts: alerts.partial(),
    phone: phoneField.nullable(),
    leadersSeeContacts: z.boolean(),
  })
  .partial();
export type SettingsChanges = z.infer<typeof settingsChanges>;
