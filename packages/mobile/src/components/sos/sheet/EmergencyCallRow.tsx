// Says that the app does not call emergency services, and opens the dialler.

import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSosActions } from '../../../hooks/safety/useSosActions';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import Button from '../../controls/Button';
import Row from '../../lists/Row';

/** Mobile phones everywhere treat it as an emergency call. */
const EMERGENCY_NUMBER = '112';

export default function EmergencyCallRow(): ReactElement {
  const { t } = useTranslation();
  const { call } = useSosActions();
  const isNarrow = useIsNarrow();
  const label = t('safety.sos.callName', { name: EMERGENCY_NUMBER });
  return (
    <Row
      title={t('safety.sos.inDanger')}
      detail={t('safety.sos.notEmergencyServices')}
      control={
        <Button
          look="danger"
          glyph={isNarrow ? Phone : undefined}
          label={isNarrow ? EMERGENCY_NUMBER : label}
          spokenLabel={label}
          onPress={() => call(EMERGENCY_NUMBER)}
        />
      }
    />
  );
}
