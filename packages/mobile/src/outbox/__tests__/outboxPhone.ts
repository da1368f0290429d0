// A phone whose server takes every command, and ways to queue and trace them.

import { startSignedInPhone } from '../../../dev/testing/testPhone';
import { selectEntries } from '../../store/outbox';
import { queueMessage } from '../chatEntries';
import { queueMedia } from '../queueMedia';

const PHOTO = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg' };
const SOS = { active: true, alertedAt: null, alertedCount: 0, links: [] };
export const SENDING = 'POST /channels/club/messages';

export async function startPhone() {
  const phone = await startSignedInPhone();
  phone.server.on(/^POST \/(channels|groups|media|rides)/, {});
  phone.server.on(/^POST .*\/sos$/, SOS);
  return phone;
}

export function addText({ runtime }, id, channelId = 'club') {
  return queueMessage(runtime.outbox, channelId, {
    id,
    type: 'text',
    body: 'Hello',
  });
}

export function addPhoto({ runtime }, more = {}) {
  return queueMedia(runtime, PHOTO, { kind: 'photo', ...more });
}

export async function addPhotoMessage(phone, id) {
  const mediaId = await addPhoto(phone);
  await queueMessage(phone.runtime.outbox, 'club', {
    id,
    type: 'photo',
    body: '',
    mediaId,
  });
  return mediaId;
}

export function addSamples({ runtime }, rideId) {
  return runtime.outbox.add({
    type: 'uploadSamples',
    rideId,
    batch: { samples: [] },
  });
}

export function triedTexts({ server }) {
  return server.callsTo(SENDING).map(({ body }) => body.id);
}

/** The last part of the path of each POST. */
export function tried({ server }) {
  return server.calls
    .filter(({ route }) => route.startsWith('POST'))
    .map(({ route }) => route.split('/').at(-1));
}

export function stateOf({ runtime }, id) {
  return selectEntries(runtime.store.getState()).find(entry => entry.id === id)
    ?.state;
}

export const never = () => new Promise(() => {});
