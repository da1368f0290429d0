// Subscribes the phone's calendar to the rides that I am going on.

import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import LinkRow from './LinkRow';

export default function CalendarRow(): ReactElement {
  const { t } = useTranslation();
  const { links, log } = useDevice();
  const toast = useToast();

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
    <LinkRow
      glyph={CalendarSync}
      detail={t('links.calendar.detail')}
      subject={{ kind: 'calendar' }}
      onSend={subscribe}
    />
  );
}
