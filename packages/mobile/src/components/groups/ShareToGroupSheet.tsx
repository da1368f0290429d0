// A sheet that posts my track of a ride, with its photos, to a group's feed.

import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_POST_PHOTOS, type Group } from '@softpedal/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useToast } from '../../hooks/useToast';
import { captionForm, queuePost } from '../../outbox/posts';
import Avatar from '../basics/Avatar';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import Sheet from '../layout/Sheet';
import { useSheetGuard } from '../layout/useSheetGuard';
import ChoiceRow from '../lists/ChoiceRow';
import SwitchRow from '../lists/SwitchRow';
import EmptyState from '../states/EmptyState';
import Loaded from '../states/Loaded';
import Notice from '../states/Notice';

interface ShareToGroupSheetProps {
  rideId: string;
  /** My own photos of the ride, uploaded or not. */
  mediaIds: string[];
  onClose(): void;
}

function ShareForm({
  rideId,
  mediaIds,
  onClose,
}: ShareToGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const toast = useToast();
  const query = useMyGroups();
  const [picked, setPicked] = useState<Group>();
  const [withPhotos, setWithPhotos] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(captionForm),
    defaultValues: { caption: '' },
  });
  useSheetGuard(formState.isDirty);
  const groups = query.currentData ?? [];
  const chosen = groups.length === 1 ? groups[0] : picked;
  const photoIds = mediaIds.slice(0, MAX_POST_PHOTOS);

  const share = handleSubmit(async ({ caption }) => {
    if (!chosen) return;
    await queuePost(runtime, chosen.id, {
      rideId,
      caption,
      mediaIds: withPhotos ? photoIds : [],
    });
    toast(t('groups.share.onItsWay', { name: chosen.name }));
    onClose();
  });

  if (groups.length === 0) {
    return (
      <Loaded query={query}>
        {() => (
          <EmptyState
            glyph={Users}
            title={t('groups.list.empty.mine')}
            message={t('groups.share.joinFirst')}
          />
        )}
      </Loaded>
    );
  }
  return (
    <>
      <View role="radiogroup">
        {groups.map(group => (
          <ChoiceRow
            key={group.id}
            title={group.name}
            detail={t(`groups.summary.${group.visibility}`, {
              count: group.memberCount,
            })}
            leading={<Avatar id={group.id} displayName={group.name} />}
            chosen={group.id === chosen?.id}
            onPress={() => setPicked(group)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="caption"
        label={t('groups.post.caption')}
      />
      {photoIds.length > 0 && (
        <SwitchRow
          title={t('groups.share.withPhotos', { count: photoIds.length })}
          value={withPhotos}
          onChange={setWithPhotos}
        />
      )}
      <Notice glyph={ShieldCheck} message={t('groups.share.privacy')} />
      <Button
        label={t('groups.share.confirm')}
        disabled={!chosen}
        busy={formState.isSubmitting}
        onPress={share}
      />
    </>
  );
}

export default function ShareToGroupSheet(
  props: ShareToGroupSheetProps
): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('groups.share.title')} onClose={props.onClose}>
      <ShareForm {...props} />
    </Sheet>
  );
}
