// A row that unfolds into the riders to whom there can be a way, the worst off first.

import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRiders } from '../../../hooks/dashboard/useRiders';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRiderCards } from '../../../store/riding/live';
import Row from '../../lists/Row';
import RiderCardRow from '../group/RiderCardRow';

const MOST_LISTED = 50;

interface RiderChoicesProps {
  rideId: string;
  onChoose(userId: string): void;
}

export default function RiderChoices({
  rideId,
  onChoose,
}: RiderChoicesProps): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const riderOf = useRiders(rideId);
  const cards = useAppSelector(state => selectRiderCards(state, rideId));
  const [isUnfolded, setIsUnfolded] = useState(false);
  const onMap = [...cards.values()].filter(card => card.isOnMap);

  if (onMap.length > 0 && !isUnfolded) {
    return (
      <Row
        chevron
        glyph={UserRound}
        title={t('detours.aRider')}
        onPress={() => setIsUnfolded(true)}
      />
    );
  }
  return onMap
    .slice(0, MOST_LISTED)
    .map(({ userId }) => (
      <RiderCardRow
        key={userId}
        {...riderOf(userId)}
        rideId={rideId}
        onPress={onChoose}
      />
    ));
}
