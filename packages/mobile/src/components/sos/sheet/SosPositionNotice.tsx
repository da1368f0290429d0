// Warns the rider when those they alerted cannot see where they are.

import { isInsideZone } from '@softpedal/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHoldsPositions } from '../../../outbox/positionHold';
import { selectFix } from '../../../store/riding/readings';
import { selectRecordingOf } from '../../../store/riding/recording';
import type { RootState } from '../../../store/reducer';
import { selectZones } from '../../../store/safety/safety';
import Notice from '../../states/Notice';

type Cause = 'notRiding' | 'noFix' | 'inZone' | 'held';

function selectCause(state: RootState, rideId: string): Cause | null {
  const fix = selectFix(state);
  if (!selectRecordingOf(state, rideId)) return 'notRiding';
  if (!fix) return 'noFix';
  if (isInsideZone(fix, selectZones(state) ?? [])) return 'inZone';
  return selectHoldsPositions(state) ? 'held' : null;
}

interface SosPositionNoticeProps {
  rideId: string;
}

export default function SosPositionNotice({
  rideId,
}: SosPositionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const cause = useAppSelector(state => selectCause(state, rideId));
  if (!cause) return null;
  return (
    <Notice
      tone="warning"
      glyph={EyeOff}
      message={t(`safety.sos.noPosition.${cause}`)}
    />
  );
}
