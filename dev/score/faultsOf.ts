import {DOUBT_FIELDS, type DoubtField} from '@/entities/address/model/address';
import type {AddressJson} from '../cli/addressJson';
import type {Sample, Want} from './samples';

export interface Fault {
  /** "silent" is a name, PIN or phone that is wrong or should be in doubt, and has no flag. */
  kind: 'silent' | 'needless-flag' | 'other';
  detail: string;
}

const REGEXP_SYNTAX = /[.*+?^${}()|[\]\\]/g;
const WORD_CHARACTER = String.raw`[\p{L}\p{M}\d]`;

function hasWholeWords(fields: (string | null)[], words: string): boolean {
  const literal = words.replace(REGEXP_SYNTAX, '\\$&');
  const pattern = new RegExp(
    `(?<!${WORD_CHARACTER})${literal}(?!${WORD_CHARACTER})`,
    'iu',
  );
  return pattern.test(fields.filter(Boolean).join(', '));
}

function difference(
  kind: Fault['kind'],
  field: string,
  got: unknown,
  wanted: unknown,
): Fault[] {
  const detail = `${field} is ${JSON.stringify(got)}, not ${JSON.stringify(wanted)}`;
  return got === wanted ? [] : [{kind, detail}];
}

function unflaggedFaults(
  got: AddressJson,
  field: DoubtField,
  wanted: unknown,
): Fault[] {
  return got.doubts.includes(field)
    ? [{kind: 'needless-flag', detail: `${field} is flagged`}]
    : difference('silent', field, got[field], wanted);
}

function fieldFaults(got: AddressJson, want: Want, field: DoubtField): Fault[] {
  if (!want.doubts.includes(field)) {
    return unflaggedFaults(got, field, want[field]);
  }
  return got.doubts.includes(field)
    ? []
    : [{kind: 'silent', detail: `${field} is not flagged`}];
}

function wordFaults(got: AddressJson, {keep, drop}: Want): Fault[] {
  const lines = [got.line1, got.line2, got.city];
  const printed = [got.name, ...lines, got.state, got.pin];
  return [
    ...keep
      .filter(words => !hasWholeWords(lines, words))
      .map(words => `lost "${words}"`),
    ...drop
      .filter(words => hasWholeWords(printed, words))
      .map(words => `printed "${words}"`),
  ].map(detail => ({kind: 'other', detail}));
}

/** Every way in which an answer differs from a sample's label. */
export function faultsOf(sample: Sample, got: AddressJson): Fault[] {
  if (!('want' in sample)) {
    return [
      ...unflaggedFaults(got, 'pin', sample.pin),
      ...difference('other', 'state', got.state, sample.state),
    ];
  }
  const {want} = sample;
  const labelledPlaces = (['city', 'state'] as const).filter(
    field => want[field],
  );
  return [
    ...DOUBT_FIELDS.flatMap(field => fieldFaults(got, want, field)),
    ...[...labelledPlaces, ...(['lat', 'lng'] as const)].flatMap(field =>
      difference('other', field, got[field], want[field]),
    ),
    ...wordFaults(got, want),
  ];
}
