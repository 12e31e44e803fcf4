import {WELL_FORMED_PIN} from '../../checkPin';
import {CITIES} from '../../cities';
import type {PinDirectory} from '../../pinDirectory';
import {STATES} from '../../states';
import {
  isFree,
  lastOf,
  take,
  wordBefore,
  type Message,
  type Run,
  type Word,
} from '../message';
import {digitsOf, leadingPin} from '../phoneShapes';
import {endsPhrase, SEPARATOR, startsPhrase} from '../phrases';
import {isNumber} from '../wordKinds';
import {receiversFirst, type Reading} from './sender';
import {digitRuns} from './takePhones';

const NEARLY_A_PIN = /^\w{5,7}$/;
const INSIDE_DOOR_NUMBER = /^[-/]$/;
const POSTAL_ZONE = /^\d{1,4}$/;

/** "Plot 104233" and "Flat 101-102" have six digits too. */
function followsHouseWord(message: Message, first: Word): boolean {
  const previous = message.words[first.index - 1];
  return previous?.kind === 'numbered' && !startsPhrase(message, first);
}

/** Whether nothing but the state follows a number in its phrase. */
function closesPhrase(message: Message, last: Word): boolean {
  return (
    endsPhrase(message, last) ||
    STATES.matchAt(message.words, last.index + 1) !== undefined
  );
}

/** Two groups of three digits are a door number in "12-3-574-322" and "401-107 Sai Complex". */
function isDoorNumber(message: Message, first: Word, second: Word): boolean {
  const isInCode =
    isNumber(message.words[first.index - 1]) &&
    INSIDE_DOOR_NUMBER.test(first.before);
  const signs = [
    followsHouseWord(message, first),
    second.before === '-',
    !closesPhrase(message, second),
  ];
  return isInCode || signs.filter(Boolean).length > 1;
}

function isSpacedPin(
  message: Message,
  first: Word,
  second: Word,
  isListed: boolean,
): boolean {
  const closesAddress =
    !followsHouseWord(message, first) &&
    !startsPhrase(message, first) &&
    closesPhrase(message, second);
  // "201 202" are two shops side by side.
  const areNeighbours = Math.abs(Number(second.text) - Number(first.text)) <= 2;
  const fits = isListed
    ? closesAddress || !areNeighbours
    : closesAddress && second.before === ' ';
  return fits && !isDoorNumber(message, first, second);
}

function isPin(message: Message, groups: Word[], pins: PinDirectory): boolean {
  const [first, second] = groups;
  if (!first) {
    return false;
  }
  const isListed = pins.find(digitsOf(groups)) !== undefined;
  return second
    ? isSpacedPin(message, first, second, isListed)
    : isListed || !followsHouseWord(message, first);
}

function followsPinLabel(message: Message, run: Run): boolean {
  return run[0].label === 'pin' && wordBefore(message, run)?.role === 'label';
}

function pinsInRun(message: Message, run: Run, pins: PinDirectory): Word[][] {
  const digits = digitsOf(run);
  const isSpacedOut =
    run.length > 2 && run.slice(1).every(group => group.before === ' ');
  const mayBeWhole =
    followsPinLabel(message, run) ||
    (isSpacedOut && endsPhrase(message, lastOf(run)) && pins.find(digits));
  if (mayBeWhole && WELL_FORMED_PIN.test(digits)) {
    return [run];
  }
  const found: Word[][] = [];
  for (let position = 0; position < run.length; position++) {
    const groups = leadingPin(run.slice(position, position + 2));
    if (isPin(message, groups, pins)) {
      found.push(groups);
      position += groups.length - 1;
    }
  }
  return found;
}

/** The old short form, as in "Mumbai-58". */
function isPostalZone(message: Message, run: Run): boolean {
  const city = wordBefore(message, run);
  return (
    POSTAL_ZONE.test(digitsOf(run)) &&
    !SEPARATOR.test(run[0].before) &&
    closesPhrase(message, lastOf(run)) &&
    CITIES.find(city?.key ?? '') !== undefined
  );
}

function isMistypedPin(message: Message, run: Run): boolean {
  return (
    NEARLY_A_PIN.test(digitsOf(run)) &&
    (run.length === 1 ||
      (run.length === 2 && run[0].text.length === 3 && run[0].after === ' ')) &&
    !run[0].before.includes('/') &&
    closesPhrase(message, lastOf(run)) &&
    !followsHouseWord(message, run[0])
  );
}

/** Takes everything that was written as a PIN, sound or not. */
export function takePins(message: Message, pins: PinDirectory): Reading[] {
  const runs = digitRuns(message);
  const sound = runs.flatMap(run => pinsInRun(message, run, pins));
  take(sound.flat(), 'pin');

  const others = runs.filter(run => run.every(isFree));
  const zones = others.filter(run => isPostalZone(message, run));
  const faulty = others.filter(
    run =>
      followsPinLabel(message, run) ||
      (sound.length === 0 &&
        (isPostalZone(message, run) || isMistypedPin(message, run))),
  );
  const [pin = []] = sound;
  take(
    zones.filter(zone => digitsOf(pin).endsWith(digitsOf(zone))).flat(),
    'dropped',
  );
  take(faulty.flat(), 'pin');

  return receiversFirst(
    [...sound, ...faulty].map(words => ({value: digitsOf(words), words})),
  );
}
