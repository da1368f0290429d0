// A route as a map draws it: its line, coloured by the kind of road, and arrows
// that show which way it goes.

import {
  bearingBetween,
  distancesAlong,
  indexAlong,
  pointAlong,
  type LatLng,
  type RoadStretch,
  type RouteNote,
} from '@softpedal/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ROAD_COLORS } from '../../helpers/routes/roadKinds';
import { isWithinNote } from '../../helpers/routes/routes';
import type { Line, Pin } from '../map/MapCanvas';
import { routeLines } from './routeLines';

/** Uneven, so that out and back on one road no two arrows cover each other. */
const ARROW_SHARES = [0.08, 0.28, 0.44, 0.63, 0.83];
/** An arrow follows this share of the line, and not one bend in it. */
const SIGHT_SHARE = 0.01;

interface RouteDrawing {
  lines: Line[];
  arrows: Pin[];
}

export function useRouteDrawing(
  line: LatLng[],
  stretches?: RoadStretch[],
  notes?: RouteNote[]
): RouteDrawing {
  const { t } = useTranslation();
  return useMemo(() => {
    if (line.length === 0) return { lines: [], arrows: [] };
    const distances = distancesAlong(line);
    const lengthM = distances.at(-1) ?? 0;
    const at = (alongM: number): LatLng => pointAlong(line, distances, alongM);

    function toLine({ kind, alongM, distanceM }: RoadStretch): Line {
      const toM = alongM + distanceM;
      const between = line.slice(
        indexAlong(distances, alongM) + 1,
        indexAlong(distances, toM) + 1
      );
      const points = [at(alongM), ...between, at(toM)];
      return { id: `${kind}-${alongM}`, color: ROAD_COLORS[kind], points };
    }

    function toArrow(share: number): Pin {
      const heading = bearingBetween(
        at((share - SIGHT_SHARE) * lengthM),
        at((share + SIGHT_SHARE) * lengthM)
      );
      return {
        id: `arrow-${share}`,
        position: at(share * lengthM),
        fill: 'accentFill',
        glyph: ArrowUp,
        size: 22,
        heading,
        accessibilityLabel: t('routes.arrow'),
      };
    }

    // The whole line has the colour of a lane, and the rest is drawn over it.
    const others = (stretches ?? []).filter(({ kind }) => kind !== 'lane');
    return {
      lines: [
        ...routeLines({ points: line, distances, notes }),
        ...others.map(toLine),
      ],
      arrows: ARROW_SHARES.filter(
        share => !isWithinNote(notes ?? [], 'gap', share * lengthM)
      ).map(toArrow),
    };
  }, [line, notes, stretches, t]);
}
