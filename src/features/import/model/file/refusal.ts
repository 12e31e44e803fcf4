export const MAX_ROWS = 2000;
/** Enough to see that a file is over the limit, with its titles and totals. */
export const ROWS_TO_READ = MAX_ROWS + 200;
export const MAX_FILE_MB = 10;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** Why a whole file is turned down. */
export interface Refusal {
  kind: 'refused';
  cause:
    | 'too-large'
    | 'too-many-rows'
    | 'password'
    | 'not-a-spreadsheet'
    | 'damaged'
    | 'open-quote'
    | 'no-addresses';
  /** Where the fault is, if it is in one row. */
  rowNumber?: number;
}

export function refuse(cause: Refusal['cause'], rowNumber?: number): Refusal {
  return {kind: 'refused', cause, rowNumber};
}
