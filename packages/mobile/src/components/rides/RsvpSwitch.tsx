// The rider's answer to a ride: going or not.

import type { RideSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useAnswerRideMutation } from '../../services/rides';
import Segmented from '../controls/Segmented';

interface RsvpSwitchProps {
  ride: Pick<RideSummary, 'id' | 'myRsvp'>;
}

export default function RsvpSwitch({
  ride: { id, myRsvp },
}: RsvpSwitchProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [answerRide] = useAnswerRideMutation();
  return (
    <Segmented
      options={[
        { value: 'going', label: t('rides.standings.going') },
        { value: 'declined', label: t('rides.standings.declined') },
      ]}
      value={myRsvp === 'invited' ? null : myRsvp}
      onChange={rsvp => attempt(answerRide({ id, rsvp }).unwrap())}
    />
  );
}
