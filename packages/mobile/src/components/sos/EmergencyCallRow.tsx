// Says that the app does not call emergency services, and opens the dialler.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSosActions } from '../../hooks/safety/useSosActions';
import Button from '../controls/Button';
import Row from '../lists/Row';

/** Mobile phones everywhere treat it as an emergency call. */
const EMERGENCY_NUMBER = '112';

export default function EmergencyCallRow(): ReactElement {
  const { t } = useTranslation();
  const { call } = useSosActions();
  return (
    <Row
      title={t('safety.sos.inDanger')}
      detail={t('safety.sos.notEmergencyServices')}
      control={
        <Button
          look="danger"
          label={t('safety.sos.callName', { name: EMERGENCY_NUMBER })}
          onPress={() => call(EMERGENCY_NUMBER)}
        />
      }
    />
  );
}
