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
  const isWaiting = myRsvp === 'waitlisted';
  const answer = isWaiting ? 'going' : myRsvp;
  return (
    <Segmented
      options={[
        {
          value: 'going',
          label: t(`rides.standings.${isWaiting ? 'waitlisted' : 'going'}`),
        },
        { value: 'declined', label: t('rides.standings.declined') },
      ]}
      value={answer === 'invited' ? null : answer}
      onChange={rsvp => attempt(answerRide({ id, rsvp }).unwrap())}
    />
  );
}
