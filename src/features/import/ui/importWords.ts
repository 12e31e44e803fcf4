import type {TFunction} from 'i18next';
import {cleanField} from '@/entities/address/model/cleanText';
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
