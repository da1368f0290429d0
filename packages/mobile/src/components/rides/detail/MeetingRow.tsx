// Where a ride meets and how far away that is. A press opens the phone's maps.

import { metresBetween, type LatLng } from '@softpedal/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useFormat } from '../../../hooks/useFormat';
import { useMyPosition } from '../../../hooks/map/useMyPosition';
import Icon from '../../basics/Icon';
import Row from '../../lists/Row';

interface MeetingRowProps {
  point: LatLng;
  label: string;
}

export default function MeetingRow({
  point,
  label,
}: MeetingRowProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const attempt = useAttempt();
  const format = useFormat();
  const { position } = useMyPosition();
  const title = label || t('rides.meeting.unnamed');

  return (
    <Row
      glyph={Flag}
      title={title}
      detail={
        position
          ? t('rides.meeting.fromYou', {
              distance: format.distance(metresBetween(position, point)),
            })
          : t('rides.meeting.title')
      }
      trailing={<Icon glyph={ExternalLink} color="quiet" size={18} />}
      accessibilityHint={t('rides.meeting.opensMaps')}
      onPress={() => attempt(links.openMaps(point, title))}
    />
  );
}
