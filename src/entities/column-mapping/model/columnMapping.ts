const ADDRESS_FIELDS = [
  'name',
  'line',
  'city',
  'state',
  'pin',
  'phone',
] as const;

/** What a column of an order file can feed, in the order the screen lists them. */
export const IMPORT_FIELDS = [
  ...ADDRESS_FIELDS,
  'company',
  'orderRef',
  'payment',
  'codAmount',
  'total',
  'advance',
  'note',
  'lat',
  'lng',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The columns that feed each field, counted from 0. */
export type FieldColumns = Partial<Record<ImportField, number[]>>;

export interface ColumnMapping {
  main: FieldColumns;
  /** Read only where the main columns are empty, as a billing address is. */
  standIn: FieldColumns;
}

const JOINED_FIELDS: ImportField[] = [
  'name',
  'line',
  'city',
  'payment',
  'note',
];

export function isAddressField(field: ImportField): boolean {
  return ADDRESS_FIELDS.some(each => each === field);
}

export function joinsColumns(field: ImportField): boolean {
  return JOINED_FIELDS.includes(field);
}

/** Adds or drops a column of a field that joins several, and swaps that of any other. */
export function chooseColumn(
  {main, standIn}: ColumnMapping,
  field: ImportField,
  column: number,
): ColumnMapping {
  const chosen = joinsColumns(field) ? (main[field] ?? []) : [];
  const others = (columns: number[] = []): number[] =>
    columns.filter(each => each !== column);
  return {
    main: {
      ...main,
      [field]: chosen.includes(column) ? others(chosen) : [...chosen, column],
    },
    standIn: {...standIn, [field]: others(standIn[field])},
  };
}

export function clearField(
  {main, standIn}: ColumnMapping,
  field: ImportField,
): ColumnMapping {
  return {main: {...main, [field]: []}, standIn: {...standIn, [field]: []}};
}
