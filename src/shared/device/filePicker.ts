export type FilePick =
  | {kind: 'picked'; name: string; bytes: Uint8Array}
  | {kind: 'too-large'}
  | {kind: 'cancelled'};

export interface FileToSave {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The system's open and save dialogs. Both reject when the file itself fails. */
export interface FilePicker {
  /** A file over the limit is refused without being read. */
  pick(maxBytes: number): Promise<FilePick>;
  save(file: FileToSave): Promise<'saved' | 'cancelled'>;
}
