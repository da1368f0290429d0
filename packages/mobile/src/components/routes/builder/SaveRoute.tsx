// The builder's Save button, and the sheet that it opens.

import { useNavigation } from '@react-navigation/native';
import type { RoutePlan } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DraftPlan } from '../../../hooks/routes/useDraftPlan';
import { useSaveDraft } from '../../../hooks/routes/useSaveDraft';
import { useZoneWarning } from '../../../hooks/safety/useZoneWarning';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLeave } from '../../../hooks/useLeave';
import { useAppSelector } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { selectDraft, type RouteDescription } from '../../../store/routeDraft';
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
  const navigation = useNavigation();
  const { rideStartsAt: startsAt } = useAppSelector(selectDraft);
  const leave = useLeave();
  const attempt = useAttempt();
  const toast = useToast();
  const mayShow = useZoneWarning();
  const saveDraft = useSaveDraft();
  const [isOpen, setIsOpen] = useState(false);

  async function saveAndLeave(
    description: RouteDescription,
    planned: RoutePlan
  ): Promise<void> {
    const routeId = await saveDraft(description, planned);
    toast(t('routes.save.done'));
    if (!startsAt || !navigation.isFocused()) return leave();
    navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true });
    navigation.navigate('RideEditor', { routeId, startsAt });
  }

  async function save(description: RouteDescription): Promise<void> {
    Keyboard.dismiss();
    const isPublic = description.visibility === 'public';
    if (!plan || (isPublic && !(await mayShow(line)))) return;
    await attempt(saveAndLeave(description, plan));
  }

  return (
    <>
      <Button
        label={t(startsAt ? 'loops.saveAndPlan' : 'routes.save.title')}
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
