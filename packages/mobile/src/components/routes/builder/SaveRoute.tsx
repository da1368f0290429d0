// The builder's Save button, and the sheet that it opens.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DraftPlan } from '../../../hooks/routes/useDraftPlan';
import { useSaveDraft } from '../../../hooks/routes/useSaveDraft';
import { useZoneWarning } from '../../../hooks/safety/useZoneWarning';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLeave } from '../../../hooks/useLeave';
import { useToast } from '../../../hooks/useToast';
import type { RouteDescription } from '../../../store/routeDraft';
import Button from '../../controls/Button';
import Sheet from '../../layout/Sheet';
import SaveRouteForm from './SaveRouteForm';

interface SaveRouteProps {
  draftPlan: DraftPlan;
}

export default function SaveRoute({
  draftPlan: { plan, line, isCurrent, isPlanning },
}: SaveRouteProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const attempt = useAttempt();
  const toast = useToast();
  const mayShow = useZoneWarning();
  const saveDraft = useSaveDraft();
  const [isOpen, setIsOpen] = useState(false);

  async function save(description: RouteDescription): Promise<void> {
    Keyboard.dismiss();
    const isPublic = description.visibility === 'public';
    if (!plan || (isPublic && !(await mayShow(line)))) return;
    if (!(await attempt(saveDraft(description, plan)))) return;
    toast(t('routes.save.done'));
    leave();
  }

  return (
    <>
      <Button
        label={t('routes.save.title')}
        busy={isPlanning}
        disabled={!isCurrent}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('routes.save.title')} onClose={() => setIsOpen(false)}>
          <SaveRouteForm onSave={save} />
        </Sheet>
      )}
    </>
  );
}
