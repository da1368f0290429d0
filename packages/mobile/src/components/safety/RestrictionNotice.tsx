// What a former follower is still denied, and a way to lift that.

import type { RiderProfile } from '@softpedal/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName } from '../../helpers/names';
import Notice from '../states/Notice';

interface RestrictionNoticeProps {
  rider: RiderProfile;
  onLift(): void;
}

export default function RestrictionNotice({
  rider: { displayName, scope },
  onLift,
}: RestrictionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!scope || (scope.location && scope.speed)) return null;
  return (
    <Notice
      glyph={EyeOff}
      message={t(`safety.restricted.${scope.location ? 'speed' : 'location'}`, {
        name: firstName(displayName),
      })}
      action={{ label: t('safety.rider.lift'), onPress: onLift }}
    />
  );
}
