// A group as its members see it: a header over five tabs. It opens on the next
// ride, or on the feed if none is planned.

import { useNavigation } from '@react-navigation/native';
import type { Group } from '@softpedal/shared';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { itemsOf } from '../../services/query';
import { useListRidesInfiniteQuery } from '../../services/rides/rides';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Avatar from '../basics/Avatar';
import RoundButton from '../controls/RoundButton';
import Screen from '../layout/Screen';
import Spinner from '../states/Spinner';
import ChannelsTab from './tabs/ChannelsTab';
import FeedTab from './tabs/FeedTab';
import GoalsTab from './tabs/GoalsTab';
import MembersTab from './tabs/MembersTab';
import RidesTab from './tabs/RidesTab';
import TabStrip, { type GroupTab } from './tabs/TabStrip';

interface MemberViewProps {
  group: Group;
}

const PAGES = {
  feed: FeedTab,
  channels: ChannelsTab,
  members: MembersTab,
  rides: RidesTab,
  goals: GoalsTab,
};

export default function MemberView({ group }: MemberViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [tab, setTab] = useState<GroupTab | null>(null);
  const { id: groupId, name, memberCount: count } = group;
  const isAdmin = group.myRole === 'admin';
  const rides = useListRidesInfiniteQuery({
    scope: 'group',
    groupId,
    when: 'upcoming',
  });
  const hasRide = itemsOf(rides).length > 0;
  // Chosen once, so that a new ride does not pull a reader off the feed.
  if (tab === null && (hasRide || !rides.isFetching))
    setTab(hasRide ? 'rides' : 'feed');
  const Page = tab && PAGES[tab];

  return (
    <Screen
      scrolls={false}
      title={
        <View style={styles.heading}>
          {!isNarrow && <Avatar id={groupId} displayName={name} />}
          <View style={styles.words}>
            <AppText role="heading" variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="small" color="quiet" numberOfLines={1}>
              {t('groups.memberCount', { count })}
            </AppText>
          </View>
        </View>
      }
      actions={
        <View style={styles.actions}>
          {isAdmin && (
            <RoundButton
              glyph={UserPlus}
              label={t('groups.invite.title')}
              onPress={() => navigation.navigate('GroupInvite', { groupId })}
            />
          )}
          <RoundButton
            glyph={isAdmin ? Settings : Info}
            label={t(
              isAdmin ? 'groups.details.admin' : 'groups.details.member'
            )}
            onPress={() => navigation.navigate('GroupDetails', { groupId })}
          />
        </View>
      }
    >
      <TabStrip value={tab} onChange={setTab} />
      {Page ? <Page group={group} /> : <Spinner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  words: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.s },
});
