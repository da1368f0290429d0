// The file on the import screen, which comes from the picker or from another app.
// It is kept here because it is too large for the store or a screen's params.

import { createContext, useContext } from 'react';

export interface OpenedFile {
  id: string;
  name: string;
  bytes: Uint8Array;
}

interface Import {
  file: OpenedFile | null;
  pickFile(): void;
}

export const ImportContext = createContext<Import | null>(null);

export function useImport(): Import {
  const value = useContext(ImportContext);
  if (!value) throw new Error('useImport needs an ImportProvider.');
  return value;
}
