// The icon of each kind of sensor.

import type { SensorKind } from '@softpedal/shared';
import Radar from 'lucide-react-native/icons/radar';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '../basics/Icon';

export const SENSOR_GLYPHS: Record<SensorKind, Glyph> = {
  radar: Radar,
  power: Zap,
};
