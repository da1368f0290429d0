// A group's posts, newest first, under those that this phone has yet to send.

import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../hooks/useStore';
import { waitingPosts } from '../../../outbox/posts';
import { useListPostsInfiniteQuery } from '../../../services/groups/posts';
import { selectUnsentEntries } from '../../../store/outbox';
import { spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';
import PagedList from '../../lists/PagedList';
import EmptyState from '../../states/EmptyState';
import SentPost from '../feed/SentPost';
import UnsentPost from '../feed/UnsentPost';
import type { TabProps } from './TabStrip';

export default function FeedTab({ group }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListPostsInfiniteQuery(group.id);
  const unsent = useAppSelector(selectUnsentEntries);
  // A post can be in the feed before the outbox has heard that it arrived.
  const newest = query.currentData?.pages[0]?.items ?? [];
  const waiting = waitingPosts(unsent, group.id).filter(
    post => !newest.some(({ id }) => id === post.id)
  );

  const invite = {
    label: t('groups.invite.title'),
    onPress: () => navigation.navigate('GroupInvite', { groupId: group.id }),
  };

  return (
    <PagedList
      query={query}
      keyOf={post => post.id}
      renderItem={post => (
        <SentPost post={post} isAdmin={group.myRole === 'admin'} />
      )}
      header={
        <View style={styles.header}>
          <Button
            look="secondary"
            glyph={ImagePlus}
            label={t('groups.post.title')}
            onPress={() =>
              navigation.navigate('NewPost', { groupId: group.id })
            }
          />
          {waiting.map(post => (
            <UnsentPost key={post.id} post={post} />
          ))}
        </View>
      }
      empty={
        <>
          {waiting.length === 0 && (
            <EmptyState
              glyph={Images}
              title={t('groups.feed.empty')}
              message={t('groups.feed.advice')}
              action={group.memberCount === 1 ? invite : undefined}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.l } });
