// Opens a GPX file from the phone in the builder. Nothing is saved yet.

import { ERROR_STATUS, LIMITS } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { useDevice } from '../../context/RuntimeContext';
import type { Failure } from '../../helpers/failure';
import { useImportGpxMutation } from '../../services/routes';
import { useAttempt } from '../useAttempt';
import { useOpenBuilder } from './useOpenBuilder';

interface GpxImport {
  isImporting: boolean;
  importGpx(): void;
}

const TOO_LARGE: Failure = {
  code: 'gpx_too_large',
  status: ERROR_STATUS.gpx_too_large,
};

function routeNameOf(fileName: string): string {
  const words = fileName.replace(/\.gpx$/i, '').replace(/_+/g, ' ');
  return words.trim().slice(0, LIMITS.nameCharacters);
}

export function useGpxImport(): GpxImport {
  const { documents } = useDevice();
  const attempt = useAttempt();
  const openBuilder = useOpenBuilder();
  const [send, { isLoading }] = useImportGpxMutation();

  async function pickAndOpen(): Promise<void> {
    const file = await documents.pick();
    if (!file) return;
    if (file.sizeBytes > LIMITS.fileBytes) throw TOO_LARGE;
    const imported = await send(await file.readBytes()).unwrap();
    const name = routeNameOf(file.name);
    await openBuilder({ id: uuid(), name, imported, isChanged: true });
  }

  return { isImporting: isLoading, importGpx: () => attempt(pickAndOpen()) };
}
