// Who else rode, and whether they have all finished. It takes a leader to
// "Everyone home" on the ride's page.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName } from '../../helpers/names';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useMe } from '../../hooks/useMe';
import Faces from '../basics/Faces';
import Row from '../lists/Row';

interface CompanionsProps {
  ride: Ride;
}

const MAX_FACES = 3;

export default function Companions({
  ride,
}: CompanionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useMe().id;
  const manages = useManagesRide(ride);
  const others = ride.attendees.filter(
    ({ userId, phase }) => userId !== myId && phase !== 'waiting'
  );
  if (!others[0]) return null;
  const name = firstName(others[0].displayName);
  const unfinished = others.filter(({ phase }) => phase !== 'finished');

  return (
    <Row
      leading={<Faces riders={others.slice(0, MAX_FACES)} />}
      title={
        others.length === 1
          ? t('tracks.companions.with', { name })
          : t('tracks.companions.withMore', { name, count: others.length - 1 })
      }
      detail={
        unfinished.length === 0
          ? t('tracks.companions.allFinished')
          : t('tracks.companions.unfinished', { count: unfinished.length })
      }
      onPress={() =>
        navigation.navigate(
          manages ? 'Ride' : 'Attendees',
          { rideId: ride.id },
          { pop: true }
        )
      }
    />
  );
}
