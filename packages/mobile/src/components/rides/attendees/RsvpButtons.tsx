// The rider's answer to a ride. The one that they have given is tinted.

import type { Ride } from '@softpedal/shared';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { expectedRsvp } from '../../../helpers/rides/rides';
import { useAnswerRide } from '../../../hooks/rides/useAnswerRide';
import { useAttempt } from '../../../hooks/useAttempt';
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
  const answerRide = useAnswerRide();
  const yes = expectedRsvp(ride, 'going') === 'going' ? 'going' : 'waitlisted';
  const saidYes = ride.myRsvp === yes && !ride.askedAgain;
  const saidNo = ride.myRsvp === 'declined';

  return (
    <View role="radiogroup" style={styles.row}>
      <Button
        look="secondary"
        {...(saidNo && GIVEN.declined)}
        checked={saidNo}
        label={t('rides.standings.declined')}
        onPress={() => attempt(answerRide(ride, 'declined'))}
        style={styles.no}
      />
      <Button
        look={isMain ? 'primary' : 'secondary'}
        {...(saidYes && GIVEN[yes])}
        checked={saidYes}
        label={t(
          saidYes ? `rides.standings.${yes}` : `attendance.answers.${yes}`
        )}
        onPress={() => attempt(answerRide(ride, 'going'))}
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
