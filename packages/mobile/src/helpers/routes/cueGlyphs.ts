// The icon of each turn.

import type { Manoeuvre } from '@softpedal/shared';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpFromDot from 'lucide-react-native/icons/arrow-up-from-dot';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Coffee from 'lucide-react-native/icons/coffee';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ship from 'lucide-react-native/icons/ship';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const CUE_GLYPHS: Record<Manoeuvre, LucideIcon> = {
  start: ArrowUpFromDot,
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: ArrowDownLeft,
  keepLeft: ArrowUpLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: ArrowDownRight,
  keepRight: ArrowUpRight,
  uTurn: Undo2,
  roundabout: RefreshCw,
  ferry: Ship,
  stop: Coffee,
  arrive: Flag,
};
