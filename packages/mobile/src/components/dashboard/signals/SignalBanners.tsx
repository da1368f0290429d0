// A banner for my own signal, and one for each rider who has asked us to wait.

import { asksToWait } from '@softpedal/shared';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { firstName } from '../../../helpers/names';
import { useLiveWording } from '../../../hooks/dashboard/useLiveWording';
import { useMySignal } from '../../../hooks/dashboard/useMySignal';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLiveView, selectRiderCards } from '../../../store/riding/live';
import { spacing, target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import Touchable from '../../controls/Touchable';
import Banner from '../banners/Banner';
import { SIGNAL_GLYPHS } from './signalGlyphs';

const MOST_NAMED = 2;

interface SignalBannersProps {
  rideId: string;
  onShowRider(userId: string): void;
}

function MyBanner({
  rideId,
}: Pick<SignalBannersProps, 'rideId'>): ReactElement | null {
  const { t } = useTranslation();
  const { status, send } = useMySignal(rideId);
  if (!status) return null;
  const { signal, delivery } = status;
  return (
    <View style={styles.row}>
      <Banner
        fill={delivery === 'sent' ? 'accentFill' : 'quietFill'}
        glyph={SIGNAL_GLYPHS[signal]}
        title={t(`dashboard.status.${signal}`)}
        message={t(`signals.${delivery}`)}
      />
      <RoundButton
        size={target.glove}
        glyph={X}
        label={t('signals.clear')}
        onPress={() => send(null)}
      />
    </View>
  );
}

function OthersBanners({
  rideId,
  onShowRider,
}: SignalBannersProps): ReactElement[] {
  const { t } = useTranslation();
  const me = useMe();
  const wording = useLiveWording();
  const riderOf = useRiders(rideId);
  const { riders } = useAppSelector(state => selectLiveView(state, rideId));
  const cards = useAppSelector(state => selectRiderCards(state, rideId));
  const nameOf = (userId: string): string =>
    firstName(riderOf(userId).displayName);

  function companyOf(userIds: string[]): string {
    if (userIds.length > MOST_NAMED) {
      return t('signals.withMany', { number: userIds.length });
    }
    const names = userIds.map(nameOf).join(', ');
    return names && t('signals.with', { names });
  }

  return riders.flatMap(({ userId, signal, companionIds }) => {
    const card = cards.get(userId);
    if (!card || !asksToWait(signal)) return [];
    const isElsewhere =
      card.side !== 'withMe' &&
      card.side !== 'withGroup' &&
      !companionIds.includes(me.id);
    return (
      <Touchable
        key={userId}
        style={styles.row}
        onPress={() => onShowRider(userId)}
      >
        <Banner
          isAlert
          fill="warning"
          ink="ground"
          glyph={SIGNAL_GLYPHS[signal]}
          title={t(`voice.riders.${signal}`, { who: nameOf(userId) })}
          message={joinFacts([
            wording.whereabouts(card),
            isElsewhere && companyOf(companionIds),
          ])}
        />
      </Touchable>
    );
  });
}

export default function SignalBanners(props: SignalBannersProps): ReactElement {
  return (
    <>
      <MyBanner rideId={props.rideId} />
      <OthersBanners {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
});
