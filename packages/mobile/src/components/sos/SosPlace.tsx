// Where an SOS link's rider is, in words, and how old that news is.

import { MINUTE_MS, SECOND_MS, type SosPosition } from '@softpedal/shared';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { coordinatesText } from '../../helpers/safety/sosText';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import RoundButton from '../controls/RoundButton';
import Row from '../lists/Row';
import Notice from '../states/Notice';

/** It goes on growing between answers, and when none come. */
function useFixAge(position: SosPosition): number {
  const { clock } = useDevice();
  const [ageMs, setAgeMs] = useState(position.ageMs);
  useEffect(() => {
    const fixedAt = clock.now() - position.ageMs;
    setAgeMs(position.ageMs);
    return clock.every(SECOND_MS, () => setAgeMs(clock.now() - fixedAt));
  }, [clock, position]);
  return ageMs;
}

interface SosPlaceProps {
  position: SosPosition;
}

export default function SosPlace({ position }: SosPlaceProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const format = useFormat();
  const toast = useToast();
  const ageMs = useFixAge(position);
  const seconds = Math.floor(ageMs / SECOND_MS);
  const isOld = ageMs >= MINUTE_MS;
  const coordinates = coordinatesText(position);
  const { address } = position;

  function copy(): void {
    sharing.copy(coordinates);
    toast(t('safety.view.copied'));
  }

  return (
    <>
      <Notice
        glyph={Clock}
        tone={isOld ? 'warning' : 'good'}
        message={
          isOld
            ? t('safety.view.oldFixAge', { age: format.duration(seconds) })
            : t('safety.view.fixAge', { seconds })
        }
      />
      <Row
        title={address ? t('safety.view.near', { address }) : coordinates}
        detail={address && coordinates}
        control={
          <RoundButton
            glyph={Copy}
            label={t('safety.view.copy')}
            onPress={copy}
          />
        }
      />
    </>
  );
}
