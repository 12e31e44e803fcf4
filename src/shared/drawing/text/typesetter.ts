import type {FontSource} from '@/shared/device/fontSource';
import {cacheByObject, cacheByValue} from '../cache';
import type {GlyphRun} from '../glyph';
import {cleanText} from './cleanText';
import {joinRuns} from './joinRuns';
import type {ShapeWord} from './openFont';
import {familiesFor, familyOf, MAIN_FAMILY, splitByScript} from './scripts';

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

function createTypesetter(
  main: Family,
  families: Map<string, Family>,
): Typesetter {
  function shapePiece(piece: string, weight: Weight): GlyphRun {
    const family = families.get(familyOf(piece)) ?? main;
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

const openingsOf = cacheByObject<FontSource, Map<string, Promise<Family>>>(
  () => new Map(),
);

/** An opened font stays open. One that failed is read again the next time. */
async function openOnce(source: FontSource, name: string): Promise<Family> {
  const openings = openingsOf(source);
  const opening = openings.get(name) ?? openFamily(source, name);
  openings.set(name, opening);
  try {
    return await opening;
  } catch (error) {
    openings.delete(name);
    throw error;
  }
}

/**
 * Opens the fonts that these texts need. English and Hindi can always be set,
 * and letters of any script that was not asked for count as missing.
 */
export async function loadTypesetter(
  source: FontSource,
  texts: readonly string[],
): Promise<Typesetter> {
  const families = new Map<string, Family>();
  for (const name of familiesFor(texts)) {
    families.set(name, await openOnce(source, name));
  }
  return createTypesetter(await openOnce(source, MAIN_FAMILY), families);
}
