// What nothing on the dashboard may cover: the way out, the next turn and the radar.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuidance } from '../../../store/riding/live';
import { spacing, target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import SensorChips from '../../sensors/SensorChips';
import NextPlaceChip from './NextPlaceChip';
import TurnBanner from './TurnBanner';

interface DashboardHeaderProps {
  rideId: string;
  isRiding: boolean;
}

export default function DashboardHeader({
  rideId,
  isRiding,
}: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useIsShort();
  const showsTurns = useAppSelector(
    state => selectGuidance(state, rideId) !== null
  );
  // Without it, the menu still leads home.
  const hasRoomForBack = !isShort || !showsTurns;
  return (
    <>
      <View style={styles.row}>
        {hasRoomForBack && (
          <RoundButton
            look="floating"
            size={target.glove}
            glyph={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <TurnBanner rideId={rideId} />
      </View>
      <View style={[styles.row, styles.chips]}>
        {isRiding && <SensorChips />}
        <NextPlaceChip rideId={rideId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  chips: { flexWrap: 'wrap' },
});
