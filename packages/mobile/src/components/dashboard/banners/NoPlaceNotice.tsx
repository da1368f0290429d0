// Says so when the rider records a ride on which they have no place.

import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasNoPlace } from '../../../hooks/dashboard/useHasNoPlace';
import Notice from '../../states/Notice';

interface NoPlaceNoticeProps {
  rideId: string;
}

export default function NoPlaceNotice({
  rideId,
}: NoPlaceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasNoPlace(rideId)) return null;
  return (
    <Notice tone="warning" glyph={EyeOff} message={t('attendance.noPlace')} />
  );
}
