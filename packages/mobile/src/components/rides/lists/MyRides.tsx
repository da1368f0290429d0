// The rider's rides as one list: those to come, their groups' rides that wait
// for an answer, and then the past.

import type { RideSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRides } from '../../../hooks/rides/useRides';
import { useAppSelector } from '../../../hooks/useStore';
import { itemsOf } from '../../../services/query';
import { GOING } from '../../../services/rides/rides';
import { selectUnsentTracks } from '../../../store/riding/recording';
import SectionedList from '../../lists/SectionedList';
import NoRides from './NoRides';
import RideRow from './RideRow';
import UnsentRideRow from './UnsentRideRow';

function rowOf(ride: RideSummary): ReactElement {
  return <RideRow key={ride.id} ride={ride} />;
}

export default function MyRides(): ReactElement {
  const { t } = useTranslation();
  const upcoming = useRides(GOING);
  const unanswered = useRides({ scope: 'unanswered', when: 'upcoming' });
  const past = useRides({ scope: 'mine', when: 'past' });
  const unsent = useAppSelector(selectUnsentTracks).map(track => (
    <UnsentRideRow key={`unsent-${track.rideId}`} stored={track} />
  ));
  // An organizer who has not answered has the ride in both lists.
  const myEventIds = new Set(itemsOf(upcoming).map(ride => ride.eventId));

  return (
    <SectionedList
      sections={[
        {
          title: t('rides.sections.upcoming'),
          query: upcoming,
          rows: itemsOf(upcoming).map(rowOf),
        },
        {
          title: t('rides.sections.unanswered'),
          query: unanswered,
          rows: itemsOf(unanswered)
            .filter(ride => !myEventIds.has(ride.eventId))
            .map(rowOf),
        },
        {
          title: t('rides.sections.past'),
          query: past,
          rows: [...unsent, ...itemsOf(past).map(rowOf)],
        },
      ]}
      empty={<NoRides tab="mine" />}
    />
  );
}
