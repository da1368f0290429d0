// A well-formed call for each route, on records that exist, so that a field
// which a test spoils gets as far into the server as it can.

import { randomUUID } from 'node:crypto';
import { encodeLine } from '@softpedal/shared';
import { channelsOf, say } from '../../../dev/testing/chat';
import { newGroup, newPost } from '../../../dev/testing/groups';
import { at } from '../../../dev/testing/maps/tinyMaps';
import { newVoiceNote } from '../../../dev/testing/media';
import { newEmail } from '../../../dev/testing/riders';
import {
  lineSamples,
  ridePlan,
  rideUnderway,
  uploadSamples,
} from '../../../dev/testing/rides';
import { savedRoute } from '../../../dev/testing/routes';
import {
  addContact,
  addZone,
  follow,
  FULL_SCOPE,
} from '../../../dev/testing/safety';
import { newLinkToken } from '../../helpers/secrets';

const newChannel = async (me, other) =>
  (await channelsOf(me, await newGroup(me, [other])))[0];

/** What `:id` stands for, by the first part of the path. */
const RECORDS = {
  channels: newChannel,
  contacts: me => addContact(me),
  groups: (me, other) => newGroup(me, [other]),
  media: me => newVoiceNote(me),
  messages: async (me, other) => say(me, await newChannel(me, other)),
  pois: async me => (await me.api.get('/pois').query(at(0, 0))).body.items[0],
  posts: async me => newPost(me, await newGroup(me)),
  rides: rideUnderway,
  routes: me => savedRoute(me),
  zones: me => addZone(me, at(0, 0)),
};

function fieldsByRoute(me, other) {
  const id = randomUUID();
  const name = 'Harbour';
  const now = new Date().toISOString();
  const timeZone = 'Europe/Berlin';
  const point = at(0, 0);
  const waypoints = [point, at(1000, 0)];
  const line = { polyline: encodeLine(waypoints), elevations: [1, 2] };
  const route = { id, name, visibility: 'public' };
  const ride = {
    ...ridePlan(),
    timeZone,
    routeId: null,
    groupId: null,
    paceBand: null,
    notes: name,
    maxRiders: 12,
    repeat: { everyWeeks: 1 },
  };
  const reach = { reason: name, following: true, allGroups: true };
  const paceBands = [{ name, minKmh: 20, maxKmh: 24 }];
  const group = {
    ...route,
    description: name,
    timeZone,
    weeklyGoalKm: 9,
    paceBands,
  };
  const contact = { id, name, phone: '07700 900123', notifyOnSos: true };
  const outing = { category: 'cafe', startsAt: now, speedKmh: 20 };
  const sample = {
    ...lineSamples(1)[0],
    ...point,
    powerW: 1,
    ele: 1,
    accuracyM: 1,
    segment: 0,
  };
  const page = { cursor: '' };
  const search = { ...page, q: name };
  const email = newEmail();
  const { refreshToken } = me;
  const response = {
    clientDataJSON: 'e30',
    attestationObject: 'oA',
    authenticatorData: 'AA',
    signature: 'AA',
  };
  const credential = { id: 'AA', response };

  return {
    'get /blocks': search,
    'get /channels': page,
    'get /channels/:id/changes': { revision: 0, blocks: 'none' },
    'get /channels/:id/messages': page,
    'get /fellow-members': search,
    'get /followers': search,
    'get /followers/requests': search,
    'get /followers/restricted': search,
    'get /follows': search,
    'get /friends': search,
    'get /groups': { ...search, scope: 'discover', sharedWith: other.id },
    'get /groups/:id/goal': { ...page, at: now },
    'get /groups/:id/members': search,
    'get /groups/:id/posts': page,
    'get /media': { ...page, rideId: id },
    'get /media/:id': { size: 'full' },
    'get /places': { q: name, ...point },
    'get /places/label': point,
    'get /pois': { ...outing, ...point, saved: false },
    'get /pois/:id': { at: now },
    'get /riders': search,
    'get /riders/:userId/posts': page,
    'get /rides/:id/album': page,
    'get /rides': { ...page, ...point, scope: 'nearby', when: 'upcoming' },
    'get /routes': { ...page, scope: 'community', sort: 'newest', minGainM: 0 },
    'patch /channels/:id': { name },
    'patch /contacts/:id': contact,
    'patch /followers/:userId': { scope: FULL_SCOPE },
    'patch /groups/:id': group,
    'patch /groups/:id/members/:memberId': { role: 'admin' },
    'patch /media/:id': { inAlbum: true },
    'patch /me': {
      displayName: name,
      photoId: null,
      units: 'mi',
      timeZone,
      weeklyGoalKm: 9,
    },
    'patch /me/settings': { shareDefault: 'none', alerts: { messages: false } },
    'patch /rides/:id': { ...ride, ...reach },
    'patch /rides/:id/attendees/:riderId': { role: 'leader', following: true },
    'patch /rides/:id/tracks/:riderId': {
      fromT: 0,
      toT: null,
      countsCarried: true,
    },
    'patch /routes/:id': { ...route, waypoints },
    'post /auth/code': { email, language: 'en' },
    'post /auth/passkey/assert': { credential },
    'post /auth/passkey/register': { credential, name },
    'post /auth/refresh': { refreshToken },
    'post /auth/sign-out': { refreshToken },
    'post /auth/verify': { email, code: '000000', timeZone },
    'post /channels/:id/messages': {
      id,
      type: 'location',
      body: name,
      ...point,
    },
    'post /channels/delivered': { receipts: [{ channelId: id, seq: 1 }] },
    'post /channels/direct': { userId: other.id },
    'post /contacts': contact,
    'post /delete-account': { email, code: '000000' },
    'post /followers/:userId/accept': { scope: FULL_SCOPE },
    'post /follows': { followeeId: other.id },
    'post /groups': group,
    'post /groups/:id/channels': { id, name },
    'post /groups/:id/posts': { id, caption: name, rideId: null, mediaIds: [] },
    'post /groups/join': { inviteCode: name },
    'post /me/subscription': { receipt: name },
    'post /notifications/taken': { ids: [id] },
    'post /pois/along': { ...outing, ...line },
    'post /reports': { id, kind: 'rider', targetId: other.id, note: name },
    'post /rides': { ...ride, solo: false, eventId: id, leaderId: null },
    'post /rides/:id/cancel': reach,
    'post /rides/:id/finish': { at: now },
    'post /rides/:id/invitations': { userIds: [other.id], groupIds: [] },
    'post /rides/:id/pace-groups': { id, maxRiders: 12, leaderId: null },
    'post /rides/:id/pause': { at: now },
    'post /rides/:id/regroup-points': { id, ...point, note: name },
    'post /rides/:id/resume': { at: now },
    'post /rides/:id/samples': { samples: [sample] },
    'post /rides/:id/sos': { at: now },
    'post /rides/:id/sos/clear': { at: now },
    'post /rides/:id/start': { at: now },
    'post /routes': { ...route, ...line },
    'post /routes/loops': {
      start: point,
      distanceM: 5000,
      hills: 'flat',
      seed: 1,
    },
    'post /routes/plan': { waypoints, roads: 'direct' },
    'post /routes/ways': { from: point, targets: [{ ...point, heading: 90 }] },
    'post /support': { subject: name, message: name },
    'post /zones': { id, name, ...point, radiusM: 200 },
    'put /channels/:id/mute': { muted: true },
    'put /channels/:id/pin': { messageId: id },
    'put /channels/:id/read': { seq: 1 },
    'put /groups/:id/channels/order': { channelIds: [id] },
    'put /groups/:id/owner': { userId: other.id },
    'put /rides/:id/signal': { signal: 'wait', at: now },
    'put /me/push-token': { token: name },
    'put /messages/:id/reaction': { emoji: '👍' },
    'put /pois/:id/notes/:groupId': {
      hours: { Sa: { from: '09:00', to: '16:00' } },
      phone: contact.phone,
      seats: 12,
      remark: name,
    },
    'put /rides/:id/home/:riderId': { tick: 'home' },
    'put /rides/:id/rsvp': { rsvp: 'going' },
    'put /sensors/:id': { kind: 'radar', deviceId: name, name, lastSeen: now },
  };
}

/** The body or the query. */
export function goodFields(route, me, other) {
  return fieldsByRoute(me, other)[route] ?? {};
}

export async function goodPath(pattern, me, other) {
  const [, resource] = pattern.split('/');
  if (resource === 'followers') await follow(other, me);
  const record = pattern.includes(':id')
    ? await RECORDS[resource]?.(me, other)
    : null;
  const isTrack = pattern.includes('/tracks/');
  if (isTrack) await uploadSamples(me, record, lineSamples());
  return pattern
    .replace(':id', record?.id ?? randomUUID())
    .replace(':token', newLinkToken())
    .replace(/:\w+/, isTrack ? me.id : other.id);
}
