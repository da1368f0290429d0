// The row of Settings by which a rider lets leaders see how to reach them.

import { zodResolver } from '@hookform/resolvers/zod';
import { phoneField } from '@softpedal/shared';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useAppSelector } from '../../hooks/useStore';
import { changeSettings } from '../../outbox/accountChanges';
import { selectSettings } from '../../store/account';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import Sheet from '../layout/Sheet';
import { useSheetGuard } from '../layout/useSheetGuard';
import Row from '../lists/Row';
import SwitchRow from '../lists/SwitchRow';

const contactsForm = z.object({
  leadersSeeContacts: z.boolean(),
  phone: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(phoneField.nullable()),
});

interface ContactsFormProps {
  onSaved(): void;
}

function ContactsForm({ onSaved }: ContactsFormProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const attempt = useAttempt();
  const { leadersSeeContacts, phone } = useAppSelector(selectSettings);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(contactsForm),
    defaultValues: { leadersSeeContacts, phone: phone ?? '' },
  });
  const { field } = useController({ control, name: 'leadersSeeContacts' });
  useSheetGuard(formState.isDirty);

  const save = handleSubmit(async changes => {
    if (await attempt(changeSettings(outbox, changes))) onSaved();
  });

  return (
    <>
      <SwitchRow
        title={t('attendance.contacts.share')}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="small" color="quiet">
        {t('attendance.contacts.intro')}
      </AppText>
      <FormField
        control={control}
        name="phone"
        label={t('attendance.contacts.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}

export default function LeaderContactsSetting(): ReactElement {
  const { t } = useTranslation();
  const { leadersSeeContacts } = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Row
        chevron
        glyph={Phone}
        title={t('attendance.contacts.title')}
        detail={t(`attendance.contacts.${leadersSeeContacts ? 'on' : 'off'}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('attendance.contacts.title')} onClose={close}>
          <ContactsForm onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
