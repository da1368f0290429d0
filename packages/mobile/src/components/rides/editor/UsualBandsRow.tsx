// Gives a group with no pace bands three, without leaving the ride editor.

import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../helpers/facts';
import { usePaceLabel } from '../../../hooks/groups/usePaceLabel';
import { useAttempt } from '../../../hooks/useAttempt';
import { useChangeGroupMutation } from '../../../services/groups/groups';
import Row from '../../lists/Row';

interface UsualBandsRowProps {
  groupId: string;
}

const USUAL_BANDS = [
  { name: 'social', minKmh: 18, maxKmh: 22 },
  { name: 'steady', minKmh: 22, maxKmh: 26 },
  { name: 'fast', minKmh: 26, maxKmh: 30 },
] as const;

export default function UsualBandsRow({
  groupId,
}: UsualBandsRowProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const paceLabel = usePaceLabel();
  const [changeGroup] = useChangeGroupMutation();
  const paceBands = USUAL_BANDS.map(band => ({
    ...band,
    name: t(`planning.usualBands.${band.name}`),
  }));
  return (
    <Row
      glyph={Gauge}
      color="accent"
      title={t('planning.usualBands.add')}
      detail={joinFacts(paceBands.map(paceLabel))}
      onPress={() => attempt(changeGroup({ id: groupId, paceBands }).unwrap())}
    />
  );
}
