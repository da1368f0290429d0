// The formatter for the rider's language and units, or for the phone's until
// someone has signed in.

import { createSelector } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type { Locale } from '../device/system';
import { createFormat, type Format } from '../helpers/format';
import { bestLanguage, localeFor } from '../i18n';
import { selectUser } from './account';
import type { RootState } from './reducer';

export function createFormatSelector(
  wording: i18n,
  phone: Locale
): (state: RootState) => Format {
  const tags = phone.languageTags();
  const phoneUnits = phone.usesMetric() ? 'km' : 'mi';
  return createSelector(
    [
      (state: RootState) => selectUser(state)?.language ?? bestLanguage(tags),
      (state: RootState) => selectUser(state)?.units ?? phoneUnits,
    ],
    (language, units) =>
      createFormat({
        t: wording.getFixedT(language),
        locale: localeFor(language, tags),
        units,
        uses24HourClock: phone.uses24HourClock(),
      })
  );
}
