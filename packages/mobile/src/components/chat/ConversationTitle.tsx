// The heading of a conversation, which leads to its rider, group or ride.

import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { threadTitle } from '../../helpers/chat';
import { spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Touchable from '../controls/Touchable';
import ThreadAvatar from './ThreadAvatar';

interface ConversationTitleProps {
  thread: Thread;
  memberCount: number | undefined;
}

export default function ConversationTitle({
  thread,
  memberCount: count,
}: ConversationTitleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId, groupName: group, peer, rideId } = thread;

  function open(): void {
    if (peer) navigation.navigate('Rider', { userId: peer.id });
    else if (rideId) navigation.navigate('Ride', { rideId });
    else if (groupId) navigation.navigate('Group', { groupId });
  }

  const aboutGroup =
    group && count
      ? t('chat.conversation.groupMembers', { group, count })
      : group;
  const detail = rideId ? t('chat.conversation.rideChat') : aboutGroup;
  return (
    <Touchable onPress={open} style={styles.row}>
      <ThreadAvatar thread={thread} size={38} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={1}>
          {threadTitle(thread)}
        </AppText>
        {detail !== null && (
          <AppText variant="tiny" color="quiet" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: target.thumb,
  },
  words: { flex: 1 },
});
