// Starts everything that runs with no screen mounted. An entry point calls
// this once, so a ride goes on when Android throws the screens away.

import type { Device } from '../device';
import type { Client } from '../outbox/client';
import { startOutbox } from '../outbox/startOutbox';
import { startRecorder, type Recorder } from '../recording/startRecorder';
import { startSensors, type Sensors } from '../sensors/startSensors';
import { startSocket } from '../services/socket';
import { createCore } from './createCore';
import { patchCachedRides } from './patchCachedRides';
import { pruneFiles } from './pruneFiles';
import { syncAccount } from './syncAccount';
import { syncChat } from './syncChat';
import { syncLiveRide } from './syncLiveRide';
import { syncNotifications } from './syncNotifications';
import { syncQueries } from './syncQueries';
import { syncRides } from './syncRides';
import { syncSafety } from './syncSafety';

export interface Runtime extends Client {
  recorder: Recorder;
  sensors: Sensors;
}

export function startRuntime(device: Device): Runtime {
  const core = createCore(device);
  const client = {
    ...core,
    outbox: startOutbox(core),
    socket: startSocket(core),
  };
  const runtime = {
    ...client,
    recorder: startRecorder(client),
    sensors: startSensors(client),
  };

  syncQueries(runtime);
  syncAccount(runtime);
  syncSafety(runtime);
  syncRides(runtime);
  patchCachedRides(runtime);
  syncLiveRide(runtime);
  syncChat(runtime);
  syncNotifications(runtime);
  pruneFiles(runtime);
  return runtime;
}
