// Reporting a rider, or something that one has made, to whoever runs the server.

import { z } from 'zod';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';

const REPORT_KINDS = [
  'message',
  'post',
  'rider',
  'ride',
  'group',
  'route',
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'privacy',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const newReport = z.object({
  id: idField,
  kind: z.enum(REPORT_KINDS),
  targetId: idField,
  reason: z.enum(REPORT_REASONS).default('other'),
  note: textField(LIMITS.descriptionCharacters).default(''),
});
export type NewReport = z.infer<typeof newReport>;

export interface AbuseReport extends NewReport {
  createdAt: string;
}
