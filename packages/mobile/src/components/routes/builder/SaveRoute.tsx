// The builder's Save button, and the sheet that it opens.

import { useNavigation } from '@react-navigation/native';
import type { RoutePlan } from '@softpedal/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DraftPlan } from '../../../hooks/routes/useDraftPlan';
import { useMayShowDraft } from '../../../hooks/routes/useMayShowDraft';
import { useSaveDraft } from '../../../hooks/routes/useSaveDraft';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLeave } from '../../../hooks/useLeave';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import {
  draftDescribed,
  selectDraft,
  type RouteDescription,
} from '../../../store/routeDraft';
import Button from '../../controls/Button';
import Sheet from '../../layout/Sheet';
import RouteForm from '../RouteForm';

interface SaveRouteProps {
  draftPlan: DraftPlan;
}

export default function SaveRoute({
  draftPlan: { plan, line, isCurrent, isPlanning },
}: SaveRouteProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {
    name,
    visibility,
    groupId,
    rideId,
    rideStartsAt: startsAt,
  } = useAppSelector(selectDraft);
  const leave = useLeave();
  const attempt = useAttempt();
  const toast = useToast();
  const mayShow = useMayShowDraft();
  const saveDraft = useSaveDraft();
  const [isOpen, setIsOpen] = useState(false);
  const keepTyped = useCallback(
    (typed: RouteDescription) => dispatch(draftDescribed(typed)),
    [dispatch]
  );

  async function saveAndLeave(
    description: RouteDescription,
    planned: RoutePlan
  ): Promise<void> {
    const routeId = await saveDraft(description, planned);
    toast(t(rideId ? 'routes.save.doneForRide' : 'routes.save.done'));
    if (!startsAt || !navigation.isFocused()) return leave();
    navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true });
    navigation.navigate('RideEditor', { routeId, startsAt });
  }

  async function save(description: RouteDescription): Promise<void> {
    Keyboard.dismiss();
    if (!plan || !(await mayShow(description.visibility, line))) return;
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
          <RouteForm
            initial={{ name, visibility, groupId }}
            onChange={keepTyped}
            onSave={save}
          />
        </Sheet>
      )}
    </>
  );
}
