import {createLexicon, termsOf} from './lexicon';
import {soundOf} from './soundOf';
import {STATE_NAMES} from './words/stateNames';

const STATE_CODE_LENGTH = 2;
/** With fewer, Mainpuri would pass for a misspelt Manipur. */
const FEWEST_CONSONANTS = 5;

/** "tamil nadu" is also written "tamilnadu", and "mp" is also written "M.P.". */
function spellingsOf(term: string): string[] {
  return term.length === STATE_CODE_LENGTH
    ? [term, term.split('').join(' ')]
    : [term, term.replaceAll(' ', ''), term.replaceAll(' and ', ' ')];
}

export const STATES = createLexicon(
  Object.entries(STATE_NAMES).map(([state, otherNames]) => [
    state,
    termsOf(`${state}, ${otherNames}`).flatMap(spellingsOf),
  ]),
);

const STATES_BY_SOUND = new Map(
  Object.keys(STATE_NAMES)
    .map(state => [soundOf(state), state] as const)
    .filter(([sound]) => sound.length >= FEWEST_CONSONANTS),
);

/** The English name of a state that is written in any of its forms. */
export function findState(text: string): string | undefined {
  return STATES.find(text) ?? STATES_BY_SOUND.get(soundOf(text));
}
