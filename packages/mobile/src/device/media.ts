// The camera, the photo library, the microphone and the file picker.

import type { Unsubscribe } from '@softpedal/shared';

/** Pass `uri` to `files.keep` before the system clears it away. */
export interface TemporaryFile {
  uri: string;
  mimeType: string;
}

export type PhotoResult = TemporaryFile | 'cancelled' | 'refused';

export interface Photos {
  take(): Promise<PhotoResult>;
  pick(): Promise<PhotoResult>;
}

export interface VoiceRecording {
  finish(): Promise<TemporaryFile>;
  discard(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** Also called when another clip takes over. */
  onEnd(): void;
}

export interface Audio {
  record(): Promise<VoiceRecording | 'refused'>;
  play(uri: string, listener: PlaybackListener): Promise<Unsubscribe>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Documents {
  /** Null when the rider dismisses the picker. */
  pick(): Promise<PickedDocument | null>;
}

/** The scanner fills its parent and asks for the camera when it mounts. */
export interface QrScannerProps {
  onScan(text: string): void;
  onUnavailable(reason: 'refused' | 'noCamera'): void;
}
