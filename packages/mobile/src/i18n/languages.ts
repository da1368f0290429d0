// Each language is typed against English, so a missing or extra key is an error.

import type { Translation } from '@softpedal/shared';
import type { en } from './en';

export type German = Translation<typeof en>;
export type French = Translation<typeof en, 'many'>;
export type Spanish = Translation<typeof en, 'many'>;
export type Dutch = Translation<typeof en>;
