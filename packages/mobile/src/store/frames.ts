// What the server says on the socket, as actions that slices and background work
// respond to.

import { createAction, type Action } from '@reduxjs/toolkit';
import type { Message, PushPayload, ServerFrame } from '@softpedal/shared';

type Frame<Type> = Extract<ServerFrame, { type: Type }>;

export const recordsChanged = createAction<Frame<'changed'>>('frame/changed');
export const ridersHeard = createAction<Frame<'location'>>('frame/location');
export const liveStateChanged =
  createAction<Frame<'liveState'>>('frame/liveState');
export const regroupPointsChanged =
  createAction<Frame<'regroup'>>('frame/regroup');
export const placesChanged = createAction<Frame<'places'>>('frame/places');
export const sosChanged = createAction<Frame<'sos'>>('frame/sos');
/** A new message, or one that has just been deleted. */
export const messageArrived = createAction<Message>('frame/message');
export const reactionChanged = createAction<Message>('frame/reaction');
export const messagesDelivered =
  createAction<Frame<'delivered'>>('frame/delivered');
export const notificationArrived =
  createAction<PushPayload>('frame/notification');
const pingAnswered = createAction('frame/pong');

export function isFrame({ type }: Action): boolean {
  return type.startsWith('frame/');
}

/** Null for a frame that only a newer app knows. */
export function actionOf(frame: ServerFrame): Action | null {
  switch (frame.type) {
    case 'changed':
      return recordsChanged(frame);
    case 'location':
      return ridersHeard(frame);
    case 'liveState':
      return liveStateChanged(frame);
    case 'regroup':
      return regroupPointsChanged(frame);
    case 'places':
      return placesChanged(frame);
    case 'sos':
      return sosChanged(frame);
    case 'message':
      return messageArrived(frame.message);
    case 'reaction':
      return reactionChanged(frame.message);
    case 'delivered':
      return messagesDelivered(frame);
    case 'notification':
      return notificationArrived(frame.payload);
    case 'pong':
      return pingAnswered();
    default:
      frame satisfies never;
      return null;
  }
}
