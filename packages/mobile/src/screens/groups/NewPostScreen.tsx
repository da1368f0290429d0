// Writes a post of photos and a caption, and hands it to the outbox.

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import ChosenPhotos from '../../components/groups/feed/ChosenPhotos';
import Screen from '../../components/layout/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import type { TemporaryFile } from '../../device/media';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { captionForm, queuePost } from '../../outbox/posts';
import { queueMedia } from '../../outbox/queueMedia';

export default function NewPostScreen({
  route,
}: ScreenProps<'NewPost'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const [photos, setPhotos] = useState<TemporaryFile[]>([]);
  // Queueing moves a file, so a second try must not queue it again.
  const [queuedIds] = useState(() => new Map<TemporaryFile, string>());
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(captionForm),
    defaultValues: { caption: '' },
  });
  const hasContent = photos.length > 0 || Boolean(watch('caption')?.trim());
  const leave = useLeaveGuard(hasContent);

  async function post(caption: string): Promise<void> {
    const mediaIds: string[] = [];
    for (const photo of photos) {
      const id =
        queuedIds.get(photo) ??
        (await queueMedia(runtime, photo, { kind: 'photo', groupId }));
      queuedIds.set(photo, id);
      mediaIds.push(id);
    }
    await queuePost(runtime, groupId, { caption, mediaIds });
    leave();
  }

  return (
    <Screen
      title={t('groups.post.title')}
      footer={
        <Button
          label={t('groups.post.confirm')}
          disabled={!hasContent}
          busy={formState.isSubmitting}
          onPress={handleSubmit(({ caption }) => attempt(post(caption)))}
        />
      }
    >
      <FormField
        multiline
        control={control}
        name="caption"
        label={t('groups.post.caption')}
        placeholder={t('groups.post.captionHint')}
      />
      <ChosenPhotos photos={photos} onChange={setPhotos} />
    </Screen>
  );
}
