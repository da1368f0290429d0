// The bell that mutes a conversation, or lets it notify again.

import type { Thread } from '@softpedal/shared';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useToast } from '../../hooks/useToast';
import { useMuteChannelMutation } from '../../services/chat';
import RoundButton from '../controls/RoundButton';

export default function MuteButton({
  id,
  muted,
}: Pick<Thread, 'id' | 'muted'>): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const toast = useToast();
  const [muteChannel, { isLoading }] = useMuteChannelMutation();

  async function toggle(): Promise<void> {
    if (await attempt(muteChannel({ id, muted: !muted }).unwrap()))
      toast(t(muted ? 'chat.conversation.unmuted' : 'chat.conversation.muted'));
  }

  return (
    <RoundButton
      look="bare"
      glyph={muted ? BellOff : Bell}
      label={t(muted ? 'chat.conversation.unmute' : 'chat.conversation.mute')}
      disabled={isLoading}
      onPress={toggle}
    />
  );
}
