// For leaders: who has finished, who is still out and who has gone
// silent. It shows no positions.

import { useFocusEffect } from '@react-navigation/native';
import {
  isAccountedFor,
  isEveryoneHome,
  MINUTE_MS,
  type HomeCheck,
} from '@softpedal/shared';
import House from 'lucide-react-native/icons/house';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { joinFacts } from '../../../helpers/facts';
import { useListHomeChecksQuery } from '../../../services/rides/rides';
import SectionHeader from '../../basics/SectionHeader';
import Button from '../../controls/Button';
import FailureNotice from '../../states/FailureNotice';
import Notice from '../../states/Notice';
import Spinner from '../../states/Spinner';
import HomeCheckRow from './HomeCheckRow';
import { HOME_STANDINGS, HOME_TONES, homeStandingOf } from './homeStandings';

interface EveryoneHomeProps {
  rideId: string;
}

export default function EveryoneHome({
  rideId,
}: EveryoneHomeProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [showsAll, setShowsAll] = useState(false);
  const { currentData, error, isFetching, refetch } =
    useListHomeChecksQuery(rideId);
  // Going silent is the one change that nothing announces.
  useFocusEffect(
    useCallback(() => clock.every(MINUTE_MS, refetch), [clock, refetch])
  );

  const checks = currentData?.items ?? [];
  const groups = HOME_STANDINGS.map(standing => ({
    standing,
    riders: checks.filter(check => homeStandingOf(check) === standing),
  })).filter(({ riders }) => riders.length > 0);
  const [worst] = groups;
  const isAnyoneOut = groups.some(({ standing }) => standing === 'out');
  const isComplete = isEveryoneHome(checks);

  /** Once nobody is out, anyone who is not accounted for is a worry. */
  function isWorry(check: HomeCheck): boolean {
    if (isAccountedFor(check)) return false;
    return check.sos || check.status === 'silent' || !isAnyoneOut;
  }

  return (
    <View>
      <SectionHeader
        title={t('rides.home.title')}
        trailing={
          <Button
            look="text"
            label={t(showsAll ? 'rides.home.showFewer' : 'rides.home.showAll')}
            onPress={() => setShowsAll(!showsAll)}
          />
        }
      />
      {isFetching && !currentData && <Spinner />}
      <FailureNotice error={error} onRetry={refetch} />
      {!error && worst && (
        <Notice
          glyph={House}
          tone={isComplete ? 'good' : HOME_TONES[worst.standing]}
          message={joinFacts([
            isComplete && t('rides.home.complete'),
            ...groups.map(({ standing, riders }) =>
              t(`rides.home.counts.${standing}`, { count: riders.length })
            ),
          ])}
        />
      )}
      {groups
        .flatMap(({ riders }) => riders)
        .filter(check => showsAll || isWorry(check))
        .map(check => (
          <HomeCheckRow key={check.userId} rideId={rideId} check={check} />
        ))}
    </View>
  );
}
