// Says why a call failed, with Retry when trying again may help.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../helpers/failure';
import { useFailureText } from '../../hooks/useFailureText';
import Notice from './Notice';

interface FailureNoticeProps {
  /** Nothing is shown without one. */
  error: unknown;
  onRetry?(): void;
}

export default function FailureNotice({
  error,
  onRetry,
}: FailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (!error) return null;
  const { status } = toFailure(error);
  const mayHelp = status === null || status >= 500;
  return (
    <Notice
      tone="danger"
      glyph={CircleAlert}
      message={failureText(error)}
      action={
        onRetry && mayHelp
          ? { label: t('common.retry'), onPress: onRetry }
          : undefined
      }
    />
  );
}
