// The dashboard's SOS button. Holding it sends one; after that, a tap shows it.

import { SECOND_MS } from '@softpedal/shared';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { useAppearance } from '../../context/AppearanceContext';
import { useHold } from '../../hooks/safety/useHold';
import { useSosActions } from '../../hooks/safety/useSosActions';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { selectMySos } from '../../store/safety/safety';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import SosCountdown from './SosCountdown';
import SosSheet from './sheet/SosSheet';

const HOLD_MS = 2 * SECOND_MS;

interface SosButtonProps {
  rideId: string;
}

export default function SosButton({ rideId }: SosButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { display } = useDevice();
  const actions = useSosActions();
  const toast = useToast();
  const sos = useAppSelector(selectMySos);
  const isOn = sos?.rideId === rideId;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function send(): void {
    if (!isOn) actions.send(rideId);
    setIsSheetOpen(true);
    display.vibrate();
  }
  const { isHolding, begin, release } = useHold(HOLD_MS, send);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('safety.sos.button')}
        accessibilityHint={isOn ? undefined : t('safety.sos.holdHint')}
        accessibilityActions={[
          { name: 'longpress', label: t('safety.sos.send') },
        ]}
        onAccessibilityAction={send}
        cancelable={false}
        pressRetentionOffset={target.glove}
        onPressIn={isOn ? undefined : begin}
        onPressOut={release}
        onPress={() =>
          isOn ? setIsSheetOpen(true) : toast(t('safety.sos.holdHint'))
        }
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.dangerFill },
          pressed && styles.pressed,
        ]}
      >
        <Icon glyph={Siren} color="onFill" />
        <AppText variant="label" color="onFill" selectable={false}>
          {t('safety.sos.button')}
        </AppText>
      </Pressable>
      {isHolding && <SosCountdown durationMs={HOLD_MS} />}
      {isOn && isSheetOpen && (
        <SosSheet sos={sos} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: target.glove,
    borderRadius: radius.m,
  },
  pressed: { opacity: 0.6 },
});
