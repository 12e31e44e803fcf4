export interface FontSource {
  /** The bytes of a file in assets/fonts, such as "Mukta-Bold.ttf". */
  read(fileName: string): Promise<Uint8Array>;
}
