// Starts everything that runs with no screen mounted. An entry point calls
// this once, so a ride goes on when Android throws the screens away.

import type { Device } from '../device';
import type { Client } from '../outbox/client';
import { startOutbox } from '../outbox/startOutbox';
import { restGpsWhilePaused } from '../recording/restGps';
import { startRecorder, type Recorder } from '../recording/startRecorder';
import { startSensors, type Sensors } from '../sensors/startSensors';
import { startSocket } from '../services/transport/socket';
import { catchUpWhenWoken } from './catchUpWhenWoken';
import { createCore } from './createCore';
import { startGuide, type RideGuide } from './live/startGuide';
import { serveDashboard } from './live/serveDashboard';
import { startLiveRides } from './live/startLiveRides';
import { patchCachedRides } from './sync/patchCachedRides';
import { patchCachedMedia } from './sync/patchCachedMedia';
import { pruneFiles } from './pruneFiles';
import { forgetDeletedAccount } from './session';
import { retrySignOuts } from './signOuts';
import { syncAccount } from './sync/syncAccount';
import { syncChat } from './chat/syncChat';
import { syncNotifications } from './notifications/syncNotifications';
import { syncQueries } from './sync/syncQueries';
import { syncRides } from './sync/syncRides';
import { syncSafety } from './sync/syncSafety';
import { startVoice } from './voice/startVoice';

export interface Runtime extends Client {
  guide: RideGuide;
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
  const liveRides = startLiveRides(client);
  const runtime = {
    ...client,
    guide: startGuide(client, liveRides),
    recorder: startRecorder(client),
    sensors: startSensors(client),
  };

  syncQueries(runtime);
  patchCachedMedia(runtime);
  syncAccount(runtime);
  syncSafety(runtime);
  syncRides(runtime);
  patchCachedRides(runtime);
  startVoice(runtime, liveRides, runtime.guide);
  serveDashboard(runtime, liveRides, runtime.guide);
  restGpsWhilePaused(runtime);
  syncChat(runtime);
  syncNotifications(runtime);
  forgetDeletedAccount(runtime);
  retrySignOuts(runtime);
  pruneFiles(runtime).catch(device.log.errorIn('prune files'));
  catchUpWhenWoken(runtime);
  return runtime;
}
