// The whole group on one line, the front at the right, with its sentence.

import type { RideRole } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { spreadApart } from '../../../helpers/dashboard/spreadApart';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLiveView } from '../../../store/riding/live';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import PinDisc, { type PinDiscProps } from '../../map/PinDisc';
import { useRiderDisc } from '../map/useRiderDisc';
import RoleMarks from './RoleMarks';

const MY_BUNCH_SIZE = 36;
const BUNCH_SIZE = 30;
/** About one bead, as a share of the strip. */
const BEAD_SPACING = 0.14;

interface GroupStripViewProps {
  rideId: string;
}

interface BeadProps extends PinDiscProps {
  at: number;
  roles?: RideRole[];
}

function Bead({ at, roles = [], ...disc }: BeadProps): ReactElement {
  return (
    <View style={[styles.bead, { left: `${at * 100}%` }]}>
      <PinDisc {...disc} />
      <RoleMarks roles={roles} />
    </View>
  );
}

export default function GroupStripView({
  rideId,
}: GroupStripViewProps): ReactElement | null {
  const { colors } = useAppearance();
  const isShort = useIsShort();
  const me = useMe();
  const wording = useLiveWording();
  const riderOf = useRiders(rideId);
  const discOf = useRiderDisc(rideId);
  const { strip } = useAppSelector(state => selectLiveView(state, rideId));
  const { bunches, offScale, regroupAt } = strip;
  const drawn = bunches.flatMap(({ userIds }) => userIds);
  if (drawn.length + offScale.length < 2) return null;

  const beads: BeadProps[] = bunches.map(({ at, kind, userIds }) => ({
    ...discOf({ kind, userIds }),
    at,
    roles: userIds.flatMap(userId => riderOf(userId).role ?? []),
    size: userIds.includes(me.id) ? MY_BUNCH_SIZE : BUNCH_SIZE,
  }));
  if (regroupAt !== null) {
    beads.push({
      at: regroupAt,
      fill: 'goodFill',
      glyph: Flag,
      size: BUNCH_SIZE,
    });
  }

  return (
    <View style={styles.strip}>
      <View aria-hidden style={styles.beads}>
        <View style={[styles.road, { backgroundColor: colors.handle }]} />
        {spreadApart(beads, BEAD_SPACING).map((bead, index) => (
          <Bead key={index} {...bead} />
        ))}
      </View>
      <AppText variant={isShort ? 'strong' : 'heading'}>
        {wording.strip(strip)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  beads: {
    height: MY_BUNCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: MY_BUNCH_SIZE / 2,
  },
  road: {
    height: 4,
    marginHorizontal: -MY_BUNCH_SIZE / 2,
    borderRadius: radius.round,
  },
  bead: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MY_BUNCH_SIZE,
    height: MY_BUNCH_SIZE,
    marginLeft: -MY_BUNCH_SIZE / 2,
  },
});
