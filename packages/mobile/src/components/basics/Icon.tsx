// A Lucide icon in a theme colour. Import each icon singly, from
// `lucide-react-native/icons/NAME`: the index pulls in thousands of files.

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/tokens';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

function Icon({
  glyph: Drawing,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} />
    </View>
  );
}

// Each is some twenty elements, and most screens have dozens.
export default memo(Icon);
