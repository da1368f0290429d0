// Upgrades the outbox of storage version 1, whose entries held HTTP calls where
// they now hold commands.

import type {
  NewContact,
  NewMessage,
  NewPost,
  NewRegroupPoint,
  NewRide,
  NewZone,
  RidePress,
  Sample,
  SensorRequest,
  SettingsChanges,
  UserChanges,
} from '@softpedal/shared';
import type { Command } from '../../commands';
import type { KeptFile } from '../../commands/definition';
import type { MediaToUpload } from '../../commands/media';
import type { OutboxEntry, OutboxState } from '../outbox';
import type { RideCardV1 } from './chat';

/** A DELETE has no body. Its record's id ends the URL. */
type CallV1 = { method: string; url: string } & (
  | { kind: 'ride'; rideId: string; body: NewRide }
  | { kind: RidePress | 'sos' | 'sosCleared'; body: { at: string } }
  | { kind: 'samples'; samplesFile?: string; body: { samples: Sample[] } }
  | { kind: 'regroup'; body: NewRegroupPoint }
  | {
      kind: 'message';
      body: NewMessage;
      preview?: { durationMs?: number; ride?: RideCardV1 };
    }
  | { kind: 'reaction'; body?: { emoji: string } }
  | {
      kind: 'photo' | 'voice';
      body: Omit<MediaToUpload, 'mediaId' | 'file'> & { id: string };
      file: KeptFile;
    }
  | { kind: 'post'; body: NewPost }
  | { kind: 'profile'; body: UserChanges }
  | { kind: 'settings'; body: SettingsChanges }
  | { kind: 'zone'; body: NewZone }
  | { kind: 'contact'; body: NewContact }
  | { kind: 'sensor'; body: SensorRequest }
);

type EntryV1 = CallV1 &
  Pick<OutboxEntry, 'id' | 'state' | 'queuedAt' | 'failure'> & {
    waitsFor?: string[];
  };

function commandOf(call: CallV1): Command {
  // Such as `/rides/ID/regroup-points/POINT_ID`.
  const [, , id = '', , pointId = ''] = call.url.split('/');
  const isDeletion = call.method === 'DELETE';
  switch (call.kind) {
    case 'ride':
      return call.method === 'POST'
        ? { type: 'createSoloRide', rideId: call.rideId, ride: call.body }
        : { type: 'changeRide', rideId: id, changes: call.body };
    case 'start':
    case 'pause':
    case 'resume':
    case 'finish':
      return {
        type: 'pressButton',
        rideId: id,
        press: call.kind,
        ...call.body,
      };
    case 'samples': {
      const batch = call.samplesFile ? { file: call.samplesFile } : call.body;
      return { type: 'uploadSamples', rideId: id, batch };
    }
    case 'regroup':
      return isDeletion
        ? { type: 'removeRegroupPoint', rideId: id, pointId }
        : { type: 'addRegroupPoint', rideId: id, point: call.body };
    case 'sos':
      return { type: 'raiseSos', rideId: id, ...call.body };
    case 'sosCleared':
      return { type: 'clearSos', rideId: id, ...call.body };
    case 'message': {
      const preview = { durationMs: null, ride: null, ...call.preview };
      return {
        type: 'sendMessage',
        channelId: id,
        message: call.body,
        preview,
      };
    }
    case 'reaction':
      return { type: 'setReaction', messageId: id, emoji: null, ...call.body };
    case 'photo':
    case 'voice': {
      const { id: mediaId, ...media } = call.body;
      return { type: 'uploadMedia', mediaId, ...media, file: call.file };
    }
    case 'post':
      return { type: 'createPost', groupId: id, post: call.body };
    case 'profile':
      // A photo was always changed by itself.
      return call.body.photoId === undefined
        ? { type: 'changeProfile', changes: call.body }
        : { type: 'changeProfilePhoto', photoId: call.body.photoId };
    case 'settings':
      return { type: 'changeSettings', changes: call.body };
    case 'zone':
      return isDeletion
        ? { type: 'removeZone', zoneId: id }
        : { type: 'addZone', zone: call.body };
    case 'contact':
      if (isDeletion) return { type: 'removeContact', contactId: id };
      return call.method === 'POST'
        ? { type: 'addContact', contact: call.body }
        : { type: 'changeContact', contact: { ...call.body, id } };
    case 'sensor':
      return isDeletion
        ? { type: 'removeSensor', sensorId: id }
        : { type: 'saveSensor', sensorId: id, sensor: call.body };
  }
}

function upgradeEntry(entry: EntryV1): OutboxEntry {
  const { id, queuedAt, failure, waitsFor = [] } = entry;
  const command = commandOf(entry);
  // The server of that time refused a Start on a ride that was full or off.
  const getsAnotherTry =
    command.type === 'pressButton' && entry.state === 'failed';
  const state = getsAnotherTry ? 'queued' : entry.state;
  return { id, command, waitsFor, state, queuedAt, failure };
}

export function upgradeOutbox(old: { entries: EntryV1[] }): OutboxState {
  return { entries: old.entries.map(upgradeEntry) };
}
