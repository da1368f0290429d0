// A group's channels, in the order that its admins gave them.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useListGroupChannelsQuery } from '../../../services/groups/groupChannels';
import { gutter, spacing } from '../../../theme/tokens';
import ThreadRow from '../../chat/ThreadRow';
import Button from '../../controls/Button';
import Loaded from '../../states/Loaded';
import type { TabProps } from './TabStrip';

export default function ChannelsTab({
  group: { id: groupId, myRole },
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Loaded query={useListGroupChannelsQuery(groupId)}>
      {({ items }) => (
        <ScrollView contentContainerStyle={styles.list}>
          {items.map(channel => (
            <ThreadRow key={channel.id} thread={channel} insideGroup />
          ))}
          {myRole === 'admin' && (
            <Button
              look="text"
              label={t('groups.channels.manage')}
              style={styles.manage}
              onPress={() => navigation.navigate('GroupChannels', { groupId })}
            />
          )}
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: gutter, paddingBottom: spacing.xl },
  manage: { marginTop: spacing.s },
});
