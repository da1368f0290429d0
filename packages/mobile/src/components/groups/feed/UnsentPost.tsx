// A post that is still in the outbox, and what to do if it was refused.

import Bike from 'lucide-react-native/icons/bike';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/RuntimeContext';
import { useOpenPaywall } from '../../../hooks/account/useOpenPaywall';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useFailureText } from '../../../hooks/useFailureText';
import { useMe } from '../../../hooks/useMe';
import type { WaitingPost } from '../../../outbox/posts';
import Button from '../../controls/Button';
import RoundButton from '../../controls/RoundButton';
import Notice from '../../states/Notice';
import PostCard from './PostCard';
import RefusedPhoto from './RefusedPhoto';

interface UnsentPostProps {
  post: WaitingPost;
}

export default function UnsentPost({ post }: UnsentPostProps): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { outbox } = useRuntime();
  const confirm = useConfirm();
  const failureText = useFailureText();
  const failure = post.refused[0]?.failure;

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.feed.discardQuestion'),
      confirmLabel: t('common.discard.confirm'),
    });
    if (isSure) outbox.discard(post.id);
  }

  return (
    <PostCard
      post={post}
      author={useMe()}
      status={t(failure ? 'groups.feed.notSent' : 'groups.feed.waiting')}
      control={
        <RoundButton
          look="bare"
          glyph={Trash2}
          label={t('groups.feed.discard')}
          onPress={discard}
        />
      }
    >
      {Boolean(post.rideId) && (
        <Notice glyph={Bike} message={t('groups.feed.sharesRide')} />
      )}
      {failure && (
        <Notice
          tone="danger"
          glyph={CircleAlert}
          message={failureText(failure)}
          action={{
            label: t('common.retry'),
            onPress: () => outbox.retry(post.id),
          }}
        />
      )}
      {post.refused
        .filter(({ id }) => post.mediaIds.includes(id))
        .map(({ id }) => (
          <RefusedPhoto key={id} post={post} mediaId={id} />
        ))}
      {failure?.code === 'tier_limit' && (
        <Button
          label={t('groups.feed.moreStorage')}
          onPress={() => openPaywall(failure)}
        />
      )}
    </PostCard>
  );
}
