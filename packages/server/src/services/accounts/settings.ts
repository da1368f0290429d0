// The settings that follow a rider from phone to phone.

import {
  DEFAULT_ALERTS,
  type Settings,
  type SettingsChanges,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { announceChange, announcePrivacyChange } from '../announce';

export async function getSettings(
  { db }: Context,
  userId: string
): Promise<Settings> {
  const settings = await db
    .selectFrom('settings')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('rider'));
  return {
    ...settings,
    alerts: { ...DEFAULT_ALERTS, ...settings.alerts },
    updatedAt: settings.updatedAt.toISOString(),
  };
}

export async function updateSettings(
  context: Context,
  userId: string,
  { alerts = {}, ...changes }: SettingsChanges
): Promise<Settings> {
  await context.db
    .updateTable('settings')
    .set({
      ...changes,
      alerts: sql`alerts || ${JSON.stringify(alerts)}::jsonb`,
      updatedAt: context.clock.now(),
    })
    .where('userId', '=', userId)
    .execute();
  if (changes.shareDefault) await announcePrivacyChange(context, userId);
  await announceChange(context, [userId], 'account');
  return getSettings(context, userId);
}
