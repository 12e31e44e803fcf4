export const PAPERS = ['A4', 'A5', '4x6', 'custom'] as const;
export type Paper = (typeof PAPERS)[number];

export interface SheetLayout {
  pageWmm: number;
  pageHmm: number;
  cols: number;
  rows: number;
  labelWmm: number;
  labelHmm: number;
  marginTopMm: number;
  marginLeftMm: number;
  gapXmm: number;
  gapYmm: number;
}

export type PageSize = Pick<SheetLayout, 'pageWmm' | 'pageHmm'>;

export const PAPER_SIZES: Record<Exclude<Paper, 'custom'>, PageSize> = {
  A4: {pageWmm: 210, pageHmm: 297},
  A5: {pageWmm: 148, pageHmm: 210},
  '4x6': {pageWmm: 101.6, pageHmm: 152.4},
};

export interface Sheet extends SheetLayout {
  /** Fixed and readable for built-in sheets, so saved corrections outlive updates. */
  id: string;
  /** The seller's name for a custom sheet. Built-in ones are named on screen. */
  name: string;
  paper: Paper;
  builtIn: boolean;
  /** Brands sold in this layout. */
  matches: string[];
  /** Brands with labels of this size, whose margins are not known. */
  sameSizeAs?: string[];
}

/** Undoes a printer's error: scale about the page centre, then add the offset. */
export interface Correction {
  offsetXmm: number;
  offsetYmm: number;
  scaleX: number;
  scaleY: number;
}

export const NO_CORRECTION: Correction = {
  offsetXmm: 0,
  offsetYmm: 0,
  scaleX: 1,
  scaleY: 1,
};
