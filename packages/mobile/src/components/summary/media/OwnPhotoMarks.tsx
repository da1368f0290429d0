// What is drawn over one's own photo: a lock, and how its upload stands.

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RideMedium } from '../../../hooks/recording/useRideMedia';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDoneUploads } from '../../../outbox/uploads';
import { spacing } from '../../../theme/tokens';
import PinDisc from '../../map/PinDisc';
import UploadBadge from '../../recording/UploadBadge';

interface OwnPhotoMarksProps {
  photo: RideMedium;
  isLocked: boolean;
}

export default function OwnPhotoMarks({
  photo: { id, upload },
  isLocked,
}: OwnPhotoMarksProps): ReactElement {
  const hasJustArrived = useAppSelector(selectDoneUploads).some(
    ({ key }) => key === id
  );
  return (
    <>
      {isLocked && (
        <View style={styles.lock}>
          <PinDisc fill="inkFill" glyph={Lock} size={24} />
        </View>
      )}
      {(upload !== undefined || hasJustArrived) && (
        <View style={styles.state}>
          <UploadBadge upload={upload} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  state: { position: 'absolute', bottom: spacing.xs, maxWidth: '100%' },
});
