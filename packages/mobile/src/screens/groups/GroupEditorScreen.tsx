// Founds a group, or changes its name, description and visibility.

import { zodResolver } from '@hookform/resolvers/zod';
import { newGroup, type Group, type NewGroup } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import AdminOnly from '../../components/groups/admin/AdminOnly';
import Screen from '../../components/layout/Screen';
import VisibilityRows from '../../components/lists/VisibilityRows';
import { editedFields } from '../../helpers/editedFields';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import {
  useChangeGroupMutation,
  useCreateGroupMutation,
} from '../../services/groups/groups';

interface GroupFormProps {
  group?: Group;
}

function GroupForm({ group }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [createGroup] = useCreateGroupMutation();
  const [changeGroup] = useChangeGroupMutation();
  const [id] = useState(() => group?.id ?? uuid());
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(newGroup),
    defaultValues: {
      id,
      name: group?.name ?? '',
      description: group?.description ?? '',
      visibility: group?.visibility ?? 'private',
    },
  });
  const { dirtyFields } = formState;
  const leave = useLeaveGuard(formState.isDirty);

  async function found(details: NewGroup): Promise<void> {
    const saved = await createGroup(details).unwrap();
    // If an earlier try arrived unanswered, the server still holds that one.
    const isAsSent =
      saved.name === details.name &&
      saved.description === details.description &&
      saved.visibility === details.visibility;
    if (!isAsSent) await changeGroup(details).unwrap();
    leave({ name: 'Group', params: { groupId: id } });
  }

  async function change(details: NewGroup): Promise<void> {
    await changeGroup({ ...editedFields(details, dirtyFields), id }).unwrap();
    leave();
  }

  const save = handleSubmit(details =>
    attempt(group ? change(details) : found(details))
  );

  return (
    <Screen
      title={t(group ? 'groups.editor.editTitle' : 'groups.editor.newTitle')}
      footer={
        <Button
          label={t(group ? 'common.save' : 'groups.editor.create')}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('groups.editor.name')}
        autoCapitalize="words"
      />
      <FormField
        multiline
        control={control}
        name="description"
        label={t('groups.editor.description')}
        placeholder={t('groups.editor.descriptionHint')}
      />
      <VisibilityRows
        value={watch('visibility')}
        wordsFor={value => ({
          title: t(`groups.editor.${value}.title`),
          detail: t(`groups.editor.${value}.detail`),
        })}
        onChange={value => setValue('visibility', value, { shouldDirty: true })}
      />
    </Screen>
  );
}

export default function GroupEditorScreen({
  route: { params },
}: ScreenProps<'GroupEditor'>): ReactElement {
  return params.groupId ? (
    <AdminOnly groupId={params.groupId}>
      {group => <GroupForm group={group} />}
    </AdminOnly>
  ) : (
    <GroupForm />
  );
}
