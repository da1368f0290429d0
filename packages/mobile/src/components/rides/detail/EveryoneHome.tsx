// For leaders: who has finished, who is still out and who has gone
// silent. It shows no positions.

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { isEveryoneHome, MINUTE_MS, type HomeCheck } from '@softpedal/shared';
import House from 'lucide-react-native/icons/house';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { joinFacts } from '../../../helpers/facts';
import { useFormat } from '../../../hooks/useFormat';
import { useListHomeChecksQuery } from '../../../services/rides';
import Avatar from '../../basics/Avatar';
import Badge from '../../basics/Badge';
import SectionHeader from '../../basics/SectionHeader';
import Button from '../../controls/Button';
import Row from '../../lists/Row';
import FailureNotice from '../../states/FailureNotice';
import Notice from '../../states/Notice';
import Spinner from '../../states/Spinner';

interface EveryoneHomeProps {
  rideId: string;
}

/** The most worrying first. Riders who are a worry are always named. */
const STANDINGS = [
  { name: 'sos', tone: 'danger', isWorry: true },
  { name: 'silent', tone: 'warning', isWorry: true },
  { name: 'out', tone: 'accent', isWorry: false },
  { name: 'finished', tone: 'good', isWorry: false },
  { name: 'notStarted', tone: 'quiet', isWorry: false },
  { name: 'unknown', tone: 'quiet', isWorry: false },
] as const;

export default function EveryoneHome({
  rideId,
}: EveryoneHomeProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const format = useFormat();
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { data, error, isLoading, refetch } = useListHomeChecksQuery(rideId);
  // Going silent is the one change that nothing announces.
  useFocusEffect(
    useCallback(() => clock.every(MINUTE_MS, refetch), [clock, refetch])
  );

  const checks = data?.items ?? [];
  const groups = STANDINGS.map(standing => ({
    ...standing,
    riders: checks.filter(
      ({ sos, status }) => (sos ? 'sos' : status) === standing.name
    ),
  })).filter(({ riders }) => riders.length > 0);

  const worst = groups.find(({ name }) => name !== 'finished');
  const overallTone = !worst || isEveryoneHome(checks) ? 'good' : worst.tone;

  function lastNews({ at, status }: HomeCheck): string | null {
    if (!at) return null;
    const [day, time] = [format.day(at), format.time(at)];
    const when =
      day === format.day(clock.now()) ? time : t('rides.when', { day, time });
    return t(
      status === 'finished' ? 'rides.home.finishedAt' : 'rides.home.heardAt',
      { when }
    );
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
      {isLoading && <Spinner />}
      <FailureNotice error={error} onRetry={refetch} />
      {!error && groups[0] && (
        <Notice
          glyph={House}
          tone={overallTone}
          message={joinFacts(
            groups.map(({ name, riders }) =>
              t(`rides.home.counts.${name}`, { count: riders.length })
            )
          )}
        />
      )}
      {groups
        .filter(({ isWorry }) => isWorry || showsAll)
        .flatMap(({ name, tone, riders }) =>
          riders.map(rider => (
            <Row
              key={rider.userId}
              leading={<Avatar {...rider} id={rider.userId} />}
              title={rider.displayName}
              detail={lastNews(rider)}
              trailing={
                <Badge label={t(`rides.home.standings.${name}`)} tone={tone} />
              }
              onPress={() =>
                navigation.navigate('Rider', { userId: rider.userId })
              }
            />
          ))
        )}
    </View>
  );
}
