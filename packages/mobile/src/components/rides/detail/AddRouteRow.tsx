// Gives a ride its route from its own page: the one weekly chore of a series.

import { decodeLine } from '@softpedal/shared';
import RouteGlyph from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZoneWarning } from '../../../hooks/safety/useZoneWarning';
import { useAttempt } from '../../../hooks/useAttempt';
import { useChangeRideMutation } from '../../../services/rides/rides';
import { useLazyGetRouteQuery } from '../../../services/routes/routes';
import Row from '../../lists/Row';
import RoutePickerSheet from '../../routes/library/RoutePickerSheet';

interface AddRouteRowProps {
  rideId: string;
}

export default function AddRouteRow({
  rideId,
}: AddRouteRowProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const mayShow = useZoneWarning();
  const [getRoute] = useLazyGetRouteQuery();
  const [changeRide] = useChangeRideMutation();
  const [isPicking, setIsPicking] = useState(false);

  async function add(routeId: string): Promise<void> {
    const { polyline } = await getRoute(routeId, true).unwrap();
    if (await mayShow(decodeLine(polyline)))
      await changeRide({ id: rideId, routeId }).unwrap();
  }

  return (
    <>
      <Row
        chevron
        glyph={RouteGlyph}
        color="accent"
        title={t('rides.editor.addRoute')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <RoutePickerSheet
          onPick={({ id }) => attempt(add(id))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
