// The top of a profile: the rider's photo and name.

import type { Rider } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Avatar from '../basics/Avatar';

interface RiderHeadingProps {
  rider: Rider;
  caption?: string | null;
}

export default function RiderHeading({
  rider,
  caption,
}: RiderHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Avatar {...rider} size={88} />
      <AppText role="heading" variant="heading" centered style={styles.name}>
        {rider.displayName}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="small" color="quiet" centered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  name: { marginTop: spacing.s, maxWidth: '100%' },
});
