// An SOS link's rider on a map, with the way to get directions to them.

import type { SosPosition } from '@softpedal/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import Siren from 'lucide-react-native/icons/siren';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { streetCamera } from '../../device/mapCameras';
import { useAttempt } from '../../hooks/useAttempt';
import Button from '../controls/Button';
import MapCanvas from '../map/MapCanvas';
import MapLayout from '../map/MapLayout';

/** Room for the address and the row under it, on the smallest phone too. */
const DETAILS_HEIGHT = 356;
/** A usual phone shows the emergency number even under the offline notices. */
const SHEET_SHARE = 0.63;

interface SosMapProps {
  name: string;
  position: SosPosition;
  children: ReactNode;
}

export default function SosMap({
  name,
  position,
  children,
}: SosMapProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { height } = useWindowDimensions();
  const attempt = useAttempt();
  // To about 100 m, so that a wavering fix does not keep taking the map back.
  const lat = Number(position.lat.toFixed(3));
  const lng = Number(position.lng.toFixed(3));
  const camera = useMemo(() => streetCamera({ lat, lng }), [lat, lng]);
  return (
    <MapLayout
      sheetShare={Math.max(SHEET_SHARE, DETAILS_HEIGHT / height)}
      map={
        <MapCanvas
          camera={camera}
          pins={[
            {
              id: 'rider',
              position,
              fill: 'dangerFill',
              glyph: Siren,
              size: 44,
              accessibilityLabel: name,
            },
          ]}
        />
      }
      footer={
        <Button
          glyph={Navigation}
          label={t('safety.view.openInMaps')}
          onPress={() => attempt(links.openMaps(position, name))}
        />
      }
    >
      {children}
    </MapLayout>
  );
}
