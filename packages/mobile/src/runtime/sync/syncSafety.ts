// Keeps the phone's copy of the rider's zones, contacts and SOS, and of other
// riders' alerts, in step with the server.

import { appLink } from '@softpedal/shared';
import { contactsApi } from '../../services/safety/contacts';
import type { Core } from '../../services/core';
import { sosApi } from '../../services/safety/sos';
import { zonesApi } from '../../services/safety/zones';
import { isDeliveryOf } from '../../store/outbox';
import { safetyFetched, selectMySos } from '../../store/safety/safety';
import {
  selectSosAlerts,
  sosAlertsFetched,
} from '../../store/safety/sosAlerts';
import { keepInStore } from './keepInStore';
import { TEXT_WAIT_MS } from '../sendSos';

const ARRIVAL_NOTIFICATION = 'sos-arrived';

const isSosArrival = isDeliveryOf('raiseSos');

/** By then the phone may be in a pocket, and the text went without its links. */
function tellOfLateArrival({ device, i18n, listen, watch }: Core): void {
  listen({
    matcher: isSosArrival,
    async effect({ payload: { entry, answer } }) {
      const wasHeldUp =
        entry.failure || device.clock.now() - entry.queuedAt >= TEXT_WAIT_MS;
      // It may have been ended on another phone meanwhile.
      if (!wasHeldUp || !answer.active) return;
      await device.notifications.show({
        id: ARRIVAL_NOTIFICATION,
        channel: 'ride',
        title: i18n.t('safety.sos.arrived'),
        body:
          answer.links.length > 0
            ? i18n.t('safety.sos.linksReady')
            : i18n.t('safety.sos.seeReach'),
        link: appLink('liveRide', entry.command.rideId),
      });
    },
  });
  watch(
    state => selectMySos(state) === null,
    isOver => isOver && device.notifications.cancel(ARRIVAL_NOTIFICATION)
  );
}

export function syncSafety(core: Core): void {
  keepInStore(core, {
    endpoint: zonesApi.endpoints.listZones,
    selectKept: state => state.safety.zones,
    fetched: ({ items }) => safetyFetched({ zones: items }),
  });
  keepInStore(core, {
    endpoint: contactsApi.endpoints.listContacts,
    selectKept: state => state.safety.contacts,
    fetched: ({ items }) => safetyFetched({ contacts: items }),
  });
  keepInStore(core, {
    endpoint: sosApi.endpoints.listOpenSos,
    selectKept: state => state.safety.sos,
    fetched: ({ items }) => safetyFetched({ sos: items }),
  });
  keepInStore(core, {
    endpoint: sosApi.endpoints.listSosAlerts,
    selectKept: selectSosAlerts,
    fetched: ({ items }) => sosAlertsFetched(items),
  });
  tellOfLateArrival(core);
}
