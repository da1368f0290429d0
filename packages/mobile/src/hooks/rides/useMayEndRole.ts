// Asks before an answer costs me my role as a leader or the back marker.

import type { RideSummary, RsvpRequest } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../dialogs/useConfirm';
import { useMe } from '../useMe';

/** Declining ends a role on this ride, and going ends one on another pace group. */
export function useMayEndRole(): (
  ride: RideSummary,
  rsvp: RsvpRequest['rsvp']
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const me = useMe();

  return async (ride, rsvp) => {
    const hasRoleElsewhere = ride.paceGroups.some(
      ({ id, leaders }) =>
        id !== ride.id && leaders.some(({ userId }) => userId === me.id)
    );
    const endsRole = rsvp === 'going' ? hasRoleElsewhere : ride.myRole !== null;
    if (!endsRole) return true;
    return confirm({
      title: t('attendance.stepDown.title'),
      message: t('attendance.stepDown.message'),
      confirmLabel: t('attendance.stepDown.action'),
    });
  };
}
