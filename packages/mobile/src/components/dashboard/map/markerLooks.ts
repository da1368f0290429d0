// The colour of each kind of rider marker, on the map and on the strip.

import type { RiderMarkerKind } from '@softpedal/shared';
import type { ColorName } from '../../../theme/tokens';

export const MARKER_FILLS: Record<RiderMarkerKind, ColorName> = {
  riders: 'accentFill',
  signalLost: 'quietFill',
  help: 'warningFill',
  sos: 'dangerFill',
};
