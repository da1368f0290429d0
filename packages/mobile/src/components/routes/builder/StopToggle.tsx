// Adds a stop to the route in the builder, or takes it out again.

import { plannedStopsOf, type LatLng, type Poi } from '@softpedal/shared';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../helpers/routes/stops';
import { insertStop } from '../../../helpers/routes/waypoints';
import { useEditStops } from '../../../hooks/routes/useEditStops';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft, selectImportedLine } from '../../../store/routeDraft';
import Button from '../../controls/Button';
import RoundButton from '../../controls/RoundButton';

interface StopToggleProps {
  stop: Poi;
  line: LatLng[];
}

export default function StopToggle({
  stop,
  line,
}: StopToggleProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { add, remove } = useEditStops();
  const { waypoints } = useAppSelector(selectDraft);
  const imported = useAppSelector(selectImportedLine);
  const calls = imported ? plannedStopsOf(imported.steps) : waypoints;
  const name = stopName(t, stop);

  const isPlanned = calls.some(({ poiId }) => poiId === stop.id);
  const action = isPlanned ? 'remove' : 'add';
  const spokenLabel = t(`routes.builder.${action}Stop`, { name });
  const glyph = isPlanned ? Minus : Plus;

  function toggle(): Promise<boolean> {
    if (isPlanned) return remove(stop.id);
    return add(stop, before => insertStop(before, line, stop));
  }

  return isNarrow ? (
    <RoundButton glyph={glyph} label={spokenLabel} onPress={toggle} />
  ) : (
    <Button
      look="text"
      glyph={glyph}
      label={t(`common.${action}`)}
      spokenLabel={spokenLabel}
      onPress={toggle}
    />
  );
}
