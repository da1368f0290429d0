// The form for what a group knows of a stop.

import { zodResolver } from '@hookform/resolvers/zod';
import { stopNoteFields, type Poi } from '@softpedal/shared';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { editedFields } from '../../../helpers/editedFields';
import { stopName } from '../../../helpers/routes/stops';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useLeaveGuard } from '../../../hooks/dialogs/useLeaveGuard';
import {
  useDeleteStopNoteMutation,
  useSaveStopNoteMutation,
} from '../../../services/routes/stops';
import Button from '../../controls/Button';
import FormField from '../../forms/FormField';
import Screen from '../../layout/Screen';
import Row from '../../lists/Row';
import Notice from '../../states/Notice';
import NotedHoursField from './NotedHoursField';

interface StopNoteEditorProps {
  stop: Poi;
  groupId: string;
}

const typed = z.string().trim();
const noteForm = stopNoteFields.extend({
  phone: typed
    .transform(text => text || null)
    .pipe(stopNoteFields.shape.phone.unwrap()),
  seats: typed
    .transform(text => (text ? Number(text) : null))
    .pipe(stopNoteFields.shape.seats.unwrap()),
});

export default function StopNoteEditor({
  stop,
  groupId,
}: StopNoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [saveNote] = useSaveStopNoteMutation();
  const [deleteNote] = useDeleteStopNoteMutation();
  const group = useMyGroups().currentData?.find(({ id }) => id === groupId);
  const saved = stop.notes.find(note => note.groupId === groupId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: {
      hours: saved?.hours ?? {},
      phone: saved?.phone ?? '',
      seats: String(saved?.seats ?? ''),
      remark: saved?.remark ?? '',
    },
  });
  const hours = useController({ control, name: 'hours' }).field;
  const { dirtyFields, isDirty } = formState;
  const leave = useLeaveGuard(isDirty);
  const key = { id: stop.id, groupId };

  const save = handleSubmit(async values => {
    const edited = editedFields(values, dirtyFields);
    const fields = stopNoteFields.parse({ ...saved, ...edited });
    if (await attempt(saveNote({ ...key, ...fields }).unwrap())) leave();
  });

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('stops.notes.deleteTitle'),
      message: t('stops.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isSure && (await attempt(deleteNote(key).unwrap()))) leave();
  }

  return (
    <Screen
      title={stopName(t, stop)}
      footer={
        <Button
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      {group && (
        <Notice
          glyph={Users}
          message={t('stops.notes.audience', { group: group.name })}
        />
      )}
      <FormField
        control={control}
        name="remark"
        label={t('stops.notes.remark')}
        multiline
      />
      <FormField
        control={control}
        name="seats"
        label={t('stops.notes.seats')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="phone"
        label={t('safety.contacts.phone')}
        inputMode="tel"
      />
      <NotedHoursField value={hours.value ?? {}} onChange={hours.onChange} />
      {saved && (
        <Row
          glyph={Trash}
          color="danger"
          title={t('stops.notes.delete')}
          onPress={askToDelete}
        />
      )}
    </Screen>
  );
}
