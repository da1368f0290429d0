// Shown while something loads.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing } from '../../theme/tokens';

export default function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.quiet}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
