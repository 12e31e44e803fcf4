import {toAsciiDigits} from './numbers';

/** Typed in some spellings and not in others: the nukta and the joiners. */
const OPTIONAL_MARKS = /\u093c|\u200c|\u200d/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';
const COUNTRY_CODE = /\+91|^0(?=[6-9])/;
const WORD_BREAKS = /[\s,.-]+/;

/** Each item with its text in the form that searches compare. */
export type SearchIndex<Item> = {item: Item; text: string}[];

export function searchable(text: string): string {
  return toAsciiDigits(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(CHANDRABINDU, ANUSVARA);
}

export function indexForSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): SearchIndex<Item> {
  return items.map(item => ({item, text: searchable(textOf(item))}));
}

/** Compares code units, since `localeCompare` takes seconds on a long list. */
export function alphabetical<Item>(
  index: SearchIndex<Item>,
): SearchIndex<Item> {
  return [...index].sort((a, b) => (a.text < b.text ? -1 : 1));
}

/** The items whose text holds every word of the query. */
export function search<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = searchable(query).replace(COUNTRY_CODE, '').split(WORD_BREAKS);
  return index
    .filter(({text}) => words.every(word => text.includes(word)))
    .map(({item}) => item);
}
