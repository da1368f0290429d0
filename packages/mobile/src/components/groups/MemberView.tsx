// A group as its members see it: a header over five tabs.

import { useNavigation } from '@react-navigation/native';
import type { Group } from '@softpedal/shared';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import RoundButton from '../controls/RoundButton';
import Screen from '../layout/Screen';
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
  const [tab, setTab] = useState<GroupTab>('feed');
  const { id: groupId, name, memberCount: count } = group;
  const isAdmin = group.myRole === 'admin';
  const Page = PAGES[tab];

  return (
    <Screen
      scrolls={false}
      title={
        <>
          <AppText role="heading" variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" color="quiet" numberOfLines={1}>
            {t('groups.memberCount', { count })}
          </AppText>
        </>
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
      <Page group={group} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.s },
});
