import type {GlyphRun} from '../glyph';

/** Sets runs one after another on a baseline. */
export function joinRuns(runs: GlyphRun[]): GlyphRun {
  const ink = {leftEm: 0, topEm: 0, rightEm: 0, bottomEm: 0};
  const joined: GlyphRun = {glyphs: [], advanceEm: 0, ink, missing: []};
  for (const run of runs) {
    const startEm = joined.advanceEm;
    for (const {glyph, xEm, yEm} of run.glyphs) {
      joined.glyphs.push({glyph, xEm: startEm + xEm, yEm});
    }
    ink.leftEm = Math.min(ink.leftEm, startEm + run.ink.leftEm);
    ink.rightEm = Math.max(ink.rightEm, startEm + run.ink.rightEm);
    ink.topEm = Math.min(ink.topEm, run.ink.topEm);
    ink.bottomEm = Math.max(ink.bottomEm, run.ink.bottomEm);
    joined.missing.push(...run.missing);
    joined.advanceEm += run.advanceEm;
  }
  return joined;
}
