// The ride that a post shares: its shape and figures, which open its summary.

import { useNavigation } from '@react-navigation/native';
import type { Post } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { joinFacts } from '../../../helpers/facts';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';
import LineThumbnail from '../../basics/LineThumbnail';
import Touchable from '../../controls/Touchable';
import Notice from '../../states/Notice';

interface PostedRideProps {
  post: Post;
  /** Above the title, where no post says when it was. */
  date?: string;
}

export default function PostedRide({
  post: { author, ride, rideId },
  date,
}: PostedRideProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const navigation = useNavigation();
  if (!ride || !rideId) return null;
  const { title, track } = ride;
  if (!track)
    return (
      <Notice glyph={Bike} message={t('groups.feed.noTrack', { title })} />
    );

  const summary = {
    rideId,
    title,
    userId: author.id,
    riderName: author.displayName,
  };
  return (
    <Touchable
      style={[styles.tile, { backgroundColor: colors.tile }]}
      onPress={() => navigation.navigate('RideSummary', summary)}
    >
      <LineThumbnail lines={track.lines} size={80} />
      <View style={styles.words}>
        {date !== undefined && (
          <AppText variant="tiny" color="quiet">
            {date}
          </AppText>
        )}
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="quiet">
          {joinFacts([
            format.distance(track.distanceM),
            track.gainM !== null &&
              t('tracks.climb', { height: format.height(track.gainM) }),
            format.duration(track.movingSeconds),
          ])}
        </AppText>
      </View>
      <Icon glyph={ChevronRight} color="quiet" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.s,
    borderRadius: radius.m,
  },
  words: { flex: 1, paddingVertical: spacing.s },
});
