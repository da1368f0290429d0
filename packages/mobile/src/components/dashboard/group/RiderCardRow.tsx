// One rider's card. It reads only its own figures, so it is redrawn only when
// they change.

import type { Rider, RiderCard } from '@softpedal/shared';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FACT_SEPARATOR } from '../../../helpers/facts';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRiderCards } from '../../../store/live';
import type { ColorName } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Avatar from '../../basics/Avatar';
import Row from '../../lists/Row';

interface RiderCardRowProps extends Rider {
  rideId: string;
  onShow(userId: string): void;
}

function Facts({
  status,
  mayNeedHelp,
  isSignalLost,
  silentMinutes,
  speedKmh,
  powerW,
}: RiderCard): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const facts: { text: string; color?: ColorName }[] = [];

  if (status === 'sos') {
    facts.push({ text: t('dashboard.status.sos'), color: 'danger' });
  } else if (mayNeedHelp) {
    facts.push({ text: t('dashboard.status.mayNeedHelp'), color: 'warning' });
  }
  const speedSaysIt = mayNeedHelp && status === 'riding' && speedKmh !== null;
  if (silentMinutes !== null) {
    const time = format.duration(silentMinutes * 60);
    if (isSignalLost) facts.push({ text: t('dashboard.status.signalLost') });
    const age = isSignalLost ? 'ago' : 'lastHeard';
    facts.push({ text: t(`dashboard.status.${age}`, { time }) });
  } else if (status !== 'sos' && !speedSaysIt) {
    facts.push({ text: t(`dashboard.status.${status}`) });
  }
  // A resting rider's last sample may still hold the figures of when they rode.
  const isResting = status === 'paused' || status === 'stopped';
  if (!isResting && speedKmh !== null) {
    facts.push({ text: format.speed(speedKmh) });
  }
  if (!isResting && powerW !== null) {
    facts.push({ text: t('sensors.watts', { watts: powerW }) });
  }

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
  onShow,
  ...rider
}: RiderCardRowProps): ReactElement | null {
  const wording = useLiveWording();
  const card = useAppSelector(
    state => selectRiderCards(state, rideId).get(rider.id),
    shallowEqual
  );
  if (!card) return null;
  const isSilent = card.silentMinutes !== null;
  const color = isSilent ? 'quiet' : 'text';

  return (
    <Row
      title={rider.displayName}
      color={color}
      detail={<Facts {...card} />}
      leading={
        <View style={isSilent && styles.faded}>
          <Avatar {...rider} />
        </View>
      }
      trailing={
        <AppText variant="strong" color={color} style={styles.whereabouts}>
          {wording.whereabouts(card)}
        </AppText>
      }
      onPress={card.isOnMap ? () => onShow(rider.id) : undefined}
    />
  );
}

export default memo(RiderCardRow);

const styles = StyleSheet.create({
  faded: { opacity: 0.4 },
  whereabouts: { maxWidth: '34%', textAlign: 'right' },
});
