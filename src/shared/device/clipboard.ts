export interface Clipboard {
  /** Empty when nothing, or no text, was copied. */
  read(): Promise<string>;
}
