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
import { syncChat } from './chat/syncChat';
import { createCore } from './createCore';
import { removeExport } from './exportData';
import { forgetDeletedMedia } from './forgetDeletedMedia';
import { serveDashboard } from './live/serveDashboard';
import { startGuide, type RideGuide } from './live/startGuide';
import { startLiveRides } from './live/startLiveRides';
import { syncNotifications } from './notifications/syncNotifications';
import { pruneFiles } from './pruneFiles';
import { syncPurchases } from './purchases';
import { forgetDeletedAccount } from './session';
import { retrySignOuts } from './signOuts';
import { patchCachedMedia } from './sync/patchCachedMedia';
import { patchCachedRides } from './sync/patchCachedRides';
import { syncAccount } from './sync/syncAccount';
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
  syncPurchases(runtime);
  syncSafety(runtime);
  syncRides(runtime);
  patchCachedRides(runtime);
  startVoice(runtime, liveRides, runtime.guide);
  serveDashboard(runtime, liveRides, runtime.guide);
  restGpsWhilePaused(runtime);
  syncChat(runtime);
  syncNotifications(runtime);
  forgetDeletedAccount(runtime);
  forgetDeletedMedia(runtime);
  retrySignOuts(runtime);
  pruneFiles(runtime).catch(device.log.errorIn('prune files'));
  removeExport(runtime).catch(device.log.errorIn('remove the export'));
  catchUpWhenWoken(runtime);
  return runtime;
}
