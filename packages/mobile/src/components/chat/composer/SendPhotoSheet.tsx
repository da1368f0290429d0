// A last look at photos before they are sent, with room for a caption.

import { messageText } from '@softpedal/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { radius, spacing } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import Sheet from '../../layout/Sheet';
import { useSheetGuard } from '../../layout/useSheetGuard';
import MessageField from './MessageField';

interface CaptionProps {
  count: number;
  onSend(caption: string): void;
}

interface SendPhotoSheetProps extends Pick<CaptionProps, 'onSend'> {
  uris: string[];
  onClose(): void;
}

/** The keyboard and the caption take most of the rest. */
const PHOTO_SHARE = 0.28;

function Caption({ count, onSend }: CaptionProps): ReactElement {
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
        label={t('chat.composer.sendPhotos', { count })}
        disabled={!messageText.safeParse(text).success}
        onPress={() => onSend(text)}
      />
    </View>
  );
}

export default function SendPhotoSheet({
  uris,
  onSend,
  onClose,
}: SendPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const height = useWindowDimensions().height * PHOTO_SHARE;
  const count = uris.length;
  const frame = {
    height,
    minWidth: height * 0.6,
    backgroundColor: colors.tile,
  };
  return (
    <Sheet title={t('chat.composer.photos', { count })} onClose={onClose}>
      <ScrollView horizontal contentContainerStyle={styles.photos}>
        {uris.map(uri => (
          <Image
            key={uri}
            source={{ uri }}
            resizeMode={count > 1 ? 'cover' : 'contain'}
            style={[styles.photo, frame]}
          />
        ))}
      </ScrollView>
      <Caption count={count} onSend={onSend} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photos: { flexGrow: 1, gap: spacing.s },
  photo: { flexGrow: 1, borderRadius: radius.l },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.s },
});
