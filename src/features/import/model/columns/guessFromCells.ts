import {conflictOf} from '@/entities/address/model/checkPin';
import type {PinDirectory, PinRef} from '@/entities/address/model/pinDirectory';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import type {ImportField} from '@/entities/column-mapping/model/columnMapping';
import type {Row} from '../file/grid';
import {maxBy, mostly, shareOf, variety} from '../tally';
import {
  countWords,
  hasAddressWord,
  hasPin,
  isCity,
  isRoundedNumber,
  isState,
  looksLikeAddress,
  looksLikeName,
  looksLikePhone,
  looksLikePin,
  mentions,
  namesGoods,
  plainDigits,
} from '../cellKinds';
import {addNeighbours} from './addNeighbours';
import type {Choice} from './chooseReceiver';
import {isLocation, SAMPLE_SIZE, type Column} from './describeColumns';

interface Clues {
  rows: Row[];
  pins: PinDirectory;
  /** What has been settled so far. */
  choice: Choice;
  /** The columns that feed no field yet. */
  free: Column[];
}

/** How well a column's cells suit a field, where 0 rules it out. */
type Score = (column: Column, clues: Clues) => number;

function majorityShare(
  {sample}: Column,
  suits: (cell: string) => boolean,
): number {
  return mostly(sample, suits) ? shareOf(sample, suits) : 0;
}

function placeOf(
  row: Row,
  pinColumn: Column | undefined,
  pins: PinDirectory,
): PinRef | undefined {
  const cell = pinColumn && row.cells[pinColumn.index];
  return pins.find(plainDigits(cell ?? '').replace(' ', ''));
}

function namesTown(text: string, place: PinRef | undefined): boolean {
  return mentions(text, place?.place) || mentions(text, place?.district);
}

/** Order numbers can have six digits too, but they match no town in their row. */
const scorePin: Score = (column, {rows, pins, choice}) => {
  const [line] = choice.line ?? [];
  const known = shareOf(rows, row => placeOf(row, column, pins) !== undefined);
  const agreeing = shareOf(rows, row => {
    const place = placeOf(row, column, pins);
    return (
      namesTown(row.cells.join(), place) ||
      mentions(row.cells.join(), place?.state)
    );
  });
  const isInAddress = choice.line?.some(({sample}) => mostly(sample, hasPin));
  if (!line || isInAddress || !mostly(column.sample, looksLikePin)) {
    return 0;
  }
  return 1 + known + 2 * agreeing + Number(column.index > line.index);
};

/** A list of goods has numbers and commas too, but no street and no PIN. */
const scoreLine: Score = ({sample}, {choice, free}) => {
  const hasPinColumn =
    Boolean(choice.pin?.length) ||
    free.some(column => mostly(column.sample, looksLikePin));
  const signs = shareOf(sample, hasPin) + shareOf(sample, hasAddressWord);
  if (!mostly(sample, looksLikeAddress) || (signs === 0 && !hasPinColumn)) {
    return 0;
  }
  return (
    2 * signs + shareOf(sample, cell => cell.includes(',')) + variety(sample)
  );
};

/** The shop's own number would be the same on every row. */
const scorePhone: Score = ({sample}) =>
  mostly(sample, cell => looksLikePhone(cell) || isRoundedNumber(cell))
    ? shareOf(sample, looksLikePhone) + variety(sample)
    : 0;

/** A column of branches or warehouses holds cities too, but far from the rows' PINs. */
const scoreCity: Score = (column, {rows, pins, choice}) => {
  const towns = rows.map(row => ({
    name: row.cells[column.index] ?? '',
    place: placeOf(row, choice.pin?.[0], pins),
  }));
  const agreeing = shareOf(
    towns,
    ({name, place}) => isCity(name) || namesTown(name, place),
  );
  const areElsewhere = mostly(towns, ({name, place}) =>
    Boolean(place && conflictOf(place, {city: name, state: ''})),
  );
  return mostly(column.sample, looksLikeName) && !areElsewhere ? agreeing : 0;
};

function startsWithName(cell: string, pins: PinDirectory): boolean {
  const split = splitAddress(cell, pins);
  return (
    split.kind === 'address' &&
    !split.address.doubts.some(({field}) => field === 'name')
  );
}

/** Goods and couriers repeat, people hardly do, and they come before their address. */
const scoreName: Score = ({sample, index, words}, {choice, pins}) => {
  const [line] = choice.line ?? [];
  const isBeforeAddress = index < (line?.index ?? 0);
  const isPossible =
    mostly(sample, looksLikeName) && (isBeforeAddress || words.length === 0);
  if (
    !line ||
    !isPossible ||
    mostly(line.sample, cell => startsWithName(cell, pins))
  ) {
    return 0;
  }
  return (
    variety(sample) +
    Number(isBeforeAddress) +
    shareOf(sample, cell => countWords(cell) > 1) / 2 -
    2 * shareOf(sample, namesGoods)
  );
};

/** In this order, because each guess is a clue to the next. */
const GUESSES: [ImportField, Score][] = [
  ['lat', column => majorityShare(column, isLocation)],
  ['line', scoreLine],
  ['phone', scorePhone],
  ['pin', scorePin],
  ['state', column => majorityShare(column, isState)],
  ['city', scoreCity],
  ['name', scoreName],
];

/** Fills the fields that no header named from what the free columns hold. */
export function guessFromCells(clues: Clues): Choice {
  const choice = {...clues.choice};
  const rows = clues.rows.slice(0, SAMPLE_SIZE);
  const wanted = GUESSES.filter(([field]) => !choice[field]?.length);
  let {free} = clues;
  for (const [field, score] of wanted) {
    const scored = free.map(column => ({
      column,
      score: score(column, {...clues, rows, choice, free}),
    }));
    const best = maxBy(scored, each => each.score);
    if (best && best.score > 0) {
      choice[field] = [best.column];
      free = free.filter(column => column !== best.column);
    }
  }
  return addNeighbours(choice, free);
}
