// A sheet that names a new channel, or renames or deletes an old one.

import { zodResolver } from '@hookform/resolvers/zod';
import { newChannel, type NewChannel } from '@softpedal/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import {
  useCreateChannelMutation,
  useDeleteChannelMutation,
  useRenameChannelMutation,
} from '../../../services/groups/groupChannels';
import Button from '../../controls/Button';
import FormField from '../../forms/FormField';
import Sheet from '../../layout/Sheet';
import { useSheetGuard } from '../../layout/useSheetGuard';
import FailureNotice from '../../states/FailureNotice';

interface ChannelSheetProps {
  groupId: string;
  /** A new one has no name yet. */
  channel: NewChannel;
  onClose(): void;
}

function ChannelForm({
  groupId,
  channel,
  onClose,
}: ChannelSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [createChannel] = useCreateChannelMutation();
  const [renameChannel] = useRenameChannelMutation();
  const [deleteChannel] = useDeleteChannelMutation();
  const [failure, setFailure] = useState<unknown>();
  const isNew = channel.name === '';
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(newChannel),
    defaultValues: channel,
  });
  useSheetGuard(formState.isDirty);

  function finish({ error }: { error?: unknown }): void {
    if (error) setFailure(error);
    else onClose();
  }

  const save = handleSubmit(async named => {
    const saving = isNew
      ? createChannel({ ...named, groupId })
      : renameChannel(named);
    const saved = await saving;
    // If an earlier try arrived unanswered, the server still holds that name.
    const isOutdated = saved.data && saved.data.name !== named.name;
    finish(isOutdated ? await renameChannel(named) : saved);
  });

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.channels.deleteQuestion', { name: channel.name }),
      message: t('groups.channels.deleteWarning'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) finish(await deleteChannel(channel.id));
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('groups.channels.name')}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <FailureNotice error={failure} />
      <Button
        label={t('common.save')}
        busy={formState.isSubmitting}
        onPress={save}
      />
      {!isNew && (
        <Button
          look="secondary"
          glyph={Trash2}
          label={t('groups.channels.delete')}
          onPress={remove}
        />
      )}
    </>
  );
}

export default function ChannelSheet(props: ChannelSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={props.channel.name || t('groups.channels.new')}
      onClose={props.onClose}
    >
      <ChannelForm {...props} />
    </Sheet>
  );
}
