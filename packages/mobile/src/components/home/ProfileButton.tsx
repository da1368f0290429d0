// The rider's face, which opens their profile, with a dot while requests wait.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useMe } from '../../hooks/useMe';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';
import { radius } from '../../theme/tokens';
import Avatar from '../basics/Avatar';
import Touchable from '../controls/Touchable';

export default function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const me = useMe();
  const { data } = useListRidersInfiniteQuery({ list: 'requests' });
  const hasRequests = Boolean(data?.pages[0]?.items.length);

  return (
    <Touchable
      aria-label={t('home.profile')}
      accessibilityHint={hasRequests ? t('home.requestsWait') : undefined}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar {...me} />
      {hasRequests && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.dangerFill, borderColor: colors.ground },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
