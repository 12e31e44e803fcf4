import {CITIES} from '../../cities';
import {createLexicon, termOf} from '../../lexicon';
import type {PinRef} from '../../pinDirectory';
import {soundOf} from '../../soundOf';
import {
  addressStart,
  isBeforeStateOrPin,
  mentionsOf,
  surroundingsOf,
  type Surroundings,
} from '../mentions';
import type {Message, Run} from '../message';
import {textOf} from '../phrases';
import {isProper} from '../wordKinds';
import {MOST_TOWN_WORDS, townAt, type Town} from './townAt';

/** With fewer, Puri would sound like any "para". */
const FEWEST_CONSONANTS = 3;

function speltNames(phrases: Run[], ownNames: string[]): Surroundings[] {
  const listed = mentionsOf(CITIES, phrases);
  const listedWords = new Set(listed.flatMap(mention => mention.words));
  const own = mentionsOf(
    createLexicon([[true, ownNames.map(termOf)]]),
    phrases,
  ).filter(({words}) => !words.some(word => listedWords.has(word)));
  return [...listed, ...own].sort(
    (a, b) => a.words[0].index - b.words[0].index,
  );
}

/** A phrase that is a name in another spelling or script, or that ends in one just before the PIN. */
function namesBySound(
  message: Message,
  phrase: Run,
  sounds: string[],
): Surroundings[] {
  const starts = isBeforeStateOrPin(message, phrase) ? [...phrase.keys()] : [0];
  return starts
    .filter(start => phrase.length - start <= MOST_TOWN_WORDS)
    .flatMap(start => surroundingsOf(phrase, start, phrase.length))
    .filter(
      ({words}) =>
        words.some(isProper) && sounds.includes(soundOf(textOf(words))),
    )
    .slice(-1);
}

/** Towns that are well known, or that the directory gives for the PIN, in the order written. */
export function knownTowns(
  message: Message,
  phrases: Run[],
  record?: PinRef,
): Town[] {
  const ownNames = record ? [record.place, record.district] : [];
  const spelt = speltNames(phrases, ownNames).flatMap(townAt);
  if (spelt.length > 0 || !record) {
    return spelt;
  }
  const sounds = ownNames
    .map(soundOf)
    .filter(sound => sound.length >= FEWEST_CONSONANTS);
  // Above the street, Mathur is a person and no misspelt Mathura.
  const start = addressStart(phrases);
  return phrases
    .filter(phrase => phrase[0].index >= start)
    .flatMap(phrase => namesBySound(message, phrase, sounds))
    .flatMap(townAt);
}
