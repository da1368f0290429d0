// Where a ride's page leads on to: its route, the stops along it and its group.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import RouteGlyph from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../lists/Row';

interface RideLinksProps {
  ride: Ride;
}

export default function RideLinks({
  ride: { id: rideId, route, groupId, groupName },
}: RideLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      {route && (
        <>
          <Row
            chevron
            glyph={RouteGlyph}
            title={route.name}
            detail={t('rides.links.route')}
            onPress={() => navigation.navigate('Route', { routeId: route.id })}
          />
          <Row
            chevron
            glyph={Coffee}
            title={t('rides.links.stops')}
            detail={t('rides.links.stopsDetail')}
            onPress={() =>
              navigation.navigate(
                'Tabs',
                { screen: 'Coffee', params: { routeId: route.id, rideId } },
                { pop: true }
              )
            }
          />
        </>
      )}
      {groupId !== null && groupName !== null && (
        <Row
          chevron
          glyph={Users}
          title={groupName}
          detail={t('rides.links.group')}
          onPress={() => navigation.navigate('Group', { groupId })}
        />
      )}
    </View>
  );
}
