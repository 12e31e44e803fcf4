// Records how HarfBuzz sets each word, for the shaping test, which cannot load it.
// Run `npx tsx scripts/harfbuzz/main.ts` after changing a font or words.json.
import {readFileSync, writeFileSync} from 'node:fs';
import type * as HarfBuzz from 'harfbuzzjs';
import wordsByFamily from './words.json';

const FIXTURE = 'test/fixtures/shaping/harfbuzz.tsv';
const WEIGHTS = {regular: 'Regular', bold: 'Bold'};

/** Each inked glyph's left, top, right and bottom, in font units with y down. */
function glyphBoxes(
  hb: typeof HarfBuzz,
  font: HarfBuzz.Font,
  word: string,
): string[] {
  const buffer = new hb.Buffer();
  buffer.addText(word);
  buffer.guessSegmentProperties();
  hb.shape(font, buffer);

  const glyphs = buffer.getGlyphInfos();
  let pen = 0;
  return buffer.getGlyphPositions().flatMap((position, index) => {
    const origin = pen + position.xOffset;
    pen += position.xAdvance;
    const ink = font.glyphExtents(glyphs[index]?.codepoint ?? 0);
    if (!ink?.width) {
      return [];
    }
    const left = origin + ink.xBearing;
    const top = -(position.yOffset + ink.yBearing);
    return [left, top, left + ink.width, top - ink.height].join(',');
  });
}

async function main(): Promise<void> {
  const hb = await import('harfbuzzjs');
  const lines = Object.entries(wordsByFamily).flatMap(([family, words]) =>
    Object.entries(WEIGHTS).flatMap(([weight, suffix]) => {
      const bytes = readFileSync(`assets/fonts/${family}-${suffix}.ttf`);
      const font = new hb.Font(
        new hb.Face(new hb.Blob(new Uint8Array(bytes).buffer)),
      );
      return words
        .split(' ')
        .map(word =>
          [family, weight, word, glyphBoxes(hb, font, word).join(' ')].join(
            '\t',
          ),
        );
    }),
  );
  writeFileSync(FIXTURE, `${lines.join('\n')}\n`);
}

void main();
