export interface Photos {
  /** The path of a temporary copy of a gallery image, or null if none was chosen. */
  pick(): Promise<string | null>;
  /** A gallery image's bytes. The phone may fail to scale it, so check its size. */
  pickScaled(maxSidePx: number): Promise<Uint8Array | null>;
  /** Deletes a temporary image, never the seller's original. Does not reject. */
  discard(imagePath: string): Promise<void>;
}
