// A ride's meeting point, and a word when its route starts somewhere else.

import { metresBetween } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meeting } from '../../../helpers/rides/rideForm';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import Row from '../../lists/Row';
import Notice from '../../states/Notice';

interface MeetingFieldProps {
  meeting: Meeting | null;
  routeStart: Meeting | null;
  /** True once Save has been pressed. */
  isDue: boolean;
  onPress(): void;
  onChange(meeting: Meeting): void;
}

const SAME_PLACE_M = 300;

export default function MeetingField({
  meeting,
  routeStart,
  isDue,
  onPress,
  onChange,
}: MeetingFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const row = { chevron: true, glyph: Flag, onPress };
  if (!meeting) {
    return (
      <Row
        {...row}
        title={t('rides.meeting.choose')}
        detail={t(isDue ? 'rides.meeting.missing' : 'rides.meeting.how')}
        color={isDue ? 'danger' : 'text'}
      />
    );
  }

  const apartM = metresBetween(meeting, routeStart ?? meeting);
  return (
    <View style={styles.frame}>
      <Row
        {...row}
        title={meeting.label || t('rides.meeting.unnamed')}
        detail={t('rides.meeting.title')}
      />
      {routeStart && apartM > SAME_PLACE_M && (
        <Notice
          message={t('rides.meeting.routeStartsAway', {
            distance: format.distance(apartM),
          })}
          action={{
            label: t('rides.meeting.meetThere'),
            onPress: () => onChange(routeStart),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.s } });
