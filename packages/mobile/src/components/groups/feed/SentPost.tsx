// A post in the feed, with its menu: report it, or take it down.

import type { Post } from '@softpedal/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { dayText, startOfDay } from '../../../helpers/chat';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useDeletePostMutation } from '../../../services/groups/posts';
import RoundButton from '../../controls/RoundButton';
import MenuSheet from '../../layout/MenuSheet';
import ReportContentSheet from '../../reports/ReportContentSheet';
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
  const [sheet, setSheet] = useState<'menu' | 'report' | null>(null);
  const { id, author, createdAt } = post;

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.feed.deleteQuestion'),
      message: t('groups.feed.deleteWarning'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) await attempt(deletePost(id).unwrap());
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
        <RoundButton
          look="bare"
          glyph={Ellipsis}
          label={t('groups.feed.options')}
          onPress={() => setSheet('menu')}
        />
      }
    >
      <PostedRide post={post} />
      {sheet === 'menu' && (
        <MenuSheet
          title={t('groups.feed.by', { name: author.displayName })}
          onClose={() => setSheet(null)}
          items={[
            !isMine && {
              glyph: Flag,
              label: t('groups.report.titles.post'),
              onPress: () => setSheet('report'),
            },
            (isMine || isAdmin) && {
              glyph: Trash2,
              label: t('groups.feed.delete'),
              destructive: true,
              onPress: remove,
            },
          ]}
        />
      )}
      {sheet === 'report' && (
        <ReportContentSheet
          target={{ kind: 'post', targetId: id }}
          onClose={() => setSheet(null)}
        />
      )}
    </PostCard>
  );
}

export default memo(SentPost);
