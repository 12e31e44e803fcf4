import {certain, doubtful, type CheckedField} from './checkedField';
import {cleanField} from './cleanText';
import {readMessage} from './split/message';
import type {PhoneReading} from './split/phoneShapes';
import {takePhones} from './split/steps/takePhones';

const BARE_MOBILE = /^[6-9]\d{9}$/;
const DIGIT = /\d/;

function valuesOf(readings: PhoneReading[]): string[] {
  return [...new Set(readings.map(reading => reading.value))];
}

/** Decides on a phone, given everything that was written as one. */
export function judgePhones(readings: PhoneReading[]): CheckedField {
  const mobiles = readings.filter(reading => reading.kind === 'mobile');
  const [mobile] = mobiles;
  if (!mobile) {
    const reason =
      readings[0]?.kind === 'not-mobile' ? 'not-mobile' : 'malformed';
    return doubtful(
      'phone',
      readings.length > 0 ? reason : 'missing',
      valuesOf(readings),
    );
  }
  // A landline beside a mobile is no rival to it, but a mistyped mobile is.
  const mistyped = readings.filter(reading => reading.kind === 'malformed');
  const candidates = valuesOf([...mobiles, ...mistyped]);
  return candidates.length > 1
    ? doubtful('phone', 'several', candidates)
    : certain(mobile.value);
}

/** Checks a typed phone or a cell, by the rules for a pasted one. */
export function checkPhone(text: string): CheckedField {
  if (BARE_MOBILE.test(text)) {
    return certain(text);
  }
  const message = readMessage(text);
  for (const word of message.words) {
    word.label = 'phone';
  }
  const readings = takePhones(message);
  const field = cleanField(text);
  const isUnreadable = readings.every(reading => reading.kind === 'malformed');
  return isUnreadable && DIGIT.test(field)
    ? doubtful('phone', 'malformed', [field])
    : judgePhones(readings);
}
