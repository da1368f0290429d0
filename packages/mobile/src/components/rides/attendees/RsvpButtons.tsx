// The rider's answer to a ride. The one that they have given is tinted.

import type { Ride, RsvpRequest } from '@softpedal/shared';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { expectedRsvp } from '../../../helpers/rides/rides';
import { useMayEndRole } from '../../../hooks/rides/useMayEndRole';
import { useMayLeaveRide } from '../../../hooks/safety/useMayLeaveRide';
import { useAttempt } from '../../../hooks/useAttempt';
import { useAnswerRideMutation } from '../../../services/rides/rides';
import { spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';

interface RsvpButtonsProps {
  ride: Ride;
  /** Going is then the page's one blue button. */
  isMain: boolean;
}

const GIVEN = {
  going: { look: 'good', glyph: Check },
  waitlisted: { look: 'warning', glyph: Hourglass },
  declined: { look: 'warning', glyph: X },
} as const;

export default function RsvpButtons({
  ride,
  isMain,
}: RsvpButtonsProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const mayLeaveRide = useMayLeaveRide();
  const mayEndRole = useMayEndRole(ride);
  const [answerRide] = useAnswerRideMutation();
  const yes = expectedRsvp(ride, 'going') === 'going' ? 'going' : 'waitlisted';
  const saidYes = ride.myRsvp === yes && !ride.askedAgain;
  const saidNo = ride.myRsvp === 'declined';

  async function answer(rsvp: RsvpRequest['rsvp']): Promise<void> {
    if (rsvp === 'declined' && !(await mayLeaveRide(ride.id))) return;
    if (!(await mayEndRole(rsvp))) return;
    await attempt(answerRide({ id: ride.id, rsvp }).unwrap());
  }

  return (
    <View role="radiogroup" style={styles.row}>
      <Button
        look="secondary"
        {...(saidNo && GIVEN.declined)}
        checked={saidNo}
        label={t('rides.standings.declined')}
        onPress={() => answer('declined')}
        style={styles.no}
      />
      <Button
        look={isMain ? 'primary' : 'secondary'}
        {...(saidYes && GIVEN[yes])}
        checked={saidYes}
        label={t(
          saidYes ? `rides.standings.${yes}` : `attendance.answers.${yes}`
        )}
        onPress={() => answer('going')}
        style={styles.yes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m },
  no: { minWidth: '35%', maxWidth: '50%' },
  yes: { flex: 1 },
});
