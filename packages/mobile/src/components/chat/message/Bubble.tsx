// What one message holds, on its coloured ground.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { isUnsent, type ChatRow } from '../../../hooks/chat/chatRows';
import { radius, target } from '../../../theme/tokens';
import Icon from '../../basics/Icon';
import Touchable from '../../controls/Touchable';
import PhotoTile from '../../media/PhotoTile';
import VoicePlayer from '../../media/VoicePlayer';
import InviteCard from './InviteCard';
import LocationCard from './LocationCard';
import MessageText from './MessageText';

interface BubbleProps extends Pick<
  ChatRow,
  'message' | 'delivery' | 'opensRun' | 'closesRun'
> {
  onOptions(): void;
  onViewPhoto(mediaId: string): void;
}

const JOINED_RADIUS = 4;

/** Within a run, the corners on the sender's side close up. */
function cornersOf({ delivery, opensRun, closesRun }: BubbleProps): ViewStyle {
  const top = opensRun ? radius.l : JOINED_RADIUS;
  const bottom = closesRun ? radius.l : JOINED_RADIUS;
  return delivery
    ? { borderTopRightRadius: top, borderBottomRightRadius: bottom }
    : { borderTopLeftRadius: top, borderBottomLeftRadius: bottom };
}

/** Null for plain text, and when the file or ride is gone. */
function attachmentOf({
  message: { id, type, body, mediaId, durationMs, lat, lng, ride },
  delivery,
  onOptions,
  onViewPhoto,
}: BubbleProps): ReactElement | null {
  if (ride)
    return (
      <InviteCard
        messageId={isUnsent(delivery) ? null : id}
        ride={ride}
        onLongPress={onOptions}
      />
    );
  if (lat !== null && lng !== null)
    return (
      <LocationCard lat={lat} lng={lng} name={body} onLongPress={onOptions} />
    );
  if (!mediaId) return null;
  return type === 'voice' ? (
    <VoicePlayer
      mediaId={mediaId}
      durationMs={durationMs}
      look={delivery ? 'onFill' : 'plain'}
    />
  ) : (
    <PhotoTile
      mediaId={mediaId}
      onPress={() => onViewPhoto(mediaId)}
      onLongPress={onOptions}
      style={styles.photo}
    />
  );
}

export default function Bubble(props: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { delivery, message, onOptions } = props;
  const { body, deleted, ride, type } = message;
  const attachment = attachmentOf(props);

  const isEmptied = type !== 'text' && !attachment;
  if (deleted || isEmptied) {
    return (
      <View style={[styles.gone, { borderColor: colors.hairline }]}>
        <MessageText
          color="quiet"
          text={t(`chat.gone.${deleted ? 'text' : type}`)}
        />
      </View>
    );
  }

  // An invite's blue button needs the grey ground, whoever sent it.
  const isFilled = delivery !== null && !ride;
  const ground = {
    ...cornersOf(props),
    backgroundColor: colors[isFilled ? 'accentFill' : 'tile'],
  };
  const ink = isFilled ? 'onFill' : 'text';
  if (!attachment) {
    return (
      <Touchable
        accessibilityHint={t('chat.message.options')}
        onPress={onOptions}
        onLongPress={onOptions}
        style={[styles.words, ground]}
      >
        <MessageText color={ink} text={body} />
      </Touchable>
    );
  }

  const caption = type === 'location' && !body ? t('chat.place.unnamed') : body;
  return (
    <View style={[styles.withOptions, delivery && styles.mirrored]}>
      <Pressable
        accessible={false}
        onLongPress={onOptions}
        style={[styles.card, ground]}
      >
        {attachment}
        {caption !== '' && <MessageText color={ink} text={caption} />}
      </Pressable>
      <Touchable
        aria-label={t('chat.message.options')}
        onPress={onOptions}
        style={styles.options}
      >
        <Icon glyph={Ellipsis} color="quiet" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '84%', borderRadius: radius.l },
  gone: { maxWidth: '84%', borderRadius: radius.l, borderWidth: 1 },
  withOptions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  card: {
    width: 264,
    flexShrink: 1,
    borderRadius: radius.l,
    overflow: 'hidden',
  },
  photo: { height: 198, borderRadius: 0 },
  options: {
    width: target.thumb,
    height: target.thumb,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
