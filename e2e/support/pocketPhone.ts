// The app with no screen mounted, as it runs in a jersey pocket: its runtime in
// Node, on stand-in hardware, against the real server.

import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createStandIns } from '../../packages/mobile/dev/standIns';
import { createSkippingClock } from '../../packages/mobile/dev/standIns/clock';
import { withAirplaneMode } from '../../packages/mobile/dev/standIns/network';
import { createWorld } from '../../packages/mobile/dev/standIns/world';
import {
  createDisk,
  mountDisk,
} from '../../packages/mobile/dev/testing/memoryDisk';
import { openWebSocket } from '../../packages/mobile/src/device/phone/network/webSocket';
import { enterAccount } from '../../packages/mobile/src/runtime/session';
import { startRuntime } from '../../packages/mobile/src/runtime/startRuntime';
import { server } from './accounts';

/** Node 20 has no WebSocket, and `ws` throws errors that a phone's only reports. */
class PhoneWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    this.on('error', () => undefined);
  }
}
vi.stubGlobal('WebSocket', PhoneWebSocket);

async function launch(worldState, disk) {
  const world = createWorld(worldState);
  const clock = createSkippingClock(world, Date.now, setImmediate);
  const timer = setInterval(clock.runDue, 50);
  const runtime = startRuntime({
    ...createStandIns(world, clock),
    ...mountDisk(disk, clock),
    network: withAirplaneMode(world, {
      serverUrl: server.url,
      httpAdapter: axios.getAdapter('fetch'),
      openSocket: openWebSocket,
    }),
  });

  function kill() {
    clearInterval(timer);
    world.set({ airplaneMode: true });
  }
  onTestFinished(kill);
  await runtime.ready;

  return {
    runtime,
    world,
    clock,
    disk,
    /** Kills the app where it stands, and gives the phone with a new one. */
    relaunch() {
      const survivors = [world.get(), createDisk(disk)];
      kill();
      return launch(...survivors);
    },
  };
}

export async function startPocketPhone(
  { accessToken, refreshToken, user },
  { world = {} } = {}
) {
  const phone = await launch(
    { locationPermission: 'always', ...world },
    createDisk()
  );
  await enterAccount(phone.runtime, { accessToken, refreshToken, user });
  return phone;
}
