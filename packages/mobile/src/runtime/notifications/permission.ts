// Asks whether the app may notify, at a moment when the rider can see why.

import { isAnyOf } from '@reduxjs/toolkit';
import type { Core } from '../../services/core';
import { ridesApi } from '../../services/rides/rides';
import {
  notificationPermissionAsked,
  selectNotifications,
} from '../../store/notifications';
import { entryAdded } from '../../store/outbox';

export async function askToNotify({ device, store }: Core): Promise<boolean> {
  const isAllowed = await device.notifications.requestPermission();
  store.dispatch(notificationPermissionAsked());
  return isAllowed;
}

/** Once, after a first message or ride. Each is a press, so the app is on screen. */
export function requestPermissionWhenRelevant(core: Core): void {
  const { answerRide, createRide } = ridesApi.endpoints;

  async function askOnce(): Promise<void> {
    if (!selectNotifications(core.store.getState()).hasAskedPermission)
      await askToNotify(core);
  }

  core.listen({
    matcher: isAnyOf(answerRide.matchFulfilled, createRide.matchFulfilled),
    effect: askOnce,
  });
  core.listen({
    actionCreator: entryAdded,
    async effect({ payload }) {
      if (payload.command.type === 'sendMessage') await askOnce();
    },
  });
}
