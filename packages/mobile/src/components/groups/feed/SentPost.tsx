// A post in the feed, with its menu: report it, or take it down.

import type { Post } from '@softpedal/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { dayText, startOfDay } from '../../../helpers/days';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useDeletePostMutation } from '../../../services/groups/posts';
import ReportMenu from '../../reports/ReportMenu';
import PostCard from './PostCard';
import PostedRide from './PostedRide';

interface SentPostProps {
  post: Post;
  isAdmin: boolean;
}

function SentPost({ post, isAdmin }: SentPostProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const format = useFormat();
  const today = startOfDay(useDevice().clock.now());
  const isMine = useMe().id === post.authorId;
  const [deletePost] = useDeletePostMutation();
  const { id, author, createdAt } = post;

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.feed.deleteQuestion'),
      message: t('groups.feed.deleteWarning'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) await attempt(deletePost(post).unwrap());
  }

  return (
    <PostCard
      post={post}
      author={author}
      status={t('groups.feed.when', {
        day: dayText(t, format, createdAt, today),
        time: format.time(createdAt),
      })}
      control={
        <ReportMenu
          look="bare"
          label={t('groups.feed.options')}
          title={t('groups.feed.by', { name: author.displayName })}
          target={!isMine && { kind: 'post', targetId: id }}
          items={[
            (isMine || isAdmin) && {
              glyph: Trash2,
              label: t('groups.feed.delete'),
              destructive: true,
              onPress: remove,
            },
          ]}
        />
      }
    >
      <PostedRide post={post} />
    </PostCard>
  );
}

export default memo(SentPost);
