// The row that downloads a copy of the account and opens the share sheet.

import Download from 'lucide-react-native/icons/download';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useBusyAttempt } from '../../hooks/useAttempt';
import { exportData } from '../../runtime/exportData';
import Row from '../lists/Row';

export default function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const runtime = useRuntime();
  const [attempt, isBusy] = useBusyAttempt();

  async function download(): Promise<void> {
    if (!isBusy) await attempt(exportData(runtime));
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
