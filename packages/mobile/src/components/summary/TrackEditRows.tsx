// Says what is left out of a track: by the rule, or by the rider's trim.

import type { EditedTrack } from '@softpedal/shared';
import Car from 'lucide-react-native/icons/car';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarriedParts } from '../../hooks/recording/useCarriedParts';
import type { TrackActions } from '../../hooks/recording/useTrackActions';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import Button from '../controls/Button';
import Row from '../lists/Row';

const GLYPHS = { vehicle: Car, hop: LocateOff };

interface TrackEditRowsProps {
  track: EditedTrack;
  actions: TrackActions;
}

export default function TrackEditRows({
  track: { carried, countsCarried, fromT, toT },
  actions,
}: TrackEditRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const parts = useCarriedParts(carried);
  const fate = countsCarried ? 'counted' : 'leftOut';
  return (
    <>
      {parts.map(part => (
        <Row
          key={part.kind}
          glyph={isNarrow ? undefined : GLYPHS[part.kind]}
          title={part.what}
          detail={t(`tracks.carried.${fate}`, {
            time: format.time(part.fromT),
          })}
          control={
            <Button
              look="text"
              label={t('tracks.trim.open')}
              onPress={actions.trim}
            />
          }
        />
      ))}
      {(fromT !== null || toT !== null) && (
        <Row
          glyph={isNarrow ? undefined : Scissors}
          title={t('tracks.trim.done')}
          onPress={actions.trim}
          control={
            <Button
              look="text"
              label={t('tracks.trim.undo')}
              onPress={actions.undoTrim}
            />
          }
        />
      )}
    </>
  );
}
