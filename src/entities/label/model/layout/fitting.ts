import {syllablesOf} from '@/shared/drawing/text/breaks';

const SIZE_STEP_PT = 0.5;
/** More than the largest label holds at the smallest size. */
const MOST_SYLLABLES = 32_768;
const LOOSE_END = /[\s,]+$/;
/** Half of a number reads as another number, so it goes whole or not at all. */
const NUMBER_AT_END = /\d+$/;
const STARTS_WITH_DIGIT = /^\d/;

export interface PtRange {
  minPt: number;
  maxPt: number;
}

/** Gives what it made from the value, or null if that does not fit. */
type Attempt<Result> = (value: number) => Result | null;

/** The result for the highest whole number up to `most` that has one. */
function highestFit<Result>(
  most: number,
  attempt: Attempt<Result>,
): Result | null {
  const atMost = attempt(most);
  if (atMost) {
    return atMost;
  }
  let best = attempt(0);
  let fits = 0;
  let fails = most;
  while (best && fails - fits > 1) {
    const middle = Math.floor((fits + fails) / 2);
    const result = attempt(middle);
    if (result) {
      best = result;
      fits = middle;
    } else {
      fails = middle;
    }
  }
  return best;
}

/** The result at the largest type size that fits, or null if none does. */
export function atLargestSize<Result>(
  {minPt, maxPt}: PtRange,
  attempt: Attempt<Result>,
): Result | null {
  const steps = Math.max(0, Math.floor((maxPt - minPt) / SIZE_STEP_PT));
  return highestFit(steps, step => attempt(minPt + step * SIZE_STEP_PT));
}

/** Ends a text with "…" if it has more syllables than may be kept. */
export type Cut = (text: string) => string;

function cutAt(limit: number): Cut {
  return text => {
    const syllables = syllablesOf(text);
    const firstLost = syllables[limit];
    if (firstLost === undefined) {
      return text;
    }
    const kept = syllables.slice(0, limit).join('');
    const whole = STARTS_WITH_DIGIT.test(firstLost)
      ? kept.replace(NUMBER_AT_END, '')
      : kept;
    return `${whole.replace(LOOSE_END, '')}…`;
  };
}

/** The result that keeps the most of these texts. The longest is cut first. */
export function withLeastCut<Result>(
  texts: string[],
  attempt: (cut: Cut) => Result | null,
): Result | null {
  const longest = Math.max(...texts.map(text => text.length));
  return highestFit(Math.min(longest, MOST_SYLLABLES), limit =>
    attempt(cutAt(limit)),
  );
}
