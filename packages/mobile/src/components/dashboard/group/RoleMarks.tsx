// Small marks at the corners of a disc: a star for a leader, a shield for the
// back marker. A card says the same in words.

import type { RideRole } from '@softpedal/shared';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PinDisc from '../../map/PinDisc';

const GLYPHS = { leader: Star, backMarker: Shield };
const SIZE = 20;

interface RoleMarksProps {
  roles: RideRole[];
}

export default function RoleMarks({ roles }: RoleMarksProps): ReactElement[] {
  return [...new Set(roles)].map(role => (
    <View key={role} style={styles[role]}>
      <PinDisc fill="inkFill" glyph={GLYPHS[role]} size={SIZE} />
    </View>
  ));
}

const styles = StyleSheet.create({
  leader: { position: 'absolute', bottom: -4, right: -8 },
  backMarker: { position: 'absolute', bottom: -4, left: -8 },
});
