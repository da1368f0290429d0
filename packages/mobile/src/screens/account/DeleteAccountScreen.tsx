// Says what deleting the account removes and what stays, then deletes it.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ExportRow from '../../components/account/ExportRow';
import AppText from '../../components/basics/AppText';
import SectionHeader from '../../components/basics/SectionHeader';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/states/Notice';
import { useRuntime } from '../../context/RuntimeContext';
import { useBusyAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { deleteAccount } from '../../runtime/session';
import { selectMySos } from '../../store/safety/safety';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email, tier } = useMe();
  const [attempt, isBusy] = useBusyAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm(
      selectMySos(runtime.store.getState())
        ? {
            title: t('safety.sos.stillOn'),
            message: t('safety.sos.deleteAccount'),
            confirmLabel: t('account.deletion.title'),
          }
        : {
            title: t('account.deletion.question', { email }),
            message: t('account.deletion.warning'),
            confirmLabel: t('common.delete'),
          }
    );
    if (isSure && (await attempt(deleteAccount(runtime))))
      toast(t('account.deletion.done'));
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          look="danger"
          label={t('account.deletion.action')}
          busy={isBusy}
          onPress={askAndDelete}
        />
      }
    >
      <Notice
        tone="warning"
        glyph={TriangleAlert}
        message={t('account.deletion.warning')}
      />
      {tier === 'plus' && (
        <Notice message={t('account.deletion.subscription')} />
      )}
      <View>
        <SectionHeader title={t('account.deletion.removedTitle')} />
        <AppText>{t('account.deletion.removed')}</AppText>
      </View>
      <View>
        <SectionHeader title={t('account.deletion.keptTitle')} />
        <AppText>{t('account.deletion.kept')}</AppText>
      </View>
      <ExportRow />
    </Screen>
  );
}
