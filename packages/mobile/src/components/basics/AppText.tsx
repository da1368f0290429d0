// Text in the app's typeface, sizes and colours.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { typeScale, type ColorName } from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export default function AppText({
  variant = 'plain',
  color = 'text',
  centered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={typeScale[variant].fontSize >= 20 ? 1.3 : 2}
      style={[
        typeScale[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
