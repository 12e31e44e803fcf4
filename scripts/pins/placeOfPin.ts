import {CITY_RANGES} from './cityRanges';
import {RENAMED_TOWNS} from './renamedTowns';
import type {DeliveryOffice, PostOffice} from './sources';

const HEAD_OFFICE = /\b(H\.O|G\.?P\.?O)\b/;
const OFFICE_RANK = /\s*\b([HSB]\.O|G\.?P\.?O|[HSB]O|MDG|Mukhya)\b.*/;
/** The district that tells namesakes apart, as in "Tirur(kerala)" and "Tanur-MBR". */
const DISTRICT_TAG = /\s*[([*].*|-([A-Z]{1,3}|kla)$/;
/** "Ambala City", "Bhilai 1" and "Katwa - II" are parts of a town. */
const PART_OF_TOWN =
  /([ -]+(city|town|cantt|jn|junction|goa|sector|sub-division|east|west|north|south|rural|urban|sadar|bazaa?r|fort|r\.? ?s|i+|\d+)\.?)+$/i;
const INSTITUTION = new RegExp(
  `\\b(${[
    'college|university|school|institute|academy|campus|hospital',
    'colony|township|estate|area|camp|lines|quarters|sector|complex',
    'factory|mills?|works|project|plant|press|refinery|colliery|mines',
    'road|street|chowk|market|station|stand|airport|gate|dam|temple',
    'midc|gidc|ie|tps|colly|colls|farm|house|ship|shop|park|base|field|force',
    'vidyalaya|ashram|sanatorium|extension|layout|circle|bridge|karkhana|washery',
    'courts?|collectorate|kutchery|secretariat|office|board|centre',
  ].join('|')})\\b`,
  'i',
);
const NOT_KNOWN = /^(n\.?a\.?)?$/i;
/** "Naroda I E" is an industrial estate and "Japla C F" a cement factory. */
const ENDS_IN_INITIALS = /\b[A-Z]{1,2}\.?$/;
const CAPITALS_AFTER_FIRST = /(?<=\b[A-Z])[A-Z]{3,}/g;

/** A name without the post office's own additions, as it is spelt today. */
export function townName(written: string): string {
  const name = written
    .replace(OFFICE_RANK, '')
    .replace(DISTRICT_TAG, '')
    .replace(CAPITALS_AFTER_FIRST, capitals => capitals.toLowerCase())
    .replace(/[\s;|]+/g, ' ')
    .trim();
  return RENAMED_TOWNS[name] ?? name;
}

export function wholeTownName(written = ''): string {
  return townName(townName(written).replace(PART_OF_TOWN, ''));
}

function namesTown(name: string): boolean {
  return ![NOT_KNOWN, INSTITUTION, ENDS_IN_INITIALS].some(pattern =>
    pattern.test(name),
  );
}

export function largeCityOf(pin: number): string | undefined {
  return CITY_RANGES.find(
    ([, first, last]) => pin >= first && pin <= last,
  )?.[0];
}

/** The town to print for a PIN, where the sources name one. */
export function placeOfPin(
  pin: string,
  offices: PostOffice[],
  delivery: DeliveryOffice | undefined,
): string | undefined {
  const headOffice = offices.find(office => HEAD_OFFICE.test(office.name));
  return (
    largeCityOf(Number(pin)) ??
    [headOffice?.name, delivery?.name, delivery?.taluk]
      .map(name => wholeTownName(name))
      .find(namesTown)
  );
}
