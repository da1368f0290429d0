// For Home: the way back into the ride being recorded, and to what has not been
// uploaded yet. With neither, it draws nothing.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectReadings } from '../../store/riding/readings';
import { selectRecording } from '../../store/riding/recording';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Touchable from '../controls/Touchable';
import UnsentNotice from './UnsentNotice';

export default function RideInProgress(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const navigation = useNavigation();
  const recording = useAppSelector(selectRecording);
  const distance = useAppSelector(state =>
    format.distance(selectReadings(state).totals.distanceM)
  );

  return (
    <>
      {recording && (
        <Touchable
          aria-label={t('recording.backToRide')}
          onPress={() =>
            navigation.navigate('Dashboard', { rideId: recording.rideId })
          }
          style={[styles.card, { backgroundColor: colors.accentFill }]}
        >
          <Icon
            glyph={recording.phase === 'paused' ? Pause : Navigation}
            color="onFill"
          />
          <View style={styles.words}>
            <AppText variant="strong" color="onFill" numberOfLines={1}>
              {recording.title}
            </AppText>
            <AppText variant="small" color="onFill">
              {t(`recording.progress.${recording.phase}`, { distance })}
            </AppText>
          </View>
          <Icon glyph={ChevronRight} color="onFill" />
        </Touchable>
      )}
      <UnsentNotice />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: target.glove,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radius.m,
  },
  words: { flex: 1 },
});
