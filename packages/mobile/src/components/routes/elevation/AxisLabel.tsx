// A small label inside an elevation drawing.

import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import type { Spot } from '../../../helpers/elevationShapes';
import { typeScale } from '../../../theme/tokens';

interface AxisLabelProps extends Spot {
  anchor?: TextAnchor;
  children: string;
}

const { fontFamily, fontSize } = typeScale.tiny;

/** `y` is the middle of the text. */
export default function AxisLabel({
  x,
  y,
  anchor = 'middle',
  children,
}: AxisLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + fontSize / 3}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors.quiet}
    >
      {children}
    </Text>
  );
}
