// Brings the map back to me, and from there out to the whole group.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapFocus } from '../../../hooks/dashboard/useLiveCamera';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRouteId } from '../../../services/rides/liveRides';
import { selectLiveView } from '../../../store/riding/live';
import { target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';

const GLYPHS = { recentre: LocateFixed, wholeGroup: Users, wholeRoute: Route };

interface FocusButtonProps {
  rideId: string;
  focus: MapFocus;
  onFocus(focus: MapFocus): void;
}

export default function FocusButton({
  rideId,
  focus,
  onFocus,
}: FocusButtonProps): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useMe();
  const followsMe = typeof focus === 'object' && focus.userId === userId;

  const offer = useAppSelector((state): keyof typeof GLYPHS => {
    const { riders } = selectLiveView(state, rideId);
    const onMap = riders.filter(({ point }) => point);
    if (!followsMe && onMap.some(({ isMe }) => isMe)) return 'recentre';
    if (onMap.some(({ isMe }) => !isMe)) return 'wholeGroup';
    return selectRouteId(state, rideId) ? 'wholeRoute' : 'recentre';
  });

  return (
    <RoundButton
      look="floating"
      size={target.glove}
      glyph={GLYPHS[offer]}
      label={t(`dashboard.map.${offer}`)}
      onPress={() => onFocus(offer === 'recentre' ? { userId } : 'everything')}
    />
  );
}
