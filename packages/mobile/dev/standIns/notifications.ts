// Notifications that land in the world's lists.

import { SECOND_MS } from '@softpedal/shared';
import type { Clock } from '../../src/device/clock';
import type {
  LocalNotification,
  Notifications,
} from '../../src/device/notifications';
import type { World } from './world';

function without<Item extends { id: string }>(
  items: Item[],
  id: string
): Item[] {
  return items.filter(item => item.id !== id);
}

export function createNotifications(world: World, clock: Clock): Notifications {
  async function show(notification: LocalNotification): Promise<void> {
    const { shown, grantsPermissions } = world.get();
    if (grantsPermissions)
      world.set({ shown: [...without(shown, notification.id), notification] });
  }

  async function unschedule(id: string): Promise<boolean> {
    const { scheduled } = world.get();
    world.set({ scheduled: without(scheduled, id) });
    return scheduled.some(waiting => waiting.id === id);
  }

  clock.every(SECOND_MS, () => {
    for (const { atMs, ...notification } of world.get().scheduled) {
      if (atMs > clock.now()) continue;
      unschedule(notification.id);
      show(notification);
    }
  });

  return {
    show,
    unschedule,
    nameChannels: async () => undefined,
    isAllowed: async () => world.get().grantsPermissions,
    requestPermission: async () => world.get().grantsPermissions,
    async schedule(notification, atMs) {
      if (atMs <= clock.now()) return;
      world.set({
        scheduled: [
          ...without(world.get().scheduled, notification.id),
          { ...notification, atMs },
        ],
      });
    },
    async cancel(id) {
      world.set({ shown: without(world.get().shown, id) });
      await unschedule(id);
    },
    cancelAll: async () => world.set({ shown: [], scheduled: [] }),
    // A tap on one of these opens its link through `world.openLink`.
    launchLink: async () => null,
    onTap: () => () => undefined,
  };
}
