// Home's next few rides: the rider's own, invitations, and their groups' rides.

import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRides } from '../../hooks/rides/useRides';
import SectionHeader from '../basics/SectionHeader';
import Button from '../controls/Button';
import Row from '../lists/Row';
import RideRow from '../rides/lists/RideRow';
import Loaded from '../states/Loaded';

const MAX_SHOWN = 5;

export default function UpcomingRides(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRides({ scope: 'forMe', when: 'upcoming' });
  const rides = query.currentData?.pages[0]?.items.slice(0, MAX_SHOWN);

  if (rides?.length === 0) {
    return (
      <View>
        <SectionHeader title={t('home.nothingPlanned')} />
        <Row
          chevron
          glyph={CalendarPlus}
          title={t('home.planRide.title')}
          detail={t('home.planRide.detail')}
          onPress={() => navigation.navigate('RideEditor', {})}
        />
        <Row
          chevron
          glyph={Users}
          title={t('home.findGroup.title')}
          detail={t('home.findGroup.detail')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Groups' })}
        />
        <Row
          chevron
          glyph={Compass}
          title={t('home.findRoute.title')}
          detail={t('home.findRoute.detail')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Routes' })}
        />
      </View>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('home.upcoming')}
        trailing={
          <Button
            look="text"
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('UpcomingRides')}
          />
        }
      />
      <Loaded query={query}>
        {() => rides?.map(ride => <RideRow key={ride.id} ride={ride} />)}
      </Loaded>
    </View>
  );
}
