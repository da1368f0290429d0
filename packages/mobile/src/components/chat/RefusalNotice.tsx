// Says why a message was not sent, and offers to try again.

import type { Message } from '@softpedal/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import type { Failure } from '../../helpers/failure';
import { useFailureText } from '../../hooks/useFailureText';
import Notice from '../states/Notice';

interface RefusalNoticeProps {
  message: Message;
  refusal: Failure;
}

export default function RefusalNotice({
  message,
  refusal,
}: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const failureText = useFailureText();
  return (
    <Notice
      tone="danger"
      glyph={CircleAlert}
      message={t('chat.message.refused', { reason: failureText(refusal) })}
      action={{
        label: t('common.retry'),
        onPress: () => outbox.retry(message.id),
      }}
    />
  );
}
