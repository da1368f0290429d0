// Says who will see the rider once they start.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { expectedRsvp } from '../../helpers/rides/rides';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useAppSelector } from '../../hooks/useStore';
import { selectPrivacyChangeFailed } from '../../outbox/positionHold';
import { selectSettings } from '../../store/account';
import AppText from '../basics/AppText';
import Notice from '../states/Notice';

interface AudienceProps {
  ride: RideSummary;
}

export default function Audience({ ride }: AudienceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareDefault } = useAppSelector(selectSettings);
  const getsPlace =
    useManagesRide(ride) || expectedRsvp(ride, 'going') === 'going';

  if (useAppSelector(selectPrivacyChangeFailed)) {
    return (
      <Notice
        tone="warning"
        glyph={EyeOff}
        message={t('recording.uploads.privacyFailed')}
        action={{
          label: t('recording.uploads.view'),
          onPress: () => navigation.navigate('Uploads'),
        }}
      />
    );
  }
  return (
    <AppText variant="small" color="quiet" centered>
      {t(
        getsPlace
          ? `recording.audience.${shareDefault}`
          : 'attendance.startWhenFull'
      )}
    </AppText>
  );
}
