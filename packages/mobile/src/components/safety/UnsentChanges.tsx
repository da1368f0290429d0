// Tells of changes to who sees what that the server does not have: they wait
// for a signal, or it would not take them.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useFailureText } from '../../hooks/useFailureText';
import { useAppSelector } from '../../hooks/useStore';
import { selectUploads } from '../../outbox/uploads';
import Notice from '../states/Notice';

interface UnsentChangesProps {
  kind: 'zone' | 'contact' | 'settings' | 'album';
}

export default function UnsentChanges({
  kind,
}: UnsentChangesProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const failureText = useFailureText();
  const entries = useAppSelector(selectUploads)
    .filter(upload => upload.kind === kind)
    .map(({ entry }) => entry);
  const refused = entries.filter(({ state }) => state === 'failed');
  const isHeldUp = entries.some(
    ({ state, failure }) => failure && state !== 'failed'
  );

  return (
    <>
      {isHeldUp && (
        <Notice
          tone="warning"
          glyph={CloudUpload}
          message={t('safety.heldUp')}
        />
      )}
      {refused.map(({ id, failure }) => (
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
      ))}
    </>
  );
}
