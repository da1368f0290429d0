// What a rider can do about an SOS. Each says so if the phone cannot do it.

import type { NewContact } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { sendAllClear, sendSos, textContacts } from '../../runtime/sendSos';
import { useCall } from '../useCall';
import { useConfirm } from '../dialogs/useConfirm';
import { useToast } from '../useToast';

interface SosActions {
  send(rideId: string): void;
  text(contacts: NewContact[]): void;
  call(phone: string): void;
  clear(): void;
  askToClear(): void;
}

export function useSosActions(): SosActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const toast = useToast();

  function sayTextFailed(error: unknown): void {
    runtime.device.log.error('open an SOS text', error);
    toast(t('safety.sos.textFailed'));
  }

  const clear = (): Promise<void> => sendAllClear(runtime).catch(sayTextFailed);

  return {
    send: rideId => sendSos(runtime, rideId).catch(sayTextFailed),
    text: contacts => textContacts(runtime, contacts).catch(sayTextFailed),
    call: useCall(),
    clear,
    async askToClear() {
      const isOk = await confirm({
        title: t('safety.sos.clearTitle'),
        message: t('safety.sos.clearMessage'),
        confirmLabel: t('safety.sos.clearConfirm'),
        destructive: false,
      });
      if (isOk) await clear();
    },
  };
}
