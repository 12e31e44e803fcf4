import type {GlyphRun} from './glyph';
import type {Picture} from './picture';

export const MM_PER_PT = 25.4 / 72;

export interface Size {
  widthMm: number;
  heightMm: number;
}

/** Measured from the drawing's top left corner, with y running down. */
export interface Box extends Size {
  xMm: number;
  yMm: number;
}

/** Shaped text. Its position is the start of its baseline. */
export interface TextMark {
  kind: 'text';
  xMm: number;
  yMm: number;
  /** The type size. The two differ only after an uneven scale. */
  emWidthMm: number;
  emHeightMm: number;
  run: GlyphRun;
}

/** Grey is for guides, such as cut lines. Labels are all black. */
export type Ink = 'black' | 'grey';

export const INK_LIGHTNESS: Record<Ink, number> = {black: 0, grey: 0.6};

export interface RectMark extends Box {
  kind: 'rect';
  ink: Ink;
}

/** The box leaves out the quiet zone. The text is encoded only on output. */
export interface QrMark extends Box {
  kind: 'qr';
  text: string;
}

export interface PictureMark extends Box {
  kind: 'picture';
  picture: Picture;
}

export type Mark = TextMark | RectMark | QrMark | PictureMark;

/** Ink on white paper. The screen, the PDF and the bitmap all show this. */
export interface Drawing extends Size {
  marks: Mark[];
}
