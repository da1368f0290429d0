// Adds a stop to the route in the builder, or takes it out again.

import type { LatLng, Poi } from '@softpedal/shared';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../helpers/stops';
import { insertStop, removeWaypoint } from '../../../helpers/waypoints';
import { useEditWaypoints } from '../../../hooks/routes/useEditWaypoints';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft } from '../../../store/routeDraft';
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
  const edit = useEditWaypoints();
  const { waypoints } = useAppSelector(selectDraft);
  const index = waypoints.findIndex(({ poiId }) => poiId === stop.id);
  const name = stopName(t, stop);

  return index < 0 ? (
    <Button
      look="text"
      glyph={Plus}
      label={t('common.add')}
      spokenLabel={t('routes.builder.addStop', { name })}
      onPress={() => edit(before => insertStop(before, line, stop))}
    />
  ) : (
    <Button
      look="text"
      label={t('common.remove')}
      spokenLabel={t('routes.builder.removeStop', { name })}
      onPress={() => edit(before => removeWaypoint(before, index))}
    />
  );
}
