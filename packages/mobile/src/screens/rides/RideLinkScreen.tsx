// Where a ride's link leads. Someone who can see the ride goes straight to it;
// a guest first agrees to be shown to its riders.

import { OVER_STATES, type RideLinkPreview } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import FailureNotice from '../../components/states/FailureNotice';
import Notice from '../../components/states/Notice';
import { toFailure } from '../../helpers/failure';
import { useRideTime } from '../../hooks/rides/useRideTime';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../navigation/types';
import {
  useAcceptRideLinkMutation,
  usePreviewRideLinkQuery,
} from '../../services/rides/shareLinks';

interface InvitationProps {
  token: string;
  ride: RideLinkPreview;
}

function Invitation({ token, ride }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const when = useRideTime(ride);
  const [accept, accepting] = useAcceptRideLinkMutation();
  const hasAccess = ride.hasAccess || accepting.isSuccess;

  useEffect(() => {
    if (hasAccess) leave({ name: 'Ride', params: { rideId: ride.id } });
  }, [hasAccess, leave, ride.id]);

  const footer = OVER_STATES.includes(ride.state) ? (
    <Notice message={t('errors.ride_over')} />
  ) : (
    <>
      <AppText variant="small" color="quiet" centered>
        {t('links.guest.note')}
      </AppText>
      <FailureNotice error={accepting.error} />
      <Button
        label={t('links.guest.open')}
        busy={accepting.isLoading}
        onPress={() => accept(token)}
      />
    </>
  );
  return (
    <Screen title={t('links.guest.title')} footer={footer}>
      <EmptyState
        glyph={Bike}
        title={ride.title}
        message={`${when}\n${ride.meetLabel}`}
      />
    </Screen>
  );
}

export default function RideLinkScreen({
  route: { params },
}: ScreenProps<'RideLink'>): ReactElement {
  const { t } = useTranslation();
  const preview = usePreviewRideLinkQuery(params.token);
  const { code } = toFailure(preview.error);

  if (code === 'not_found' || code === 'invalid_input') {
    return (
      <Screen title={t('links.guest.title')}>
        <EmptyState
          glyph={Link2Off}
          title={t('links.guest.deadTitle')}
          message={t('links.guest.dead')}
        />
      </Screen>
    );
  }
  return (
    <LoadedScreen query={preview}>
      {ride => (
        <Invitation key={params.token} token={params.token} ride={ride} />
      )}
    </LoadedScreen>
  );
}
