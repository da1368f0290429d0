// Puts a name, a face and a role to the ids in a ride's frames.

import type { Attendee, Rider } from '@softpedal/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRide } from '../../services/rides/liveRides';
import { useMe } from '../useMe';
import { useAppSelector } from '../useStore';

export type RiderOnRide = Rider & Pick<Attendee, 'role'>;

export function useRiders(rideId: string): (userId: string) => RiderOnRide {
  const { t } = useTranslation();
  const me = useMe();
  const attendees = useAppSelector(
    state => selectRide(state, rideId)?.attendees
  );
  return useMemo(() => {
    const byId = new Map(attendees?.map(one => [one.userId, one]));
    // A latecomer's first frame can arrive before the new list of attendees.
    const unknown = {
      displayName: t('dashboard.unknownRider'),
      photoUrl: null,
    };
    return id => {
      const { displayName, photoUrl } =
        id === me.id ? me : (byId.get(id) ?? unknown);
      return { id, displayName, photoUrl, role: byId.get(id)?.role ?? null };
    };
  }, [attendees, me, t]);
}
