// Opens the import screen on a file that is picked, or comes from another app.

import { CommonActions, useNavigation } from '@react-navigation/native';
import { ERROR_STATUS, LIMITS } from '@softpedal/shared';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { v4 as uuid } from 'uuid';
import { ImportContext, type OpenedFile } from '../context/ImportContext';
import { useDevice } from '../context/RuntimeContext';
import type { PickedDocument, ReceivedDocument } from '../device/media';
import type { Failure } from '../helpers/failure';
import { useAttempt } from '../hooks/useAttempt';

interface ImportProviderProps {
  /** Until then, a file from another app waits. */
  isReady: boolean;
  children: ReactNode;
}

const TOO_LARGE: Failure = {
  code: 'gpx_too_large',
  status: ERROR_STATUS.gpx_too_large,
};

export default function ImportProvider({
  isReady,
  children,
}: ImportProviderProps): ReactElement {
  const { documents } = useDevice();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [file, setFile] = useState<OpenedFile | null>(null);

  async function show(document: PickedDocument | null): Promise<void> {
    if (!document) return;
    if (document.sizeBytes > LIMITS.fileBytes) throw TOO_LARGE;
    const bytes = await document.readBytes();
    setFile({ id: uuid(), name: document.name, bytes });
    navigation.dispatch(
      CommonActions.navigate('Import', undefined, { pop: true })
    );
  }

  const receive = useEffectEvent((received: ReceivedDocument) =>
    attempt(received.open().then(show))
  );
  useEffect(() => {
    if (isReady) return documents.onReceive(received => receive(received));
  }, [documents, isReady]);

  const pickFile = (): Promise<boolean> => attempt(documents.pick().then(show));
  return <ImportContext value={{ file, pickFile }}>{children}</ImportContext>;
}
