// A last look at a photo before it is sent, with room for a caption.

import { messageText } from '@softpedal/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme/tokens';
import RoundButton from '../controls/RoundButton';
import Sheet from '../layout/Sheet';
import { useSheetGuard } from '../layout/useSheetGuard';
import MessageField from './MessageField';

interface CaptionProps {
  onSend(caption: string): void;
}

interface SendPhotoSheetProps extends CaptionProps {
  uri: string;
  onClose(): void;
}

/** The keyboard and the caption take most of the rest. */
const PHOTO_SHARE = 0.28;

function Caption({ onSend }: CaptionProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useSheetGuard(text !== '');
  return (
    <View style={styles.caption}>
      <MessageField
        label={t('chat.composer.caption')}
        text={text}
        onChange={setText}
      />
      <RoundButton
        look="primary"
        glyph={ArrowUp}
        label={t('chat.composer.sendPhoto')}
        disabled={!messageText.safeParse(text).success}
        onPress={() => onSend(text)}
      />
    </View>
  );
}

export default function SendPhotoSheet({
  uri,
  onSend,
  onClose,
}: SendPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const height = useWindowDimensions().height * PHOTO_SHARE;
  return (
    <Sheet title={t('chat.kinds.photo')} onClose={onClose}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        style={[styles.photo, { height, backgroundColor: colors.tile }]}
      />
      <Caption onSend={onSend} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.l },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.s },
});
