// One upload with its state, the reason if it failed, and what can be done.

import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UploadKind } from '../../commands/definition';
import { useRuntime } from '../../context/RuntimeContext';
import { useOpenPaywall } from '../../hooks/account/useOpenPaywall';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useFailureText } from '../../hooks/useFailureText';
import { discardableIds, type Upload } from '../../outbox/uploads';
import { spacing } from '../../theme/tokens';
import type { Glyph } from '../basics/Icon';
import Button from '../controls/Button';
import RoundButton from '../controls/RoundButton';
import Row from '../lists/Row';
import Notice from '../states/Notice';
import UploadBadge from './UploadBadge';

const GLYPHS: Record<UploadKind, Glyph> = {
  track: Route,
  regroup: Flag,
  sos: Siren,
  sosCleared: Siren,
  signal: Hand,
  message: MessageCircle,
  reaction: MessageCircle,
  photo: Image,
  album: Users,
  voice: Mic,
  post: Users,
  profile: User,
  settings: Settings,
  zone: Shield,
  contact: Phone,
  sensor: Bluetooth,
};

interface UploadRowProps {
  kind: UploadKind;
  /** Absent once it has arrived. */
  upload?: Upload;
  detail?: string;
  onPress?(): void;
}

export default function UploadRow({
  kind,
  upload,
  detail,
  onPress,
}: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const openPaywall = useOpenPaywall();
  const confirm = useConfirm();
  const failureText = useFailureText();
  const failure = upload?.entry.failure;
  const discardable = upload ? discardableIds(upload) : [];

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('recording.uploads.discardTitle'),
      message: t('recording.uploads.discardMessage'),
      confirmLabel: t('recording.uploads.discard'),
    });
    if (isSure) discardable.forEach(outbox.discard);
  }

  return (
    <View style={styles.frame}>
      <Row
        glyph={GLYPHS[kind]}
        title={t(`recording.uploads.kinds.${kind}`)}
        detail={detail}
        onPress={onPress}
        trailing={<UploadBadge upload={upload} />}
        control={
          discardable.length > 0 && (
            <RoundButton
              look="bare"
              glyph={Trash}
              label={t('recording.uploads.discard')}
              onPress={discard}
            />
          )
        }
      />
      {upload?.entry.state === 'failed' && (
        <Notice
          tone="danger"
          message={failureText(failure)}
          action={{
            label: t('common.retry'),
            onPress: () => upload.failedIds.forEach(outbox.retry),
          }}
        />
      )}
      {failure?.code === 'tier_limit' && (
        <Button
          look="text"
          label={t('recording.uploads.seePlans')}
          onPress={() => openPaywall(failure)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.s } });
