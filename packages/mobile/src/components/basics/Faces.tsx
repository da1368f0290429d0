// A few riders' avatars, each overlapping the one before.

import type { Attendee } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius } from '../../theme/tokens';
import Avatar from './Avatar';

interface FacesProps {
  riders: Attendee[];
}

const OVERLAP = 8;

export default function Faces({ riders }: FacesProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View style={styles.faces}>
      {riders.map(rider => (
        <View
          key={rider.userId}
          style={[styles.face, { borderColor: colors.ground }]}
        >
          <Avatar {...rider} id={rider.userId} size={32} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', paddingRight: OVERLAP },
  face: { marginRight: -OVERLAP, borderWidth: 2, borderRadius: radius.round },
});
