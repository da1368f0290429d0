// The rider's own photo. A press changes it.

import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useMe';
import { usePhoto } from '../../hooks/media/usePhoto';
import { useAppSelector } from '../../hooks/useStore';
import { queueMedia } from '../../outbox/queueMedia';
import { selectPhotoRefusal } from '../../store/account';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Avatar from '../basics/Avatar';
import IconDisc from '../basics/IconDisc';
import Touchable from '../controls/Touchable';
import FailureNotice from '../states/FailureNotice';

const PHOTO_SIZE = 96;

interface ProfilePhotoProps {
  /** As it is being typed, for the initials. */
  displayName: string;
}

export default function ProfilePhoto({
  displayName,
}: ProfilePhotoProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { id, photoUrl } = useMe();
  const getPhoto = usePhoto();
  const attempt = useAttempt();
  const refusal = useAppSelector(selectPhotoRefusal);

  async function choose(): Promise<void> {
    const photo = await getPhoto('pick');
    if (!photo) return;
    const photoId = await queueMedia(runtime, photo, { kind: 'photo' });
    await runtime.outbox.add({ type: 'changeProfilePhoto', photoId });
  }

  return (
    <>
      <Touchable onPress={() => attempt(choose())} style={styles.frame}>
        {photoUrl || displayName.trim() ? (
          <Avatar
            id={id}
            displayName={displayName}
            photoUrl={photoUrl}
            size={PHOTO_SIZE}
          />
        ) : (
          <IconDisc glyph={Camera} color="quiet" size={PHOTO_SIZE} />
        )}
        <AppText variant="strong" color="accent" centered>
          {t(photoUrl ? 'signIn.changePhoto' : 'signIn.addPhoto')}
        </AppText>
      </Touchable>
      <FailureNotice error={refusal} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', gap: spacing.m },
});
