// Opens the phone's dialler, or shows the number where there is none.

import { dialledNumber } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/RuntimeContext';
import { useToast } from './useToast';

export function useCall(): (phone: string) => void {
  const { t } = useTranslation();
  const { links, log } = useDevice();
  const toast = useToast();
  return phone =>
    links.call(dialledNumber(phone)).catch(error => {
      log.error('start a call', error);
      toast(t('safety.sos.callFailed', { phone }));
    });
}
