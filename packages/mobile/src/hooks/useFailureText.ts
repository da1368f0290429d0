// Words a failed call for the rider.

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../helpers/failure';

export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const { code, details = {} } = toFailure(error);
      return t([`errors.${code}`, 'errors.unexpected'], {
        replace: {
          ...details,
          minutes: Math.ceil(Number(details.retryAfterSeconds ?? 1) / 60),
          waypoint: Number(details.waypointIndex ?? 0) + 1,
        },
      });
    },
    [t]
  );
}
