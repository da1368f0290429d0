// How my guidance reads: the next turn and how far off it is, or why there is none.

import type { Direction } from '@softpedal/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { CUE_GLYPHS } from '../../../helpers/routes/cueGlyphs';
import { cueText } from '../../../helpers/routes/cues';
import { useDestinationName } from '../../../hooks/dashboard/useDestinationName';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuideView } from '../../../store/riding/live';
import type { Glyph } from '../../basics/Icon';
import type { BannerProps } from './Banner';

const FIGURE = { fill: 'blackFill', isFigure: true } as const;
const WARNING = { fill: 'warningFill', isAlert: true } as const;
const LOOKS = {
  notJoined: { fill: 'blackFill', glyph: Route },
  goingHome: { fill: 'blackFill', glyph: House },
  offRoute: { ...WARNING, glyph: RouteOff },
  wrongWay: { ...WARNING, glyph: CUE_GLYPHS.uTurn },
  turnRound: { ...WARNING, glyph: CUE_GLYPHS.uTurn },
  noGps: { ...WARNING, glyph: LocateOff },
  arrived: { fill: 'goodFill', glyph: CUE_GLYPHS.arrive },
} as const;
const ARROWS: Partial<Record<Direction, Glyph>> = {
  ahead: ArrowUp,
  right: ArrowRight,
  behind: ArrowDown,
  left: ArrowLeft,
};

/** Null with nothing to follow. */
export function useGuidanceBanner(rideId: string): BannerProps | null {
  const { t } = useTranslation();
  const wording = useLiveWording();
  const nameOf = useDestinationName(rideId);
  const { guidance, detour } = useAppSelector(state =>
    selectGuideView(state, rideId)
  );
  if (!guidance) return null;

  switch (guidance.kind) {
    case 'onLine': {
      const [cue] = guidance.cues;
      const goal = detour
        ? nameOf(detour.destination)
        : t('dashboard.turns.follow');
      return {
        ...FIGURE,
        glyph: cue ? CUE_GLYPHS[cue.step.manoeuvre] : ArrowUp,
        title: wording.toTurn(cue?.inM ?? guidance.remainingM),
        message: cue ? cueText(t, cue.step) : goal,
      };
    }
    case 'pointer':
      return {
        ...FIGURE,
        ...WARNING,
        glyph: ARROWS[guidance.direction] ?? Compass,
        title: wording.toTurn(guidance.distanceM),
        message: t('detours.straightLine', {
          place: nameOf(guidance.destination),
          direction: t(`detours.directions.${guidance.direction}`),
        }),
      };
    case 'atStop':
      return {
        fill: 'coffeeFill',
        glyph: CUE_GLYPHS.stop,
        title: guidance.name || t('routes.cues.stop'),
        message: t('dashboard.turns.atStop'),
      };
    default:
      return {
        ...LOOKS[guidance.kind],
        title: t(`dashboard.turns.${guidance.kind}.title`),
        message: t(`dashboard.turns.${guidance.kind}.message`),
      };
  }
}
