// The app's own files. Names are relative, such as `rides/ID.jsonl`, because
// the folder moves between iOS updates. Folders are created as needed.

export interface Download {
  url: string;
  headers: Record<string, string>;
}

export interface Files {
  /** Appends run in the order they were called. */
  append(name: string, text: string): Promise<void>;
  write(name: string, text: string): Promise<void>;
  /** Null when there is no such file. */
  read(name: string): Promise<string | null>;
  /** Null when there is no such file. */
  sizeBytes(name: string): Promise<number | null>;
  /** The names of a folder's files that were last written before a time. */
  writtenBefore(folder: string, atMs: number): Promise<string[]>;
  /** Moves a temporary file from the camera or microphone in. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /**
   * Gives the HTTP status, or null with no whole answer. The file exists only
   * after a 200. It rejects when the file cannot be written.
   */
  download(source: Download, name: string): Promise<number | null>;
  /** An address that an image or the audio player can open. */
  uri(name: string): Promise<string>;
  /** Adds the file to a multipart form as the part `file`. */
  attach(form: FormData, name: string, mimeType: string): Promise<void>;
  /** Harmless when there is no such file. */
  remove(name: string): Promise<void>;
  /** Also whatever pickers and caches have left outside the app's own folder. */
  removeAll(): Promise<void>;
}
