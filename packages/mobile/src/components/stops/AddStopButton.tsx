// "Add as waypoint". Unless the route is already known, it asks which one.

import type { Poi } from '@softpedal/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RouteGlyph from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddStop, type StopTarget } from '../../hooks/stops/useAddStop';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsavedDraft } from '../../store/routeDraft';
import Button from '../controls/Button';
import MenuSheet from '../layout/MenuSheet';
import RoutePickerSheet from '../routes/library/RoutePickerSheet';

interface AddStopButtonProps {
  stop: Poi;
  target: StopTarget | null;
}

export default function AddStopButton({
  stop,
  target,
}: AddStopButtonProps): ReactElement {
  const { t } = useTranslation();
  const { addTo, isAdding } = useAddStop(stop);
  const hasDraft = useAppSelector(selectUnsavedDraft) !== null;
  const [sheet, setSheet] = useState<'targets' | 'routes' | null>(null);

  return (
    <>
      <Button
        look={stop.planned ? 'secondary' : 'primary'}
        label={t('stops.add.title')}
        busy={isAdding}
        onPress={() => (target ? addTo(target) : setSheet('targets'))}
      />
      {sheet === 'targets' && (
        <MenuSheet
          title={t('stops.add.title')}
          onClose={() => setSheet(null)}
          items={[
            hasDraft && {
              label: t('stops.add.draft'),
              glyph: Pencil,
              onPress: () => addTo('draft'),
            },
            {
              label: t('stops.add.saved'),
              glyph: RouteGlyph,
              onPress: () => setSheet('routes'),
            },
            {
              label: t('stops.add.new'),
              glyph: Plus,
              onPress: () => addTo('new'),
            },
          ]}
        />
      )}
      {sheet === 'routes' && (
        <RoutePickerSheet
          onPick={route => addTo({ routeId: route.id })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
