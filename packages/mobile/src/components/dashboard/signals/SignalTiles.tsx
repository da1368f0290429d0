// The four signals, as tiles for a gloved thumb.

import { SIGNALS } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useMySignal } from '../../../hooks/dashboard/useMySignal';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon from '../../basics/Icon';
import Touchable from '../../controls/Touchable';
import { SIGNAL_GLYPHS } from './signalGlyphs';

interface SignalTilesProps {
  rideId: string;
  onSent(): void;
}

export default function SignalTiles({
  rideId,
  onSent,
}: SignalTilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppearance();
  const { width, height } = useWindowDimensions();
  const mine = useMySignal(rideId);
  const plainFill = dark ? colors.card : colors.tile;

  return (
    <View style={styles.grid}>
      {SIGNALS.map(signal => {
        const isMine = signal === mine.signal;
        const ink = isMine ? 'onFill' : 'text';
        return (
          <Touchable
            key={signal}
            aria-selected={isMine}
            onPress={() => {
              mine.send(signal);
              onSent();
            }}
            style={[
              styles.tile,
              width > height && styles.inOneRow,
              { backgroundColor: isMine ? colors.accentFill : plainFill },
            ]}
          >
            <Icon glyph={SIGNAL_GLYPHS[signal]} color={ink} size={28} />
            <AppText variant="strong" color={ink} centered>
              {t(`dashboard.status.${signal}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    minHeight: 92,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.s,
    borderRadius: radius.l,
  },
  inOneRow: { flexBasis: '20%' },
});
