// One rider's card. It reads only its own figures, so it is redrawn only when
// they change.

import type { RiderCard } from '@softpedal/shared';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FACT_SEPARATOR } from '../../../helpers/facts';
import { riderFacts } from '../../../helpers/dashboard/riderFacts';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import type { RiderOnRide } from '../../../hooks/dashboard/useRiders';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRiderCards } from '../../../store/riding/live';
import AppText from '../../basics/AppText';
import Avatar from '../../basics/Avatar';
import Row from '../../lists/Row';
import RoleMarks from './RoleMarks';

interface RiderCardRowProps extends RiderOnRide {
  rideId: string;
  onPress(userId: string): void;
}

function Facts({
  role,
  ...card
}: RiderCard & Pick<RiderOnRide, 'role'>): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = riderFacts(t, format, card);
  if (role) facts.push({ text: t(`dashboard.roles.${role}`), color: 'accent' });
  return facts.map(({ text, color }, index) => (
    <Fragment key={index}>
      {index > 0 && FACT_SEPARATOR}
      <AppText variant={color ? 'label' : 'small'} color={color ?? 'quiet'}>
        {text}
      </AppText>
    </Fragment>
  ));
}

function RiderCardRow({
  rideId,
  role,
  onPress,
  ...rider
}: RiderCardRowProps): ReactElement | null {
  const wording = useLiveWording();
  const card = useAppSelector(
    state => selectRiderCards(state, rideId).get(rider.id),
    shallowEqual
  );
  if (!card) return null;
  const isStale = card.silentMinutes !== null || card.hasNoGps;
  const color = isStale ? 'quiet' : 'text';

  return (
    <Row
      title={rider.displayName}
      color={color}
      detail={<Facts {...card} role={role} />}
      leading={
        <View style={isStale && styles.faded}>
          <Avatar {...rider} />
          <RoleMarks roles={role ? [role] : []} />
        </View>
      }
      trailing={
        <AppText variant="strong" color={color} style={styles.whereabouts}>
          {wording.whereabouts(card)}
        </AppText>
      }
      onPress={card.isOnMap ? () => onPress(rider.id) : undefined}
    />
  );
}

export default memo(RiderCardRow);

const styles = StyleSheet.create({
  faded: { opacity: 0.4 },
  whereabouts: { maxWidth: '34%', textAlign: 'right' },
});
