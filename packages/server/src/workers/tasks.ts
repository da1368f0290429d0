// Every task that a worker can run. A task is a function of a TaskContext and
// one input; its input and its result must survive a structured clone. Each
// module is loaded at first use, so that a worker starts quickly.

import type { TaskContext } from '../context';

export type Task = (context: TaskContext, input: never) => Promise<unknown>;

export const TASKS = {
  drawRidePicture: async () =>
    (await import('../services/links/ridePicture')).drawRidePicture,
  estimateWayLeft: async () =>
    (await import('../services/links/wayLeft')).estimateWayLeft,
  findExposedTracks: async () =>
    (await import('../services/tracks/rehide')).findExposedTracks,
  findLoops: async () =>
    (await import('../services/loops/findLoops')).findLoops,
  findStopsAlong: async () =>
    (await import('../services/stops/along')).findStopsAlong,
  addStopsToLine: async () =>
    (await import('../services/routes/lineStops')).addStopsToLine,
  hideTracksInZones: async () =>
    (await import('../services/tracks/rehide')).hideTracksInZones,
  ownTrackAsJson: async () =>
    (await import('../services/tracks/trackFiles')).ownTrackAsJson,
  readRecording: async () =>
    (await import('../services/files/rides/recordingTasks')).readRecording,
  readRouteFile: async () =>
    (await import('../services/files/readRouteFile')).readRouteFile,
  routeAsFile: async () =>
    (await import('../services/files/write/routeAsFile')).routeAsFile,
  samplesAsJson: async () =>
    (await import('../services/tracks/trackFiles')).samplesAsJson,
  storePhoto: async () => (await import('../services/media/photos')).storePhoto,
  storeRecording: async () =>
    (await import('../services/files/rides/recordingTasks')).storeRecording,
  storeVoiceNote: async () =>
    (await import('../services/media/voiceNotes')).storeVoiceNote,
  trackAsLine: async () =>
    (await import('../services/tracks/trackFiles')).trackAsLine,
  viewAsGpx: async () =>
    (await import('../services/tracks/trackFiles')).viewAsGpx,
  viewAsJson: async () =>
    (await import('../services/tracks/trackFiles')).viewAsJson,
  writeTrackTotals: async () =>
    (await import('../services/tracks/totals')).writeTrackTotals,
} satisfies Record<string, () => Promise<Task>>;

export type TaskName = keyof typeof TASKS;
type TaskOf<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
export type TaskInput<Name extends TaskName> = Parameters<TaskOf<Name>>[1];
export type TaskOutput<Name extends TaskName> = Awaited<
  ReturnType<TaskOf<Name>>
>;
