// Leads to Uploads when something was refused, or is taking a while to arrive.

import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectUploads } from '../../outbox/uploads';
import Notice from '../states/Notice';

export default function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsent = useAppSelector(selectUploads);
  // Most entries are gone in a moment, and would only make the screen jump.
  if (
    !unsent.some(
      ({ entry }) => entry.failure || entry.command.type === 'uploadMedia'
    )
  )
    return null;

  const failedCount = unsent.filter(
    ({ entry }) => entry.state === 'failed'
  ).length;
  const action = {
    label: t('recording.uploads.view'),
    onPress: () => navigation.navigate('Uploads'),
  };
  return failedCount > 0 ? (
    <Notice
      tone="danger"
      glyph={CircleAlert}
      message={t('recording.uploads.failed', { count: failedCount })}
      action={action}
    />
  ) : (
    <Notice
      glyph={CloudUpload}
      message={t('recording.uploads.waiting', { count: unsent.length })}
      action={action}
    />
  );
}
