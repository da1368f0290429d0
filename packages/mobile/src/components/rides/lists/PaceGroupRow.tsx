// One pace group on its event's card: its band, distance, leader and places.

import { useNavigation } from '@react-navigation/native';
import type { PaceGroup } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { joinFacts } from '../../../helpers/facts';
import { leadersText } from '../../../helpers/rides/paceGroups';
import { usePaceLabel } from '../../../hooks/groups/usePaceLabel';
import { useFormat } from '../../../hooks/useFormat';
import BadgedRow from '../../lists/BadgedRow';
import LeaderFace from '../attendees/LeaderFace';
import { paceGroupBadge } from '../rideBadges';

interface PaceGroupRowProps {
  group: PaceGroup;
  name: string;
}

export default function PaceGroupRow({
  group,
  name,
}: PaceGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const format = useFormat();
  const navigation = useNavigation();
  const paceLabel = usePaceLabel();
  const { id: rideId, pace, route, goingCount: count } = group;
  const badge = paceGroupBadge(t, group, clock.now());
  return (
    <BadgedRow
      leading={<LeaderFace group={group} />}
      title={name}
      aside={pace && paceLabel(pace)}
      detail={joinFacts([
        route
          ? format.wholeDistance(route.distanceM)
          : t('rides.going', { count }),
        leadersText(t, group).front,
      ])}
      badge={badge}
      chevron={!badge}
      onPress={() => navigation.navigate('Ride', { rideId })}
    />
  );
}
