// Opens the sheet of signals, "Take me to" and the follow-me link. A solo ride
// has no signals.

import Hand from 'lucide-react-native/icons/hand';
import Link from 'lucide-react-native/icons/link';
import Milestone from 'lucide-react-native/icons/milestone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRouteId } from '../../../services/rides/liveRides';
import { selectRecording } from '../../../store/riding/recording';
import { floatingShadow, radius, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Button from '../../controls/Button';
import RoundButton from '../../controls/RoundButton';
import Sheet from '../../layout/Sheet';
import FollowMeSheet from '../../links/FollowMeSheet';
import Row from '../../lists/Row';
import TakeMeTo from '../detours/TakeMeTo';
import SignalTiles from './SignalTiles';

interface SignalButtonProps {
  rideId: string;
}

export default function SignalButton({
  rideId,
}: SignalButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isShort = useIsShort();
  const isSolo = useAppSelector(state => selectRecording(state)?.solo);
  const routeId = useAppSelector(state => selectRouteId(state, rideId));
  const [sheet, setSheet] = useState<'choices' | 'followMe' | null>(null);
  if (isSolo && !routeId) return null;

  const close = (): void => setSheet(null);
  const opener = {
    glyph: isSolo ? Milestone : Hand,
    label: t(isSolo ? 'detours.title' : 'signals.button'),
    onPress: () => setSheet('choices'),
  };
  return (
    <>
      {isShort ? (
        <RoundButton {...opener} look="floating" size={target.glove} />
      ) : (
        <Button
          {...opener}
          look="secondary"
          style={[styles.pill, { backgroundColor: colors.card }]}
        />
      )}
      {sheet === 'choices' && (
        <Sheet
          title={t(isSolo ? 'detours.title' : 'signals.title')}
          onClose={close}
        >
          {!isSolo && (
            <>
              <SignalTiles rideId={rideId} onSent={close} />
              <AppText role="heading" variant="heading">
                {t('detours.title')}
              </AppText>
            </>
          )}
          <View>
            <TakeMeTo rideId={rideId} onChosen={close} />
            <Row
              chevron
              glyph={Link}
              title={t('links.followMe.offer')}
              detail={t('links.followMe.detail')}
              onPress={() => setSheet('followMe')}
            />
          </View>
        </Sheet>
      )}
      {sheet === 'followMe' && (
        <FollowMeSheet rideId={rideId} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...floatingShadow,
    minHeight: target.glove,
    borderRadius: radius.round,
  },
});
