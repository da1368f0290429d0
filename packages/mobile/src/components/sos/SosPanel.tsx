// The banner of the rider's own SOS. It stays until they say that they are OK,
// also after Finish, and draws nothing at other times.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSosActions } from '../../hooks/safety/useSosActions';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecording } from '../../store/riding/recording';
import {
  selectIsClearingSos,
  selectMySos,
  type MySos,
} from '../../store/safety/safety';
import Notice from '../states/Notice';
import SosBanner from './SosBanner';
import SosSheet from './sheet/SosSheet';
import { sosHeadline, sosReach } from './sosStatus';

export interface SosPanelProps {
  /** Called in place of opening the sheet, which a modal would cover. */
  onOpen?(): void;
}

function OwnSos({ sos, onOpen }: SosPanelProps & { sos: MySos }): ReactElement {
  const { t } = useTranslation();
  const { askToClear } = useSosActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = onOpen ?? ((): void => setIsSheetOpen(true));
  const recording = useAppSelector(selectRecording);
  const { rideId, receipt } = sos;
  const isEarlier = receipt && recording && recording.rideId !== rideId;
  const title = isEarlier ? t('safety.sos.earlier') : sosHeadline(t, receipt);

  return (
    <>
      <SosBanner
        title={title}
        message={isEarlier ? t('safety.sos.earlierHint') : sosReach(t, receipt)}
        onPress={openSheet}
        action={
          receipt
            ? { label: t('safety.sos.clear'), onPress: askToClear }
            : { label: t('safety.sos.call'), onPress: openSheet }
        }
      />
      {isSheetOpen && (
        <SosSheet
          sos={sos}
          title={title}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export default function SosPanel({
  onOpen,
}: SosPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const sos = useAppSelector(selectMySos);
  const isClearing = useAppSelector(selectIsClearingSos);
  if (sos) return <OwnSos sos={sos} onOpen={onOpen} />;
  if (!isClearing) return null;
  return (
    <Notice
      tone="warning"
      glyph={CloudOff}
      message={t('safety.sos.clearing')}
    />
  );
}
