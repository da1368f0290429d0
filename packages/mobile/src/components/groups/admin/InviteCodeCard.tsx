// An invite's QR code, and the code itself for someone who would rather type.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';

interface InviteCodeCardProps {
  name: string;
  code: string;
  url: string;
}

// Scanners need four clear modules all round, and a link takes at least 25 across.
const QUIET_SHARE = 4 / 25;

export default function InviteCodeCard({
  name,
  code,
  url,
}: InviteCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * 0.72, height * 0.38));
  const half = code.length / 2;
  return (
    <View style={[styles.card, { backgroundColor: colors.tile }]}>
      <AppText variant="strong" centered>
        {name}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('groups.invite.qrCode')}
        style={styles.picture}
      >
        <QRCode
          value={url}
          size={size}
          quietZone={size * QUIET_SHARE}
          color={colors.blackFill}
          backgroundColor={colors.onFill}
        />
      </View>
      <AppText selectable variant="heading" centered style={styles.code}>
        {`${code.slice(0, half)}-${code.slice(half)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m, padding: spacing.l, borderRadius: radius.xl },
  picture: { alignSelf: 'center', borderRadius: radius.l, overflow: 'hidden' },
  code: { letterSpacing: 2 },
});
