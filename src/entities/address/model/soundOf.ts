import {keyOf} from './lexicon';

const INDIAN_LETTERS = /[\u0900-\u0d7f]/g;
/** Unicode gives each Indian script a block of this size, with its letters in the same places. */
const SCRIPT_BLOCK = 0x80;
const NASAL_SIGN = 0x02;
const FIRST_CONSONANT = 0x15;
const CONSONANTS = 'kkggnccjjnttddnttddnnppbbmyrrlllvsssh';

const SPELT_ALIKE: Record<string, string> = {f: 'p', q: 'k', w: 'v', z: 'j'};
const LETTERS_WITH_TWIN = /[fqwz]/g;
const UNSTEADY_LETTERS = /[aeiouyh .-]/g;
const DOUBLED = /(.)(?=\1)/g;

function latinConsonant(letter: string): string {
  const place = letter.charCodeAt(0) % SCRIPT_BLOCK;
  return place === NASAL_SIGN
    ? 'n'
    : (CONSONANTS[place - FIRST_CONSONANT] ?? '');
}

/** The consonants of a name, which "Hyderabad", "Hydrabad" and "హైదరాబాద్" share. */
export function soundOf(name: string): string {
  return keyOf(name)
    .replace(INDIAN_LETTERS, latinConsonant)
    .replace(LETTERS_WITH_TWIN, letter => SPELT_ALIKE[letter] ?? letter)
    .replace(UNSTEADY_LETTERS, '')
    .replace(DOUBLED, '');
}
