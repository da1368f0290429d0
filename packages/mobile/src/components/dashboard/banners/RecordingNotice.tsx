// Says so when the ride is not being recorded in full, the gravest cause first.

import Car from 'lucide-react-native/icons/car';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { useAppSelector } from '../../../hooks/useStore';
import { selectShouldFinish } from '../../../recording/reminders/carriedReminder';
import { selectReadings } from '../../../store/riding/readings';
import { selectRecording } from '../../../store/riding/recording';
import type { RootState } from '../../../store/reducer';
import { selectIsInSos } from '../../../store/safety/safety';
import Notice from '../../states/Notice';

const LOOKS = {
  locationRefused: { tone: 'danger', glyph: LocateOff },
  movingWhilePaused: { tone: 'danger', glyph: Pause },
  paused: { tone: 'warning', glyph: Pause },
  noFix: { tone: 'warning', glyph: LocateOff },
  carried: { tone: 'warning', glyph: Car },
  screenOnOnly: { tone: 'quiet', glyph: Smartphone },
} as const;

function selectCause(state: RootState): keyof typeof LOOKS | null {
  const recording = selectRecording(state);
  const { fix, permission } = selectReadings(state);
  if (!recording) return null;
  if (permission === 'refused') return 'locationRefused';
  if (recording.askedToResume) return 'movingWhilePaused';
  if (recording.phase === 'paused') return 'paused';
  if (!fix) return 'noFix';
  if (selectShouldFinish(state)) return 'carried';
  const tracksHidden =
    permission === 'always' || selectIsInSos(state, recording.rideId);
  return tracksHidden ? null : 'screenOnOnly';
}

export default function RecordingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const cause = useAppSelector(selectCause);
  if (!cause) return null;
  const openSettings = {
    label: t('common.openSettings'),
    onPress: links.openAppSettings,
  };
  return (
    <Notice
      {...LOOKS[cause]}
      message={t(`dashboard.notices.${cause}`)}
      action={cause === 'locationRefused' ? openSettings : undefined}
    />
  );
}
