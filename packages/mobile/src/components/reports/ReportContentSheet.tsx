// A sheet that reports a rider, or something that one has made, to
// whoever runs the server.

import { zodResolver } from '@hookform/resolvers/zod';
import { newReport, REPORT_REASONS, type NewReport } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useToast } from '../../hooks/useToast';
import { useSendReportMutation } from '../../services/groups/reports';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import FormField from '../forms/FormField';
import Sheet from '../layout/Sheet';
import { useSheetGuard } from '../layout/useSheetGuard';
import ChoiceRow from '../lists/ChoiceRow';
import FailureNotice from '../states/FailureNotice';

export type ReportTarget = Pick<NewReport, 'kind' | 'targetId'>;

interface ReportContentSheetProps {
  target: ReportTarget;
  onClose(): void;
}

function ReportForm({
  target,
  onClose,
}: ReportContentSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [sendReport, { error, isLoading }] = useSendReportMutation();
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(newReport),
    defaultValues: { ...target, id: uuid(), note: '' },
  });
  const chosen = watch('reason');
  useSheetGuard(watch('note') !== '');

  const submit = handleSubmit(async report => {
    if ((await sendReport(report)).error) return;
    toast(t('groups.report.sent'));
    onClose();
  });

  return (
    <>
      <AppText color="quiet">{t('groups.report.intro')}</AppText>
      <View role="radiogroup">
        {REPORT_REASONS.map(reason => (
          <ChoiceRow
            key={reason}
            title={t(`groups.report.reasons.${reason}`)}
            chosen={reason === chosen}
            onPress={() => setValue('reason', reason)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="note"
        label={t('groups.report.note')}
      />
      <FailureNotice error={error} />
      <Button
        label={t('groups.report.send')}
        disabled={!chosen}
        busy={isLoading}
        onPress={submit}
      />
    </>
  );
}

export default function ReportContentSheet({
  target,
  onClose,
}: ReportContentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`groups.report.titles.${target.kind}`)} onClose={onClose}>
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}
