// Lets someone who is only watching start riding.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOver } from '../../../helpers/rides/rides';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRide } from '../../../services/rides/liveRides';
import { spacing } from '../../../theme/tokens';
import StartButton from '../../recording/StartButton';

interface JoinButtonProps {
  rideId: string;
}

export default function JoinButton({
  rideId,
}: JoinButtonProps): ReactElement | null {
  const ride = useAppSelector(state => selectRide(state, rideId));
  if (!ride || isOver(ride)) return null;
  return (
    <View style={styles.frame}>
      <StartButton ride={ride} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: spacing.s } });
