// The rider's answer to a ride. The one that they have given is tinted.

import type { Ride, RsvpRequest } from '@softpedal/shared';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { expectedRsvp } from '../../../helpers/rides/rides';
import { useMayLeaveRide } from '../../../hooks/safety/useMayLeaveRide';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/useConfirm';
import { useMe } from '../../../hooks/useMe';
import { useAnswerRideMutation } from '../../../services/rides';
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
  const confirm = useConfirm();
  const mayLeaveRide = useMayLeaveRide();
  const me = useMe();
  const [answerRide] = useAnswerRideMutation();
  const yes = expectedRsvp(ride, 'going') === 'going' ? 'going' : 'waitlisted';
  const saidYes = ride.myRsvp === yes && !ride.askedAgain;
  const saidNo = ride.myRsvp === 'declined';
  const hasRoleElsewhere = ride.paceGroups.some(
    ({ id, leaders }) =>
      id !== ride.id && leaders.some(({ userId }) => userId === me.id)
  );

  function mayEndRole(): Promise<boolean> {
    return confirm({
      title: t('attendance.stepDown.title'),
      message: t('attendance.stepDown.message'),
      confirmLabel: t('attendance.stepDown.action'),
    });
  }

  async function answer(rsvp: RsvpRequest['rsvp']): Promise<void> {
    if (rsvp === 'declined' && !(await mayLeaveRide(ride.id))) return;
    const endsRole = rsvp === 'going' ? hasRoleElsewhere : ride.myRole !== null;
    if (endsRole && !(await mayEndRole())) return;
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
