// Adds a stop to the route in the builder, or takes it out again.

import { plannedStopsOf, type LatLng, type Poi } from '@softpedal/shared';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../helpers/routes/stops';
import { insertStop } from '../../../helpers/routes/waypoints';
import { useEditStops } from '../../../hooks/routes/useEditStops';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft, selectImportedLine } from '../../../store/routeDraft';
import Button from '../../controls/Button';

interface StopToggleProps {
  stop: Poi;
  line: LatLng[];
}

export default function StopToggle({
  stop,
  line,
}: StopToggleProps): ReactElement {
  const { t } = useTranslation();
  const { add, remove } = useEditStops();
  const { waypoints } = useAppSelector(selectDraft);
  const imported = useAppSelector(selectImportedLine);
  const calls = imported ? plannedStopsOf(imported.steps) : waypoints;
  const name = stopName(t, stop);

  return calls.every(({ poiId }) => poiId !== stop.id) ? (
    <Button
      look="text"
      glyph={Plus}
      label={t('common.add')}
      spokenLabel={t('routes.builder.addStop', { name })}
      onPress={() => add(stop, before => insertStop(before, line, stop))}
    />
  ) : (
    <Button
      look="text"
      label={t('common.remove')}
      spokenLabel={t('routes.builder.removeStop', { name })}
      onPress={() => remove(stop.id)}
    />
  );
}
