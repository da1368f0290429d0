// Where an admin creates, renames, reorders and deletes a group's channels.

import type { NewChannel, Thread } from '@softpedal/shared';
import Plus from 'lucide-react-native/icons/plus';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import AppText from '../../components/basics/AppText';
import ChannelSheet from '../../components/groups/admin/ChannelSheet';
import Button from '../../components/controls/Button';
import RoundButton from '../../components/controls/RoundButton';
import Screen from '../../components/layout/Screen';
import Row from '../../components/lists/Row';
import Loaded from '../../components/states/Loaded';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import {
  useListGroupChannelsQuery,
  useReorderChannelsMutation,
} from '../../services/groups/groupChannels';

export default function ChannelsScreen({
  route,
}: ScreenProps<'GroupChannels'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const attempt = useAttempt();
  const query = useListGroupChannelsQuery(groupId);
  const [reorderChannels] = useReorderChannelsMutation();
  const [edited, setEdited] = useState<NewChannel | null>(null);

  function move(channel: Thread, among: Thread[], toIndex: number): void {
    const channels = among.filter(other => other !== channel);
    channels.splice(toIndex, 0, channel);
    void attempt(reorderChannels({ groupId, channels }).unwrap());
  }

  const rowOf = (
    channel: Thread,
    index: number,
    all: Thread[]
  ): ReactElement => (
    <Row
      key={channel.id}
      glyph={Hash}
      title={channel.name}
      onPress={() => setEdited({ id: channel.id, name: channel.name })}
      control={
        <View style={styles.arrows}>
          <RoundButton
            look="bare"
            glyph={ArrowUp}
            label={t('groups.channels.moveUp', { name: channel.name })}
            disabled={index === 0}
            onPress={() => move(channel, all, index - 1)}
          />
          <RoundButton
            look="bare"
            glyph={ArrowDown}
            label={t('groups.channels.moveDown', { name: channel.name })}
            disabled={index === all.length - 1}
            onPress={() => move(channel, all, index + 1)}
          />
        </View>
      }
    />
  );

  return (
    <Screen
      title={t('groups.channels.manage')}
      footer={
        <Button
          glyph={Plus}
          label={t('groups.channels.new')}
          onPress={() => setEdited({ id: uuid(), name: '' })}
        />
      }
    >
      <AppText color="quiet">{t('groups.channels.intro')}</AppText>
      <Loaded query={query}>
        {({ items }) => <View>{items.map(rowOf)}</View>}
      </Loaded>
      {edited && (
        <ChannelSheet
          groupId={groupId}
          channel={edited}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: 'row' } });
