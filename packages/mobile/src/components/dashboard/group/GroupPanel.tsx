// The strip, my figures and the roll call, over a card for each other rider.

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { createSelector } from '@reduxjs/toolkit';
import Eye from 'lucide-react-native/icons/eye';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useHasNoPlace } from '../../../hooks/dashboard/useHasNoPlace';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useWatching } from '../../../hooks/dashboard/useWatching';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRide } from '../../../services/rides/liveRides';
import { selectIsOffline } from '../../../store/connection';
import { selectRiderCards } from '../../../store/riding/live';
import type { RootState } from '../../../store/reducer';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Notice from '../../states/Notice';
import type { PanelFrame } from '../DashboardLayout';
import RollCallRow from '../regroup/RollCallRow';
import SignalBanners from '../signals/SignalBanners';
import GroupStripView from './GroupStripView';
import OwnFigures from './OwnFigures';
import RiderCardRow from './RiderCardRow';

interface GroupPanelProps extends PanelFrame {
  rideId: string;
  isRiding: boolean;
  onShowRider(userId: string): void;
  onOpenPoint(pointId: string): void;
}

/** Someone whom I may no longer see at all is last heard of as not sharing. */
const selectListedIds = createSelector(
  [
    selectRiderCards,
    selectRide,
    (_state: RootState, _rideId: string, mustStart: boolean) => mustStart,
  ],
  (cards, ride, mustStart): string[] => {
    const going = ride?.attendees.filter(({ rsvp }) => rsvp === 'going');
    const knownIds = new Set(going?.map(({ userId }) => userId));
    if (mustStart) ride?.strangerToIds.forEach(id => knownIds.delete(id));
    return [...cards.values()]
      .filter(card => card.status !== 'notSharing' || knownIds.has(card.userId))
      .map(({ userId }) => userId);
  }
);

export default function GroupPanel({
  rideId,
  isRiding,
  isInSheet,
  onHeight,
  onShowRider,
  onOpenPoint,
}: GroupPanelProps): ReactElement {
  const { t } = useTranslation();
  const riderOf = useRiders(rideId);
  const ride = useAppSelector(state => selectRide(state, rideId));
  const isOffline = useAppSelector(selectIsOffline);
  const hasNoPlace = useHasNoPlace(rideId);
  const { mustStart, watcherNames } = useWatching(rideId);
  const userIds = useAppSelector(
    state => selectListedIds(state, rideId, mustStart),
    shallowEqual
  );
  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <RiderCardRow {...riderOf(item)} rideId={rideId} onPress={onShowRider} />
    ),
    [onShowRider, rideId, riderOf]
  );

  function whyEmpty(): string {
    if (ride?.myRsvp === 'waitlisted') return t('attendance.noPlaceYet');
    if (isRiding ? hasNoPlace : ride?.myRsvp !== 'going')
      return t('dashboard.notGoing');
    return t(isOffline ? 'dashboard.needsSignal' : 'dashboard.nobodyElse');
  }

  const List = isInSheet ? BottomSheetFlatList<string> : FlatList<string>;

  return (
    <List
      data={userIds}
      keyExtractor={(userId: string) => userId}
      renderItem={renderItem}
      // Each mounted card may be redrawn every second, so few are kept off screen.
      windowSize={3}
      contentContainerStyle={styles.content}
      onContentSizeChange={(_width: number, height: number) => onHeight(height)}
      ListHeaderComponent={
        <>
          <View style={styles.overview}>
            {!isRiding && (
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {ride?.title}
              </AppText>
            )}
            {mustStart && (
              <Notice tone="accent" message={t('dashboard.startToSee')} />
            )}
            <SignalBanners rideId={rideId} onShowRider={onShowRider} />
            <GroupStripView rideId={rideId} />
            {isRiding && <OwnFigures rideId={rideId} />}
          </View>
          <RollCallRow rideId={rideId} onOpen={onOpenPoint} />
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {userIds.length === 0 && ride?.solo === false && !mustStart && (
            <AppText variant="small" color="quiet" centered>
              {whyEmpty()}
            </AppText>
          )}
          {isRiding && !hasNoPlace && watcherNames !== '' && (
            <Notice
              glyph={Eye}
              message={t('dashboard.onlyWatching', { names: watcherNames })}
            />
          )}
          {Boolean(ride?.routeId) && (
            <AppText variant="tiny" color="quiet" centered>
              {t('common.mapCredit')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l },
  overview: { gap: spacing.s },
  footer: { gap: spacing.s, paddingVertical: spacing.s },
});
