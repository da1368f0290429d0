// The rider's own photo, with the button that changes it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useMe';
import { usePhoto } from '../../hooks/usePhoto';
import { changeProfile } from '../../outbox/accountChanges';
import { queueMedia } from '../../outbox/queueMedia';
import Avatar from '../basics/Avatar';
import Button from '../controls/Button';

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

  async function choose(): Promise<void> {
    const photo = await getPhoto('pick');
    if (!photo) return;
    const photoId = await queueMedia(runtime, photo, { kind: 'photo' });
    await changeProfile(runtime.outbox, { photoId });
  }

  return (
    <View style={styles.frame}>
      <Avatar id={id} displayName={displayName} photoUrl={photoUrl} size={96} />
      <Button
        look="text"
        label={t(photoUrl ? 'signIn.changePhoto' : 'signIn.addPhoto')}
        onPress={() => attempt(choose())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center' } });
