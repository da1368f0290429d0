// Says so when sound or notifications will not reach a rider who is not looking.

import BellOff from 'lucide-react-native/icons/bell-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasVoice } from '../../../hooks/account/useHasVoice';
import { useNotificationPermission } from '../../../hooks/account/useNotificationPermission';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSound } from '../../../store/riding/sound';
import Notice from '../../states/Notice';

export default function SoundNotice(): ReactElement {
  const { t } = useTranslation();
  const { isMuted, hasFailed } = useAppSelector(selectSound);
  const hasVoice = useHasVoice();
  const notifications = useNotificationPermission();

  function whySilent(): 'muted' | 'failed' | 'noVoice' | null {
    if (isMuted) return 'muted';
    if (hasFailed) return 'failed';
    return hasVoice ? null : 'noVoice';
  }

  const cause = whySilent();
  return (
    <>
      {cause && (
        <Notice glyph={VolumeX} message={t(`voice.notices.${cause}`)} />
      )}
      {notifications.isOff && (
        <Notice
          glyph={BellOff}
          message={t('voice.notices.notificationsOff')}
          action={{
            label: t('account.alerts.turnOn'),
            onPress: notifications.turnOn,
          }}
        />
      )}
    </>
  );
}
