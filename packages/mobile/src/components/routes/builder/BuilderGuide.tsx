// The top of the builder's sheet: what to do next, or what is wrong.

import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeWaypoint } from '../../../helpers/routes/waypoints';
import type { DraftPlan } from '../../../hooks/routes/useDraftPlan';
import { useEditWaypoints } from '../../../hooks/routes/useEditWaypoints';
import { useFailureText } from '../../../hooks/useFailureText';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft } from '../../../store/routeDraft';
import EmptyState from '../../states/EmptyState';
import FailureNotice from '../../states/FailureNotice';
import Notice from '../../states/Notice';
import Spinner from '../../states/Spinner';

interface BuilderGuideProps {
  draftPlan: DraftPlan;
}

export default function BuilderGuide({
  draftPlan: { plan, error, badIndex, retry },
}: BuilderGuideProps): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const edit = useEditWaypoints();
  const { waypoints } = useAppSelector(selectDraft);

  if (badIndex !== null) {
    return (
      <Notice
        tone="danger"
        glyph={TriangleAlert}
        message={failureText(error)}
        action={{
          label: t('common.remove'),
          onPress: () => edit(before => removeWaypoint(before, badIndex)),
        }}
      />
    );
  }
  if (error) return <FailureNotice error={error} onRetry={retry} />;
  if (plan) return null;
  if (waypoints.length > 1) return <Spinner />;
  const step = waypoints.length === 0 ? 'start' : 'next';
  return (
    <EmptyState
      glyph={MapPinPlus}
      title={t(`routes.builder.${step}Title`)}
      message={t(`routes.builder.${step}Message`)}
    />
  );
}
