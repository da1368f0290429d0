// The rule for a group's pace bands, for the app's sliders and the server.

import { z } from 'zod';
import { nameField } from '../common/fields';

const PACE_KMH = { min: 0, max: 100 } as const;
export const MAX_PACE_BANDS = 10;

const speedField = z
  .number('number')
  .min(PACE_KMH.min, 'tooSmall')
  .max(PACE_KMH.max, 'tooLarge');

const paceBand = z
  .object({
    name: nameField,
    minKmh: speedField,
    maxKmh: speedField.min(1, 'tooSmall'),
  })
  .refine(band => band.minKmh < band.maxKmh, {
    path: ['maxKmh'],
    error: 'bandBackwards',
  });
export type PaceBand = z.infer<typeof paceBand>;

/** Bands may touch: 20-24 and 24-28 do not overlap. */
function overlap(one: PaceBand, other: PaceBand): boolean {
  return one.minKmh < other.maxKmh && other.minKmh < one.maxKmh;
}

/** A ride picks its band by name. */
function haveSameName(one: PaceBand, other: PaceBand): boolean {
  return one.name.toLowerCase() === other.name.toLowerCase();
}

export const paceBandsField = z
  .array(paceBand)
  .max(MAX_PACE_BANDS, { error: 'tooManyBands', abort: true })
  .superRefine((bands, issues) => {
    bands.forEach((band, index) => {
      const earlier = bands.slice(0, index);
      const refuse = (field: keyof PaceBand, message: string): void =>
        issues.addIssue({ code: 'custom', path: [index, field], message });
      if (earlier.some(other => overlap(band, other))) {
        refuse('minKmh', 'bandsOverlap');
      }
      if (earlier.some(other => haveSameName(band, other))) {
        refuse('name', 'bandNameTaken');
      }
    });
  });
