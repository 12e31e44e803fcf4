import type {ImportField} from '@/entities/column-mapping/model/columnMapping';
import {maxBy, mostly, variety} from '../tally';
import {countWords} from '../cellKinds';
import type {Column} from './describeColumns';
import {isMarked, type Party} from './readHeader';

export type Choice = Partial<Record<ImportField, Column[]>>;

/** Who is likeliest to be getting the parcel. The sender never is. */
const PARTIES: Party[] = [
  'receiver',
  'customer',
  'unnamed',
  'buyer',
  'billing',
  'alternate',
];
const PLACE_FIELDS: (ImportField | undefined)[] = [
  'line',
  'city',
  'state',
  'pin',
];

/** Best first. Loosely worded headers count only where there is no clear one. */
function candidates(columns: Column[], field: ImportField): Column[] {
  const all = PARTIES.flatMap(party =>
    columns.filter(column => column.field === field && column.party === party),
  );
  const hasClear = all.some(
    ({isClear, party, sample}) =>
      isClear && party !== 'alternate' && sample.length > 0,
  );
  return all.filter(
    column => column.isClear || column.party === 'receiver' || !hasClear,
  );
}

/** The 2 of "Address 2", and 1 where there is no number. */
function numberOf({words}: Column): number {
  return words.slice(1).map(Number).find(Boolean) ?? 1;
}

/** A contacts file has a second "Address 2 - Street" with its own "Address 2 - City". */
function withoutFurtherAddresses(columns: Column[]): Column[] {
  const numbers = columns
    .filter(column => column.field === 'city')
    .map(numberOf)
    .filter(number => number > 1);
  return columns.filter(
    column =>
      !PLACE_FIELDS.includes(column.field) ||
      !numbers.includes(numberOf(column)),
  );
}

export function startsAddress(column: Column): boolean {
  return (
    column.field === 'line' &&
    (column.isOnlyParty || isMarked(column, 'wholeAddress')) &&
    numberOf(column) === 1
  );
}

function chooseLines(columns: Column[]): Column[] {
  // "Did you see our post?" names a part of an address, but holds none.
  const lines = columns.filter(
    ({field, isClear, sample}) =>
      field === 'line' &&
      (isClear || mostly(sample, cell => countWords(cell) > 1)),
  );
  const areNumbered = lines.every(line => isMarked(line, 'wholeAddress'));
  return areNumbered
    ? lines.sort((a, b) => numberOf(a) - numberOf(b) || a.index - b.index)
    : lines;
}

function choosePlace(columns: Column[]): Choice {
  const cities = candidates(columns, 'city');
  const town = cities.find(column => !isMarked(column, 'district'));
  const district = cities.find(column => isMarked(column, 'district'));
  return {
    line: chooseLines(columns),
    city: [town, district].filter(column => column !== undefined),
    state: candidates(columns, 'state').slice(0, 1),
    // A header that says "PIN" beats a mere "Delivery code".
    pin: candidates(columns, 'pin')
      .sort((a, b) => Number(a.isOnlyParty) - Number(b.isOnlyParty))
      .slice(0, 1),
    company: candidates(columns, 'company')
      .filter(({isClear}) => isClear)
      .slice(0, 1),
    lat: candidates(columns, 'lat').slice(0, 1),
    lng: candidates(columns, 'lng').slice(0, 1),
  };
}

/** One person's name: whole, or in its parts. */
function chooseName(names: Column[]): Column[] {
  const own = names.filter(column => column.party === names[0]?.party);
  const [first, middle, last] = (
    ['firstName', 'middleName', 'lastName'] as const
  ).map(mark => own.find(column => isMarked(column, mark)));
  // Of two loosely headed names, the one that repeats is likely a worker's.
  const whole = maxBy(
    own.filter(column => ![first, middle, last].includes(column)),
    ({isClear, sample}) => (isClear ? 1 : variety(sample)),
  );
  const parts =
    first && whole?.sample.length ? [whole] : [first ?? whole, middle, last];
  return [...new Set(parts)].filter(column => column !== undefined);
}

function choosePhones(columns: Column[]): Column[] {
  return candidates(columns, 'phone').sort(
    (a, b) =>
      PARTIES.indexOf(a.party) - PARTIES.indexOf(b.party) ||
      Number(isMarked(b, 'mobile')) - Number(isMarked(a, 'mobile')) ||
      a.index - b.index,
  );
}

/** The columns of the address that the parcel goes to, and of the next best. */
function separatePlaces(allColumns: Column[]): [Column[], Column[]] {
  const columns = withoutFurtherAddresses(allColumns);
  const starts = columns.filter(startsAddress);
  const [best, ...others] = PARTIES.filter(party =>
    starts.some(column => column.party === party),
  );
  const isSpare = (column: Column): boolean =>
    isMarked(column, 'employer') ||
    (isMarked(column, 'formatted') && starts.length > 1);
  const isElsewhere = ({party}: Column): boolean =>
    others.includes(party) ||
    (party !== best && (party === 'billing' || party === 'alternate'));
  return [
    columns.filter(column => !isElsewhere(column) && !isSpare(column)),
    columns.filter(column => column.party === others[0] || isSpare(column)),
  ];
}

/** Picks the receiver's columns by their headers, and those that stand in for empty ones. */
export function chooseReceiver(columns: Column[]): {
  main: Choice;
  standIn: Choice;
} {
  const [place, otherPlace] = separatePlaces(columns);
  const names = candidates(columns, 'name');
  const phones = choosePhones(columns);
  return {
    main: {
      ...choosePlace(place),
      name: chooseName(names),
      phone: phones.slice(0, 1),
    },
    standIn: {
      ...choosePlace(otherPlace),
      name: chooseName(
        names.filter(column => column.party !== names[0]?.party),
      ),
      phone: phones.slice(1),
    },
  };
}
