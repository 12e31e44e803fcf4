/**
 * A step along an outline, in ems from the glyph's origin with y running down.
 * A move starts a contour, which closes by itself. A curve is quadratic.
 */
export type OutlineStep =
  | {kind: 'move' | 'line'; x: number; y: number}
  | {kind: 'curve'; controlX: number; controlY: number; x: number; y: number};

/** A font hands out one object for each glyph, so outputs can cache by it. */
export interface Glyph {
  /** Filled by the non-zero winding rule. */
  outline: OutlineStep[];
}

export interface PlacedGlyph {
  glyph: Glyph;
  xEm: number;
  yEm: number;
}

/** How far ink reaches from the start of the baseline. The top is negative. */
export interface InkBounds {
  leftEm: number;
  topEm: number;
  rightEm: number;
  bottomEm: number;
}

/** Text after shaping, at no particular size. */
export interface GlyphRun {
  glyphs: PlacedGlyph[];
  advanceEm: number;
  ink: InkBounds;
  /** The letters that no font has. They are left blank. */
  missing: string[];
}
