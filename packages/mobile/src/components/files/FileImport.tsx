// One file's way through an import: being read, refused, a choice, or its line.

import type { ImportQuery } from '@softpedal/shared';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImport, type OpenedFile } from '../../context/ImportContext';
import { toFailure } from '../../helpers/failure';
import { useImportRouteMutation } from '../../services/routes/files';
import Button from '../controls/Button';
import Screen from '../layout/Screen';
import Row from '../lists/Row';
import FailureNotice from '../states/FailureNotice';
import Spinner from '../states/Spinner';
import ImportPreview from './ImportPreview';
import PartList from './PartList';

interface FileImportProps {
  file: OpenedFile;
}

export default function FileImport({
  file: { name, bytes },
}: FileImportProps): ReactElement {
  const { t } = useTranslation();
  const { pickFile } = useImport();
  const [part, setPart] = useState<ImportQuery['part']>();
  const [read, { data: route, error }] = useImportRouteMutation();
  useEffect(() => {
    void read({ bytes, part });
  }, [bytes, part, read]);

  if (route)
    return (
      <ImportPreview route={route} fileName={name} upload={{ bytes, part }} />
    );

  const parts = toFailure(error).details?.parts;
  if (Array.isArray(parts))
    return <PartList parts={parts} onChoose={setPart} />;

  return (
    <Screen
      title={t('files.import')}
      footer={
        error && (
          <Button
            look="secondary"
            label={t('files.pickAnother')}
            onPress={pickFile}
          />
        )
      }
    >
      <Row glyph={FileUp} title={name} detail={!error && t('files.reading')} />
      <FailureNotice error={error} onRetry={() => read({ bytes, part })} />
      {!error && <Spinner />}
    </Screen>
  );
}
