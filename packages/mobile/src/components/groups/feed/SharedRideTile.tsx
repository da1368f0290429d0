// A shared ride inside a post: its shape and figures, which open its summary.

import { useNavigation } from '@react-navigation/native';
import type { Rider, SharedRide } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import FigureTiles from '../../basics/FigureTiles';
import Icon from '../../basics/Icon';
import LineThumbnail from '../../basics/LineThumbnail';
import Touchable from '../../controls/Touchable';
import Notice from '../../states/Notice';

interface SharedRideTileProps {
  rideId: string;
  ride: SharedRide;
  rider: Rider;
}

export default function SharedRideTile({
  rideId,
  ride: { title, track },
  rider: { id: userId, displayName: riderName },
}: SharedRideTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const navigation = useNavigation();
  if (!track)
    return (
      <Notice glyph={Bike} message={t('groups.feed.noTrack', { title })} />
    );

  return (
    <Touchable
      style={[styles.tile, { backgroundColor: colors.tile }]}
      onPress={() =>
        navigation.navigate('RideSummary', { rideId, userId, title, riderName })
      }
    >
      <View style={styles.heading}>
        <Icon glyph={Bike} color="accent" />
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Icon glyph={ChevronRight} color="quiet" size={18} />
      </View>
      {track.lines.length > 0 && (
        <View style={styles.shape}>
          <LineThumbnail lines={track.lines} size={168} />
        </View>
      )}
      <FigureTiles
        figures={[
          {
            label: t('groups.feed.distance'),
            value: format.distance(track.distanceM),
          },
          { label: t('groups.feed.climb'), value: format.height(track.gainM) },
          {
            label: t('groups.feed.time'),
            value: format.duration(track.movingSeconds),
          },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.m },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.m,
    paddingBottom: 0,
  },
  title: { flex: 1 },
  shape: { alignSelf: 'center' },
});
