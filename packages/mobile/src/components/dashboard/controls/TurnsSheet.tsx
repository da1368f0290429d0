// What is coming: the next few turns, and how far is left.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CUE_GLYPHS } from '../../../helpers/routes/cueGlyphs';
import { cueText } from '../../../helpers/routes/cues';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRouteId } from '../../../services/rides/liveRides';
import { selectGuidance } from '../../../store/riding/live';
import AppText from '../../basics/AppText';
import Sheet from '../../layout/Sheet';
import Row from '../../lists/Row';
import { useGuidanceBanner } from '../banners/useGuidanceBanner';

interface TurnsSheetProps {
  rideId: string;
  onClose(): void;
}

function ComingTurns({
  rideId,
}: Pick<TurnsSheetProps, 'rideId'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useLiveWording();
  const guidance = useAppSelector(state => selectGuidance(state, rideId));
  const routeId = useAppSelector(state => selectRouteId(state, rideId));
  const banner = useGuidanceBanner(rideId);

  if (!guidance) {
    const reason = routeId ? 'notDownloaded' : 'noRoute';
    return <AppText>{t(`dashboard.turns.${reason}`)}</AppText>;
  }
  if (guidance.kind !== 'onLine') return <AppText>{banner?.message}</AppText>;
  const { cues, remainingM } = guidance;
  return (
    <View>
      <AppText color="quiet">
        {t('dashboard.turns.toGo', { distance: format.distance(remainingM) })}
      </AppText>
      {cues.length === 0 && <AppText>{t('dashboard.turns.noSteps')}</AppText>}
      {cues.map(({ step, inM }, index) => (
        <Row
          key={index}
          glyph={CUE_GLYPHS[step.manoeuvre]}
          title={wording.toTurn(inM)}
          detail={<AppText>{cueText(t, step)}</AppText>}
        />
      ))}
    </View>
  );
}

export default function TurnsSheet({
  rideId,
  onClose,
}: TurnsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('dashboard.turns.title')} onClose={onClose}>
      <ComingTurns rideId={rideId} />
    </Sheet>
  );
}
