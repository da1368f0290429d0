// A group's next ride as one card: its map, its plan and a row for each pace group.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { joinFacts } from '../../../helpers/facts';
import { paceGroupName } from '../../../helpers/rides/paceGroups';
import { meetingPointOf, repeatOf } from '../../../helpers/rides/rides';
import { useRideCamera } from '../../../hooks/rides/useRideCamera';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import { useLine } from '../../../hooks/routes/useLine';
import { useRideStops } from '../../../hooks/stops/useRideStops';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Touchable from '../../controls/Touchable';
import MapCanvas from '../../map/MapCanvas';
import { stopPins } from '../../stops/stopPins';
import { meetingPin } from '../meetingPin';
import DateTile from './DateTile';
import PaceGroupRow from './PaceGroupRow';

interface NextRideCardProps {
  ride: RideSummary;
}

export default function NextRideCard({
  ride,
}: NextRideCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const when = useRideTime(ride);
  const { paceGroups } = ride;
  // With no route of its own, it shows that of another pace group.
  const mapped = {
    ...ride,
    ...[ride, ...paceGroups].find(group => group.route),
  };
  const { route } = mapped;
  const camera = useRideCamera(mapped);
  const { stops } = useRideStops(mapped);
  const points = useLine(route?.thumbnail);
  const meeting = meetingPointOf(ride);
  const pins = [
    ...stopPins(t, stops),
    ...(meeting ? [meetingPin(t, meeting)] : []),
  ];

  return (
    <View style={[styles.card, { borderColor: colors.hairline }]}>
      <Touchable
        onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
      >
        <View aria-hidden style={styles.map}>
          <MapCanvas
            interactive={false}
            camera={camera}
            lines={route ? [{ id: 'route', points, width: 3 }] : []}
            pins={pins.map(pin => ({ ...pin, size: 24 }))}
          />
        </View>
        <View style={styles.date}>
          <DateTile ride={ride} fill="ground" />
        </View>
        <View style={styles.words}>
          <AppText variant="heading" numberOfLines={2}>
            {ride.title}
          </AppText>
          <AppText variant="small" color="quiet">
            {joinFacts([
              when,
              ride.repeat && t(`planning.repeat.${repeatOf(ride)}`),
              ride.meetLabel,
            ])}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.groups}>
        {paceGroups.length === 0 && (
          <PaceGroupRow
            group={ride}
            name={ride.paceBand ?? t('rides.editor.anyPace')}
          />
        )}
        {paceGroups.map(group => (
          <PaceGroupRow
            key={group.id}
            group={group}
            name={paceGroupName(t, group, paceGroups)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.l, overflow: 'hidden' },
  map: { height: 148, pointerEvents: 'none' },
  date: { position: 'absolute', top: spacing.m, left: spacing.m },
  words: { gap: 2, paddingHorizontal: spacing.m, paddingTop: spacing.m },
  // The card's edge stands in for the last row's hairline.
  groups: { paddingHorizontal: spacing.m, marginBottom: -1 },
});
