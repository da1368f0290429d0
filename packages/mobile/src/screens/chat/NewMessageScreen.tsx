// Picks the rider for a direct conversation: a friend, or anyone by name.

import { findsStrangers } from '@softpedal/shared';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/basics/Avatar';
import SearchField from '../../components/forms/SearchField';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import Row from '../../components/lists/Row';
import EmptyState from '../../components/states/EmptyState';
import { useDebounced } from '../../hooks/useDebounced';
import type { ScreenProps } from '../../navigation/types';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';

export default function NewMessageScreen({
  navigation,
}: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const riders = useListRidersInfiniteQuery(
    q ? { list: 'everyone', q } : { list: 'friends' }
  );
  const whyEmpty =
    q && !findsStrangers(q)
      ? { title: t('safety.find.short'), message: t('safety.find.shortHint') }
      : { title: t(q ? 'chat.people.nobody' : 'chat.people.noFriends') };
  return (
    <Screen scrolls={false} title={t('chat.threads.new')}>
      <PagedList
        query={riders}
        keyOf={rider => rider.id}
        renderItem={rider => (
          <Row
            title={rider.displayName}
            leading={<Avatar {...rider} />}
            onPress={() =>
              navigation.replace('Conversation', { userId: rider.id })
            }
          />
        )}
        header={
          <SearchField
            label={t('chat.people.search')}
            value={text}
            onChangeText={setText}
          />
        }
        empty={<EmptyState glyph={Search} {...whyEmpty} />}
      />
    </Screen>
  );
}
