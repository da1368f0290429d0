// The top of the dashboard: the way back, the next turn, and what is wrong.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuidance } from '../../../store/live';
import { spacing, target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import SosPanel from '../../safety/SosPanel';
import SensorChips from '../../sensors/SensorChips';
import OfflineNotice from '../../states/OfflineNotice';
import RecordingNotice from './RecordingNotice';
import RefusedUploadNotice from './RefusedUploadNotice';
import SosAlerts from './SosAlerts';
import TurnBanner from './TurnBanner';

interface BannersProps {
  rideId: string;
  isRiding: boolean;
  onShowRider(userId: string): void;
}

export default function Banners({
  rideId,
  isRiding,
  onShowRider,
}: BannersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useIsShort();
  const showsTurns = useAppSelector(
    state => isRiding && selectGuidance(state, rideId) !== null
  );
  // Without it, the menu still leads home.
  const hasRoomForBack = !isShort || !showsTurns;
  return (
    <>
      <View style={styles.header}>
        {hasRoomForBack && (
          <RoundButton
            look="floating"
            size={target.glove}
            glyph={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        {showsTurns && <TurnBanner rideId={rideId} />}
      </View>
      <SosPanel />
      <SosAlerts rideId={rideId} onShowRider={onShowRider} />
      {isRiding && <SensorChips />}
      {isRiding && <RecordingNotice />}
      <OfflineNotice />
      <RefusedUploadNotice rideId={rideId} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
});
