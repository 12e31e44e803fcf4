export interface TextRecognizer {
  /** The image's Latin and Devanagari text, a line at a time in reading order. */
  recognize(imagePath: string): Promise<string>;
}
