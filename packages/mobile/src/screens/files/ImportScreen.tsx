// Reads a FIT, TCX or GPX file, and offers what can be made of it.

import type { ReactNode } from 'react';
import FileImport from '../../components/files/FileImport';
import { useImport } from '../../context/ImportContext';

export default function ImportScreen(): ReactNode {
  const { file } = useImport();
  // Another file may arrive while this one is on screen.
  return file && <FileImport key={file.id} file={file} />;
}
