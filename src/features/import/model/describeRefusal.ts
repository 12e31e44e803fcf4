import type {TFunction} from 'i18next';
import {MAX_FILE_MB, MAX_ROWS, type Refusal} from './file/refusal';

const TITLES = {
  'too-large': 'importing.tooBig',
  'too-many-rows': 'importing.tooBig',
  'no-addresses': 'importing.noAddresses',
  password: 'importing.couldNotRead',
  'not-a-spreadsheet': 'importing.couldNotRead',
  damaged: 'importing.couldNotRead',
  'open-quote': 'importing.couldNotRead',
} as const;

export function describeRefusal(
  {cause, rowNumber}: Refusal,
  t: TFunction,
): {title: string; text: string} {
  return {
    title: t(TITLES[cause]),
    text: t(`importing.refusals.${cause}`, {
      maxMb: MAX_FILE_MB,
      maxRows: MAX_ROWS,
      rowNumber,
    }),
  };
}
