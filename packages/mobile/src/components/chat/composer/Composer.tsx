// The bar under a conversation. What is typed is kept until it is sent.

import { messageText, type Thread } from '@softpedal/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSendMessage } from '../../../hooks/chat/useSendMessage';
import { useLeaveGuard } from '../../../hooks/dialogs/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { draftEdited, selectDraftText } from '../../../store/chat/chat';
import { spacing } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import VoiceRecorder from '../../media/VoiceRecorder';
import AttachButton from './AttachButton';
import MessageField from './MessageField';

interface ComposerProps {
  thread: Thread;
}

export default function Composer({ thread }: ComposerProps): ReactElement {
  const channelId = thread.id;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const send = useSendMessage(thread);
  const draft = useAppSelector(state => selectDraftText(state, channelId));
  const [isRecording, setIsRecording] = useState(false);
  useLeaveGuard(isRecording);

  function setDraft(text: string): void {
    dispatch(draftEdited({ channelId, text }));
  }
  function sendDraft(): void {
    void send({ type: 'text', body: draft });
    setDraft('');
  }

  if (isRecording) {
    return (
      <View style={styles.bar}>
        <VoiceRecorder
          action="send"
          onRecorded={(file, durationMs) =>
            send({ type: 'voice', file, preview: { durationMs } })
          }
          onClose={() => setIsRecording(false)}
        />
      </View>
    );
  }
  return (
    <View style={[styles.bar, styles.row]}>
      <AttachButton thread={thread} />
      <MessageField
        label={t('chat.composer.label')}
        text={draft}
        onChange={setDraft}
      />
      {draft.trim() ? (
        <RoundButton
          look="primary"
          glyph={ArrowUp}
          label={t('chat.composer.send')}
          disabled={!messageText.safeParse(draft).success}
          onPress={sendDraft}
        />
      ) : (
        <RoundButton
          glyph={Mic}
          label={t('chat.voice.record')}
          onPress={() => setIsRecording(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.m, paddingVertical: spacing.s },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.s },
});
