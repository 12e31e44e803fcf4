/** An upright, opaque image, in a form that can be stored as JSON. */
export interface Picture {
  pngBase64: string;
  widthPx: number;
  heightPx: number;
}
