// Adds, changes or deletes one emergency contact.

import { zodResolver } from '@hookform/resolvers/zod';
import { newContact } from '@softpedal/shared';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/layout/Screen';
import Row from '../../components/lists/Row';
import SwitchRow from '../../components/lists/SwitchRow';
import Notice from '../../components/states/Notice';
import { useRuntime } from '../../context/RuntimeContext';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectContacts, selectMySos } from '../../store/safety/safety';

export default function ContactEditorScreen({
  route: { params },
}: ScreenProps<'ContactEditor'>): ReactElement {
  const { t } = useTranslation();
  const { outbox, store } = useRuntime();
  const confirm = useConfirm();
  const [saved] = useState(() =>
    selectContacts(store.getState())?.find(({ id }) => id === params.contactId)
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(newContact),
    defaultValues: saved ?? {
      id: uuid(),
      name: '',
      phone: '',
      notifyOnSos: true,
    },
  });
  const notify = useController({ control, name: 'notifyOnSos' }).field;
  const leave = useLeaveGuard(formState.isDirty);
  const sharedLink = useAppSelector(selectMySos)?.receipt?.sharedLink;

  const save = handleSubmit(async contact => {
    await outbox.add({ type: saved ? 'changeContact' : 'addContact', contact });
    leave();
  });

  async function askToDelete(id: string, name: string): Promise<void> {
    const isSure = await confirm({
      title: t('safety.contacts.deleteTitle', { name }),
      message: t('safety.contacts.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isSure) return;
    await outbox.add({ type: 'removeContact', contactId: id });
    leave();
  }

  return (
    <Screen
      title={t(saved ? 'safety.contacts.edit' : 'safety.contacts.add')}
      footer={
        <Button
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      {sharedLink && saved?.notifyOnSos && (
        <Notice
          tone="warning"
          glyph={TriangleAlert}
          message={t('safety.sos.endsSharedLink')}
        />
      )}
      <FormField
        control={control}
        name="name"
        label={t('safety.contacts.name')}
        autoCapitalize="words"
        autoFocus={!saved}
      />
      <FormField
        control={control}
        name="phone"
        label={t('safety.contacts.phone')}
        hint={t('safety.contacts.phoneHint')}
        inputMode="tel"
      />
      <View>
        <SwitchRow
          title={t('safety.contacts.notify')}
          detail={t('safety.contacts.notifyHint')}
          value={Boolean(notify.value)}
          onChange={notify.onChange}
        />
        {saved && (
          <Row
            glyph={Trash}
            color="danger"
            title={t('safety.contacts.delete')}
            onPress={() => askToDelete(saved.id, saved.name)}
          />
        )}
      </View>
    </Screen>
  );
}
