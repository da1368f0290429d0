// A small label inside an elevation drawing.

import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import type { CanvasPoint } from '../../../helpers/routes/elevationShapes';
import { typeScale } from '../../../theme/tokens';

interface AxisLabelProps extends CanvasPoint {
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
  const { colors } = useAppearance();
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
