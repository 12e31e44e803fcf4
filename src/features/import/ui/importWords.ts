import type {TFunction} from 'i18next';
import {cleanField} from '@/entities/address/model/cleanText';
import {groupDigits} from '@/shared/lib/format';
import type {Failure} from '../model/orders/orderResult';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** As a spreadsheet shows it: A to Z, then AA. */
export function columnLetter(index: number): string {
  const rounds = Math.floor(index / LETTERS.length);
  return (
    (rounds > 0 ? columnLetter(rounds - 1) : '') +
    LETTERS.charAt(index % LETTERS.length)
  );
}

export function columnName(
  headers: string[],
  index: number,
  t: TFunction,
): string {
  return (
    cleanField(headers[index] ?? '') ||
    t('importing.column', {letter: columnLetter(index)})
  );
}

export function describeFailure(failure: Failure, t: TFunction): string {
  return failure.reason === 'bad-pin'
    ? t('importing.failures.bad-pin', {pin: failure.pin})
    : t(`importing.failures.${failure.reason}`);
}

/** For a string that is plural by `count` and shows it as "2,000". */
export function counted(count: number): {count: number; total: string} {
  return {count, total: groupDigits(count)};
}
