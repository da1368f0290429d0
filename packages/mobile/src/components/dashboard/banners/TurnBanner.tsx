// The next turn and how far off it is, or why there is none.

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CUE_GLYPHS, cueText } from '../../../helpers/cues';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuidance } from '../../../store/live';
import Banner from './Banner';

const LOOKS = {
  notJoined: { fill: 'blackFill', glyph: Route },
  offRoute: { fill: 'warningFill', glyph: RouteOff, isAlert: true },
  arrived: { fill: 'goodFill', glyph: Flag },
} as const;

interface TurnBannerProps {
  rideId: string;
}

export default function TurnBanner({
  rideId,
}: TurnBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const wording = useLiveWording();
  const guidance = useAppSelector(state => selectGuidance(state, rideId));
  if (!guidance) return null;

  if (guidance.kind !== 'onRoute') {
    return (
      <Banner
        {...LOOKS[guidance.kind]}
        title={t(`dashboard.turns.${guidance.kind}.title`)}
        message={t(`dashboard.turns.${guidance.kind}.message`)}
      />
    );
  }
  const [cue] = guidance.cues;
  return (
    <Banner
      isFigure
      fill="blackFill"
      glyph={cue ? CUE_GLYPHS[cue.step.manoeuvre] : ArrowUp}
      title={wording.toTurn(cue?.inM ?? guidance.remainingM)}
      message={cue ? cueText(t, cue.step) : t('dashboard.turns.follow')}
    />
  );
}
