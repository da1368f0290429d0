// The camera's picture, with a frame to hold a QR code in.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '../../context/RuntimeContext';
import { useAppearance } from '../../context/AppearanceContext';
import type { QrScannerProps } from '../../device/media';
import { gutter, radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';

const CORNERS =
  'M12 28V18q0-6 6-6h10M72 12h10q6 0 6 6v10M88 72v10q0 6-6 6H72M28 88H18q-6 0-6-6V72';

export default function Viewfinder(props: QrScannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { QrScanner } = useDevice();
  return (
    <View style={[styles.frame, { backgroundColor: colors.blackFill }]}>
      <View style={styles.picture}>
        <QrScanner {...props} />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS}
              fill="none"
              stroke={colors.onFill}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <AppText variant="small" color="onFill" centered style={styles.hint}>
        {t('groups.scan.aim')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: gutter,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  picture: { flex: 1 },
  hint: { padding: spacing.m },
});
