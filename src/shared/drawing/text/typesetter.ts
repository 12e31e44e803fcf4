import type {FontSource} from '@/shared/device/fontSource';
import {cacheByObject, cacheByValue} from '../cache';
import type {GlyphRun} from '../glyph';
import {cleanText} from './cleanText';
import {joinRuns} from './joinRuns';
import type {ShapeWord} from './openFont';
import {familiesFor, familyOf, splitByScript} from './scripts';

export type Weight = 'regular' | 'bold';

type Shape = (text: string) => GlyphRun;

/** Cleans any text and shapes it on one line, in each weight. */
export interface Typesetter extends Record<Weight, Shape> {
  /** For the spaces and punctuation between phrases, which cleaning would trim. */
  separator: Shape;
}

type Family = Record<Weight, ShapeWord>;

/** Fitting a label tries the same few phrases at many sizes. */
const CACHED_PHRASES = 500;

async function openFamily(source: FontSource, name: string): Promise<Family> {
  const [{openFont}, regular, bold] = await Promise.all([
    import('./openFont'),
    source.read(`${name}-Regular.ttf`),
    source.read(`${name}-Bold.ttf`),
  ]);
  return {regular: openFont(regular), bold: openFont(bold)};
}

function createTypesetter(families: Map<string, Family>): Typesetter {
  function shapePiece(piece: string, weight: Weight): GlyphRun {
    const family = families.get(familyOf(piece));
    if (!family) {
      throw new Error(`The typesetter was not loaded for ${familyOf(piece)}`);
    }
    return family[weight](piece);
  }

  function shape(text: string, weight: Weight): GlyphRun {
    return joinRuns(splitByScript(text).map(each => shapePiece(each, weight)));
  }

  const cached = (each: Shape): Shape => cacheByValue(CACHED_PHRASES, each);
  return {
    regular: cached(text => shape(cleanText(text), 'regular')),
    bold: cached(text => shape(cleanText(text), 'bold')),
    separator: cached(text => shape(text, 'regular')),
  };
}

const openFamiliesOf = cacheByObject<FontSource, Map<string, Family>>(
  () => new Map(),
);

/** Opens the fonts that these texts need. An opened font stays open. */
export async function loadTypesetter(
  source: FontSource,
  texts: readonly string[],
): Promise<Typesetter> {
  const families = openFamiliesOf(source);
  for (const name of familiesFor(texts)) {
    if (!families.has(name)) {
      families.set(name, await openFamily(source, name));
    }
  }
  return createTypesetter(families);
}
