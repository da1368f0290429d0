// The row that downloads a copy of the account and opens the share sheet.

import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppearance } from '../../context/AppearanceContext';
import { useAttempt } from '../../hooks/useAttempt';
import { exportData } from '../../runtime/exportData';
import Row from '../lists/Row';

export default function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const [isBusy, setIsBusy] = useState(false);

  async function download(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    await attempt(exportData(runtime));
    setIsBusy(false);
  }

  return (
    <Row
      aria-busy={isBusy}
      glyph={Download}
      title={t('account.export.title')}
      detail={t(isBusy ? 'account.export.working' : 'account.export.detail')}
      trailing={isBusy && <ActivityIndicator color={colors.quiet} />}
      onPress={download}
    />
  );
}
