// The rider's emergency contacts.

import { LIMITS, type NewContact } from '@softpedal/shared';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Avatar from '../../components/basics/Avatar';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import BadgedRow from '../../components/lists/BadgedRow';
import UnsentChanges from '../../components/safety/UnsentChanges';
import EmptyState from '../../components/states/EmptyState';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { contactsToAlert } from '../../runtime/sendSos';
import { useListContactsQuery } from '../../services/safety/contacts';
import { selectContacts } from '../../store/safety/safety';

interface ContactListProps {
  contacts: NewContact[];
  onOpen(contactId: string): void;
}

function ContactList({ contacts, onOpen }: ContactListProps): ReactElement {
  const { t } = useTranslation();
  if (contacts.length === 0)
    return (
      <EmptyState
        glyph={HeartPulse}
        title={t('safety.contacts.empty')}
        message={t('safety.contacts.emptyHint')}
      />
    );
  return (
    <>
      <AppText color="quiet">{t('safety.contacts.intro')}</AppText>
      {contactsToAlert(contacts).length === 0 && (
        <Notice tone="warning" message={t('safety.contacts.nobodyAlerted')} />
      )}
      <View>
        {contacts.map(({ id, name, phone, notifyOnSos }) => (
          <BadgedRow
            key={id}
            title={name}
            detail={phone}
            leading={<Avatar id={id} displayName={name} />}
            badge={
              notifyOnSos
                ? { tone: 'good', label: t('safety.contacts.alerted') }
                : { tone: 'quiet', label: t('safety.contacts.notAlerted') }
            }
            onPress={() => onOpen(id)}
          />
        ))}
      </View>
      <Notice message={t('safety.sos.notEmergencyServices')} />
    </>
  );
}

export default function ContactsScreen({
  navigation,
}: ScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation();
  const query = useListContactsQuery();
  const contacts = useAppSelector(selectContacts) ?? undefined;
  const footer =
    contacts && contacts.length >= LIMITS.contacts ? (
      <Notice message={t('errors.contact_limit')} />
    ) : (
      <Button
        glyph={Plus}
        label={t('safety.contacts.add')}
        disabled={!contacts}
        onPress={() => navigation.navigate('ContactEditor', {})}
      />
    );

  return (
    <Screen title={t('safety.contacts.title')} footer={footer}>
      <UnsentChanges kind="contact" />
      <Loaded query={{ ...query, currentData: contacts }}>
        {loaded => (
          <ContactList
            contacts={loaded}
            onOpen={contactId =>
              navigation.navigate('ContactEditor', { contactId })
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
