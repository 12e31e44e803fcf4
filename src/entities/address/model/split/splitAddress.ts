import type {Address} from '../address';
import {doubtful} from '../checkedField';
import {judgePhones} from '../checkPhone';
import {judgePins} from '../checkPin';
import {completeAddress} from '../completeAddress';
import type {LocationResult} from '../findLocation';
import {ifInState, placeTestFor, type PinDirectory} from '../pinDirectory';
import {holdsAddress} from './holdsAddress';
import {MAX_MESSAGE_LENGTH, readMessage} from './message';
import {messageSpans, type MessageSpan} from './messageSpans';
import {dropChatMarks} from './steps/dropChatMarks';
import {dropChatter} from './steps/dropChatter';
import {dropHeading} from './steps/dropHeading';
import {dropReferences} from './steps/dropReferences';
import {keepTheRest} from './steps/keepTheRest';
import {
  doubtIfSenders,
  dropSender,
  markLetterhead,
  markSender,
} from './steps/sender';
import {takeCod} from './steps/takeCod';
import {takeLabels} from './steps/takeLabels';
import {takeLocation} from './steps/takeLocation';
import {takeName} from './steps/takeName';
import {takePhones} from './steps/takePhones';
import {takePins} from './steps/takePins';
import {takeState} from './steps/takeState';
import {takeTown} from './steps/takeTown';

export interface FoundAddress {
  kind: 'address';
  address: Address;
  spans: MessageSpan[];
  location: LocationResult;
  /** An amount that the message mentions. It is offered, never applied unseen. */
  codRupees: number | null;
}

export type SplitResult =
  {kind: 'too-long'} | {kind: 'no-address'} | FoundAddress;

interface SplitOptions {
  /** False for an address cell or a contact's address, whose name is given apart. */
  hasName?: boolean;
}

/**
 * Splits a customer's message into an address. Each step takes the words that
 * it recognises, so the later and less certain steps have less to mistake.
 */
export function splitAddress(
  text: string,
  pins: PinDirectory,
  {hasName = true}: SplitOptions = {},
): SplitResult {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return {kind: 'too-long'};
  }
  const message = readMessage(text);

  const location = takeLocation(message);
  dropChatMarks(message);
  const codRupees = takeCod(message);
  dropReferences(message);
  takeLabels(message);
  markSender(message);
  markLetterhead(message);
  const writtenPhones = takePhones(message);
  const writtenPins = takePins(message, pins);
  const record = pins.find(writtenPins[0]?.value ?? '');
  const isNearbyPlace = placeTestFor(pins, record);
  dropSender(message);
  dropChatter(message);
  const state = takeState(message, record);
  const city = takeTown(message, ifInState(record, state), hasName);
  const name = hasName
    ? takeName(message, isNearbyPlace)
    : doubtful('name', 'missing');
  if (!name.doubt) {
    dropHeading(message);
  }
  const lines = keepTheRest(message);

  const pinValues = writtenPins.map(written => written.value);
  const pin =
    doubtIfSenders('pin', writtenPins) ??
    judgePins(pinValues, {city, state}, pins);
  const phone =
    doubtIfSenders('phone', writtenPhones) ?? judgePhones(writtenPhones);
  const address = {
    ...completeAddress({name, ...lines, city, state, pin, phone}, pins),
    ...(location.kind === 'found' && location.point),
  };
  if (!holdsAddress(message, address, hasName)) {
    return {kind: 'no-address'};
  }
  const spans = messageSpans(text, message, address.doubts);
  return {kind: 'address', address, spans, location, codRupees};
}
