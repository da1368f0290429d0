// The camera, the photo library, the microphone and the file picker.

import type { Unsubscribe } from '@softpedal/shared';

/** Pass `uri` to `files.keep` before the system clears it away. */
export interface TemporaryFile {
  uri: string;
  mimeType: string;
}

export type NoPhoto = 'cancelled' | 'refused';
export type PhotoResult = TemporaryFile | NoPhoto;

export type PhotoSource = 'take' | 'pick';

export interface Photos {
  take(): Promise<PhotoResult>;
  pick(): Promise<PhotoResult>;
  pickSeveral(most: number): Promise<TemporaryFile[] | NoPhoto>;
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
  /** Rejects for a file larger than any that the app imports. */
  readBytes(): Promise<Uint8Array>;
}

/** A file that another app opened or shared with this one. It can be of any kind. */
export interface ReceivedDocument {
  /** Rejects when the other app does not let it be read. */
  open(): Promise<PickedDocument>;
}

export interface Documents {
  /** Null when the rider dismisses the picker. */
  pick(): Promise<PickedDocument | null>;
  /** A file that came while nobody listened goes to the next listener, once. */
  onReceive(onDocument: (received: ReceivedDocument) => void): Unsubscribe;
}

/** The scanner fills its parent and asks for the camera when it mounts. */
export interface QrScannerProps {
  onScan(text: string): void;
  onUnavailable(reason: 'refused' | 'noCamera'): void;
}
