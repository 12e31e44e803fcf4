import {
  endsLine,
  isFree,
  isRun,
  lastOf,
  runsOf,
  startsLine,
  take,
  type Message,
  type Run,
  type Word,
} from '../message';
import {
  digitsOf,
  hasPlus,
  isForeign,
  isLandline,
  isMobile,
  leadingPin,
  MOBILE_DIGITS,
  MOST_PHONE_GROUPS,
  type PhoneReading,
} from '../phoneShapes';
import {endsPhrase, startsPhrase, textOf} from '../phrases';
import {isNumber} from '../wordKinds';
import {receiversFirst} from './sender';

const BETWEEN_GROUPS = /^[ ().*-]{1,3}$/;
const PHONE_START = /^(?:0\d|[6-9]\w\w|\w{8}|91$)/;
/** Anything shorter may be a house number or a mistyped PIN. */
const FEWEST_PHONE_DIGITS = 8;

/** Groups of digits with nothing but spaces or dashes between them. */
export function digitRuns({words}: Message): Run[] {
  return runsOf(
    words.filter(word => isNumber(word) && isFree(word)),
    (_, word) => !BETWEEN_GROUPS.test(word.before),
  );
}

function leadingMobile(groups: Word[]): Word[] {
  const count =
    groups.findIndex((_, last) => isMobile(groups.slice(0, last + 1))) + 1;
  const stray = groups[count];
  // In "98765 43210 5" the last digit is one too many, not a house number.
  const runsOver = count > 1 && stray?.text.length === 1 && endsLine(stray);
  return runsOver ? [] : groups.slice(0, count);
}

/** A number that is not a mobile ends where a PIN or a mobile begins. */
function leadingOtherPhone(groups: Word[]): Word[] {
  const end = groups.findIndex((_, position) => {
    const rest = groups.slice(position);
    const isLongEnough =
      digitsOf(groups.slice(0, position)).length >= FEWEST_PHONE_DIGITS;
    const mayEnd = isLongEnough || (position > 0 && !isForeign(groups));
    return (
      (isLongEnough && leadingPin(rest).length > 0) ||
      (mayEnd && leadingMobile(rest).length > 0)
    );
  });
  const phone = end < 0 ? groups : groups.slice(0, end);
  return digitsOf(phone).length >= FEWEST_PHONE_DIGITS ? phone : [];
}

/** "700091 9007315428" starts with a PIN, but "987654 3210" on its own is a phone. */
function pinBeforePhone(message: Message, groups: Run): Word[] {
  const pin = leadingPin(groups);
  const rest = groups.slice(pin.length);
  if (rest.length === 0 || digitsOf(rest).length >= FEWEST_PHONE_DIGITS) {
    return leadingMobile(rest).length > 0 || leadingMobile(groups).length === 0
      ? pin
      : [];
  }
  const standsAlone = pin.length > 1 || startsPhrase(message, groups[0]);
  return groups[0].label === 'phone' || (standsAlone && isMobile(groups))
    ? []
    : pin;
}

function readPhone(message: Message, groups: Run): PhoneReading | null {
  const [first] = groups;
  const isAnnounced =
    first.label === 'phone' ||
    hasPlus(groups) ||
    (startsLine(first) && isForeign(groups));
  // "Sector 7 981164027" must not be read as a mobile that starts with 7.
  const isInPairs =
    groups.length >= 5 &&
    groups.slice(0, 5).every(group => group.text.length <= 2);
  const fillsPhrase =
    startsPhrase(message, first) &&
    endsLine(lastOf(groups)) &&
    groups.length > 2;
  const mayStart = isAnnounced || PHONE_START.test(first.text);
  const mobile =
    mayStart || isInPairs || fillsPhrase || first.text === '0'
      ? leadingMobile(groups)
      : [];
  if (mobile.length > 0) {
    return {
      kind: 'mobile',
      value: digitsOf(mobile).slice(-MOBILE_DIGITS),
      words: mobile,
    };
  }
  const words = mayStart ? leadingOtherPhone(groups) : [];
  if (words.length === 0) {
    return null;
  }
  const kind =
    isForeign(words) || isLandline(words) ? 'not-mobile' : 'malformed';
  const written = textOf(words).replace(/ ?[()] ?/g, ' ');
  return {kind, value: (hasPlus(words) ? '+' : '') + written, words};
}

/** In "Sector 91 9876543210" and "Flat 701-702-703" the first number is the address's. */
function startsWithHouseNumber({words}: Message, groups: Run): boolean {
  const [first] = groups;
  const previous = words[first.index - 1];
  const owner = previous?.key === 'no' ? words[first.index - 2] : previous;
  return (
    owner?.kind === 'numbered' &&
    isFree(owner) &&
    first.text.length <= 4 &&
    !hasPlus(groups) &&
    !first.before.includes('\n')
  );
}

/** In "98765 4321 2 MG Road" the last number is the address's, and must not complete the phone. */
function endsWithHouseNumber(message: Message, groups: Run): boolean {
  const last = lastOf(groups);
  const followsLongGroup = (groups.at(-2)?.text.length ?? 0) >= 4;
  return (
    followsLongGroup && last.text.length <= 2 && !endsPhrase(message, last)
  );
}

function phonesInRun(message: Message, written: Run): PhoneReading[] {
  const phones: PhoneReading[] = [];
  const run = endsWithHouseNumber(message, written)
    ? written.slice(0, -1)
    : written;
  let position = startsWithHouseNumber(message, written) ? 1 : 0;
  while (position < run.length) {
    const groups = run.slice(position, position + MOST_PHONE_GROUPS);
    const pin = isRun(groups) ? pinBeforePhone(message, groups) : [];
    const phone =
      isRun(groups) && pin.length === 0 ? readPhone(message, groups) : null;
    if (phone) {
      phones.push(phone);
    }
    position += phone?.words.length ?? Math.max(pin.length, 1);
  }
  return phones;
}

/** Takes everything that was written as a phone number, sound or not. */
export function takePhones(message: Message): PhoneReading[] {
  const phones = digitRuns(message).flatMap(run => phonesInRun(message, run));
  take(
    phones.flatMap(phone => phone.words),
    'phone',
  );
  return receiversFirst(phones);
}
