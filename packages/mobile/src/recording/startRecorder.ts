import type { Online } from '../runtime/startRuntime';

export type Recorder = object;

export function startRecorder(_online: Online): Recorder {
  return {};
}
