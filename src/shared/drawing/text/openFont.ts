import * as fontkit from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import {IndicShaper} from 'fontkit/shapers/IndicShaper';
import {cacheByValue} from '../cache';
import type {Glyph, GlyphRun, OutlineStep} from '../glyph';
import {joinRuns} from './joinRuns';

fontkit.registerFormat(TTFFont);
fontkit.registerShaper(IndicShaper);

/** The box that a font offers for any letter it lacks. */
const MISSING_GLYPH_ID = 0;
const CACHED_WORDS = 8000;

/** Shapes a word that is all in one script. */
export type ShapeWord = (word: string) => GlyphRun;

function stepsOf({command, args}: fontkit.PathCommand): OutlineStep[] {
  const [x = 0, y = 0, endX = 0, endY = 0] = args;
  switch (command) {
    case 'moveTo':
      return [{kind: 'move', x, y}];
    case 'lineTo':
      return [{kind: 'line', x, y}];
    case 'quadraticCurveTo':
      return [{kind: 'curve', controlX: x, controlY: y, x: endX, y: endY}];
    default:
      // TrueType has no cubic curves, and our contours close by themselves.
      return [];
  }
}

export function openFont(bytes: Uint8Array): ShapeWord {
  const font = fontkit.create(bytes);
  if (font.type !== 'TTF') {
    throw new Error('A bundled font is not a TrueType file');
  }
  const emsPerUnit = 1 / font.unitsPerEm;

  const readGlyph = cacheByValue(font.numGlyphs, (id: number) => {
    const path = font.getGlyph(id).path.scale(emsPerUnit, -emsPerUnit);
    const commands = id === MISSING_GLYPH_ID ? [] : path.commands;
    const glyph: Glyph = {outline: commands.flatMap(stepsOf)};
    return {glyph, bounds: path.cbox};
  });

  function runOf(shaped: fontkit.Glyph, at?: fontkit.GlyphPosition): GlyphRun {
    const {glyph, bounds} = readGlyph(shaped.id);
    const {xAdvance = 0, xOffset = 0, yOffset = 0} = at ?? {};
    const advanceEm = xAdvance * emsPerUnit;
    if (glyph.outline.length === 0) {
      const lacked = shaped.id === MISSING_GLYPH_ID ? shaped.codePoints : [];
      const missing = lacked.map(code => String.fromCodePoint(code));
      return {...joinRuns([]), advanceEm, missing};
    }
    const xEm = xOffset * emsPerUnit;
    const yEm = -yOffset * emsPerUnit;
    const ink = {
      leftEm: xEm + bounds.minX,
      topEm: yEm + bounds.minY,
      rightEm: xEm + bounds.maxX,
      bottomEm: yEm + bounds.maxY,
    };
    return {glyphs: [{glyph, xEm, yEm}], advanceEm, ink, missing: []};
  }

  return cacheByValue(CACHED_WORDS, (word: string) => {
    const {glyphs, positions} = font.layout(word);
    return joinRuns(glyphs.map((each, index) => runOf(each, positions[index])));
  });
}
