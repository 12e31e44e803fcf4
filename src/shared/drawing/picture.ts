export const MAX_PICTURE_SIDE_PX = 512;

/** An upright, opaque image, in a form that can be stored as JSON. */
export interface Picture {
  pngBase64: string;
  widthPx: number;
  heightPx: number;
}

export function pictureUri(picture: Picture): string {
  return `data:image/png;base64,${picture.pngBase64}`;
}
