// Says that the server is out of reach, for as long as it is.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/connection';
import Notice from './Notice';

interface OfflineNoticeProps {
  /** Only where all that the rider can do is kept until the signal returns. */
  savesLocally?: boolean;
}

export default function OfflineNotice({
  savesLocally,
}: OfflineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsOffline)) return null;
  return (
    <Notice
      tone="warning"
      glyph={CloudOff}
      message={t(savesLocally ? 'common.savingLocally' : 'common.offline')}
    />
  );
}
