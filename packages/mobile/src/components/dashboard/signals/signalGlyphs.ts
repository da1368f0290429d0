// The icon of each signal.

import type { Signal } from '@softpedal/shared';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '../../basics/Icon';

export const SIGNAL_GLYPHS: Record<Signal, Glyph> = {
  mechanical: Wrench,
  wait: Hand,
  late: Clock,
  goingHome: House,
};
