// One emergency contact during an SOS: whether they have opened their link, and
// the buttons that reach them.

import type { NewContact, Sos } from '@softpedal/shared';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSosActions } from '../../../hooks/safety/useSosActions';
import { useFormat } from '../../../hooks/useFormat';
import AppText from '../../basics/AppText';
import RoundButton from '../../controls/RoundButton';
import Row from '../../lists/Row';

const BUTTON_SIZE = 52;

interface SosContactRowProps {
  contact: NewContact;
  receipt: Sos | null;
}

export default function SosContactRow({
  contact,
  receipt,
}: SosContactRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { call, text } = useSosActions();
  const { name, phone, notifyOnSos } = contact;
  const link = receipt?.links.find(({ contactId }) => contactId === contact.id);
  const sharedOpenedAt = receipt?.sharedLink?.openedAt;

  function status(): ReactElement | string {
    if (!notifyOnSos) return t('safety.sos.notAlerted');
    if (!link) return t('safety.sos.noLink');
    if (!link.openedAt) {
      return sharedOpenedAt
        ? t('safety.sos.sharedOpened', { time: format.time(sharedOpenedAt) })
        : t('safety.sos.notOpened');
    }
    return (
      <AppText variant="label" color="good">
        {t('safety.sos.opened', { time: format.time(link.openedAt) })}
      </AppText>
    );
  }

  return (
    <Row
      title={name}
      detail={status()}
      control={
        <>
          <RoundButton
            glyph={MessageSquare}
            size={BUTTON_SIZE}
            label={t('safety.sos.textName', { name })}
            onPress={() => text([contact])}
          />
          <RoundButton
            glyph={Phone}
            size={BUTTON_SIZE}
            label={t('safety.sos.callName', { name })}
            onPress={() => call(phone)}
          />
        </>
      }
    />
  );
}
