// A red banner for each other rider who has sent an SOS, with where to go.

import {
  metresBetween,
  type LatLng,
  type RiderCard,
  type RiderView,
} from '@softpedal/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { joinFacts } from '../../../helpers/facts';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useFormat } from '../../../hooks/useFormat';
import { useMyPosition } from '../../../hooks/map/useMyPosition';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectLiveView, selectRiderCards } from '../../../store/riding/live';
import { selectSosAlerts, sosOpened } from '../../../store/safety/sosAlerts';
import { spacing, target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import Touchable from '../../controls/Touchable';
import OthersSos from '../../sos/OthersSos';
import Banner from './Banner';

interface SosAlertsProps {
  rideId: string;
  onShowRider(userId: string): void;
}

export default function SosAlerts({
  rideId,
  onShowRider,
}: SosAlertsProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const wording = useLiveWording();
  const riderOf = useRiders(rideId);
  const { position } = useMyPosition();
  const { riders } = useAppSelector(state => selectLiveView(state, rideId));
  const cards = useAppSelector(state => selectRiderCards(state, rideId));
  // One on another ride, or from a rider who has not been heard from yet.
  const notOnMap = useAppSelector(selectSosAlerts).filter(
    alert =>
      alert.rideId !== rideId || cards.get(alert.userId)?.status !== 'sos'
  );
  const amInGroup = riders.some(({ isMe, gapM }) => isMe && gapM !== null);

  /** Always from me: a gap to the group says nothing to someone outside it. */
  function wayTo({ point, awayM }: RiderView, card: RiderCard): string {
    if (!point) return t('dashboard.sos.hidden');
    const gap = amInGroup && wording.whereabouts(card);
    if (gap) return gap;
    const metres = awayM ?? (position && metresBetween(position, point));
    return metres === null
      ? t('dashboard.sos.onMap')
      : t('dashboard.whereabouts.away', { distance: format.distance(metres) });
  }

  function show(userId: string): void {
    dispatch(sosOpened(rideId));
    onShowRider(userId);
  }

  function goTo(point: LatLng, name: string): Promise<void> {
    dispatch(sosOpened(rideId));
    return links.openMaps(point, name);
  }

  const onMap = riders.flatMap(rider => {
    const { userId, point } = rider;
    const card = cards.get(userId);
    if (card?.status !== 'sos') return [];
    const name = riderOf(userId).displayName;
    const facts = [wayTo(rider, card)];
    if (card.silentMinutes !== null) {
      const time = format.duration(card.silentMinutes * 60);
      facts.push(t('dashboard.status.lastHeard', { time }));
    }
    return (
      <View key={userId} style={styles.row}>
        <Touchable style={styles.banner} onPress={() => show(userId)}>
          <Banner
            isAlert
            fill="dangerFill"
            glyph={Siren}
            title={t('dashboard.sos.title', { name })}
            message={joinFacts(facts)}
          />
        </Touchable>
        {point && (
          <RoundButton
            look="floating"
            size={target.glove}
            glyph={Navigation}
            label={t('dashboard.sos.directions', { name })}
            onPress={() => goTo(point, name)}
          />
        )}
      </View>
    );
  });

  return (
    <>
      {onMap}
      <OthersSos alerts={notOnMap} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  banner: { flex: 1, flexDirection: 'row' },
});
