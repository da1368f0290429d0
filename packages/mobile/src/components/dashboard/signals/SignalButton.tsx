// Opens the sheet of signals and of "Take me to". A solo ride has only the latter.

import Hand from 'lucide-react-native/icons/hand';
import Milestone from 'lucide-react-native/icons/milestone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const [isOpen, setIsOpen] = useState(false);
  if (isSolo && !routeId) return null;

  const close = (): void => setIsOpen(false);
  const opener = {
    glyph: isSolo ? Milestone : Hand,
    label: t(isSolo ? 'detours.title' : 'signals.button'),
    onPress: () => setIsOpen(true),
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
      {isOpen && (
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
          <TakeMeTo rideId={rideId} onChosen={close} />
        </Sheet>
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
