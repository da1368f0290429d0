// Subscribes the phone's calendar to the rides that I am going on.

import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import Row from '../lists/Row';
import LinkSheet from './LinkSheet';

export default function CalendarRow(): ReactElement {
  const { t } = useTranslation();
  const { links, log } = useDevice();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  async function subscribe(url: string): Promise<void> {
    try {
      // As https it would be imported once, and never follow a change.
      await links.openWebPage(url.replace(/^https?/, 'webcal'));
    } catch (error) {
      // Most Android phones have no app that takes such a link.
      log.error('calendar link', error);
      toast(t('links.calendar.noApp'));
    }
  }

  return (
    <>
      <Row
        chevron
        glyph={CalendarSync}
        title={t('links.calendar.title')}
        detail={t('links.calendar.detail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LinkSheet
          subject={{ kind: 'calendar' }}
          onSend={subscribe}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
