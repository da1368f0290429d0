// Tells of changes to zones or contacts that the server would not take.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useFailureText } from '../../hooks/useFailureText';
import { useAppSelector } from '../../hooks/useStore';
import { selectUploads } from '../../outbox/uploads';
import Notice from '../states/Notice';

interface RefusedChangesProps {
  kind: 'zone' | 'contact';
}

export default function RefusedChanges({
  kind,
}: RefusedChangesProps): ReactElement[] {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const failureText = useFailureText();
  return useAppSelector(selectUploads)
    .filter(upload => upload.kind === kind && upload.entry.state === 'failed')
    .map(({ entry: { id, failure } }) => (
      <Notice
        key={id}
        tone="danger"
        glyph={CircleAlert}
        message={t('safety.refused', { reason: failureText(failure) })}
        action={{
          label: t('safety.dismiss'),
          onPress: () => outbox.discard(id),
        }}
      />
    ));
}
