import {mostly} from '../tally';
import {
  countWords,
  hasWord,
  looksLikeName,
  looksLikeStreet,
  namesGoods,
} from '../cellKinds';
import {startsAddress, type Choice} from './chooseReceiver';
import type {Column} from './describeColumns';

function holdsSingleWords({sample}: Column): boolean {
  return mostly(sample, cell => looksLikeName(cell) && countWords(cell) <= 1);
}

function widenName(names: Column[], unheaded: Column[]): Column[] {
  const [first] = names;
  const next = unheaded.find(({index}) => index - 1 === first?.index);
  return first && next && [first, next].every(holdsSingleWords)
    ? [first, next]
    : names;
}

/** With no header to go by, the address lies between the name and the place. */
function widenAddress(choice: Choice, unheaded: Column[]): Column[] {
  const {name = [], line = [], city = [], state = [], pin = []} = choice;
  const indexesOf = (columns: Column[]): number[] =>
    columns.map(({index}) => index);
  const start = Math.min(...indexesOf([...name, ...line]));
  const end = line.some(({words}) => words.length > 0)
    ? Infinity
    : Math.max(...indexesOf([...line, ...city, ...state, ...pin]));
  const texts = unheaded.filter(
    ({index, sample}) =>
      index > start &&
      index < end &&
      sample.some(hasWord) &&
      !mostly(sample, namesGoods),
  );
  if (texts.length === 0) {
    return line;
  }
  const lines = new Set(line);
  // A set's loop also visits what is added on the way.
  for (const {index} of lines) {
    texts
      .filter(text => Math.abs(text.index - index) === 1)
      .forEach(text => lines.add(text));
  }
  return [...lines].sort((a, b) => a.index - b.index);
}

/** A form may name its landmark, and ask for the street with "Where do we send it?". */
function withUnnamedStreet(lines: Column[], free: Column[]): Column[] {
  const hasOnlyParts = lines.every(
    column => column.field === 'line' && !startsAddress(column),
  );
  const streets = free.filter(
    ({sample}) => hasOnlyParts && mostly(sample, looksLikeStreet),
  );
  return [
    ...streets.filter(({index}) => index + 1 === lines[0]?.index),
    ...lines,
    ...streets.filter(({index}) => index - 1 === lines.at(-1)?.index),
  ];
}

/** Text in an unheaded column beside a name or an address is the rest of it. */
export function addNeighbours(choice: Choice, free: Column[]): Choice {
  const unheaded = free.filter(({words}) => words.length === 0);
  const name = widenName(choice.name ?? [], unheaded);
  const line = widenAddress(
    choice,
    unheaded.filter(column => !name.includes(column)),
  );
  return {...choice, name, line: withUnnamedStreet(line, free)};
}
