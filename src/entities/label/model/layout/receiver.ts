import type {AddressText} from '@/entities/address/model/address';
import type {Mark, Size} from '@/shared/drawing/drawing';
import {shrunkToWidth, type TextStyle} from '@/shared/drawing/text/setLine';
import type {Phrase, TextColumn} from '@/shared/drawing/text/textColumn';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {formatPhone} from '@/shared/lib/format';
import {linePhrases, wordPhrases, type Flow} from './addressPhrases';
import {MIN_ADDRESS_PT} from './labelFormat';
import type {Parcel} from './paymentBox';
import type {QrPlan} from './qrPlan';

/** Multiples of the address's type size. */
const NAME_SIZE = 1.35;
const LEAST_BOLD_SIZE = 1.1;
const SMALL_PRINT_SIZE = 0.65;

/** One way to set the receiver's part of a label, which may or may not fit. */
export interface ReceiverPlan {
  typesetter: Typesetter;
  room: Size;
  address: AddressText;
  parcel: Parcel;
  note: string;
  qr: QrPlan | null;
  flow: Flow;
  sizePt: number;
}

export interface SetReceiver {
  marks: Mark[];
  heightMm: number;
  /** A line had to break somewhere other than at a comma. */
  brokePhrase: boolean;
}

export function phoneText({phone}: AddressText): string {
  return phone && `Ph ${formatPhone(phone)}`;
}

export function smallPrint(addressPt: number): TextStyle {
  const sizePt = Math.max(addressPt * SMALL_PRINT_SIZE, MIN_ADDRESS_PT);
  return {sizePt, weight: 'regular'};
}

/** Bold and larger than the address. A crowded label gives up most of the extra size. */
export function standOut(plan: ReceiverPlan, size: number): TextStyle {
  const multiple = plan.flow === 'at-words' ? LEAST_BOLD_SIZE : size;
  return {sizePt: plan.sizePt * multiple, weight: 'bold'};
}

function addName(column: TextColumn, plan: ReceiverPlan): void {
  const {name} = plan.address;
  const style = shrunkToWidth(
    plan.typesetter,
    name,
    standOut(plan, NAME_SIZE),
    {
      widthMm: column.widthMm,
      leastPt: plan.sizePt * LEAST_BOLD_SIZE,
    },
  );
  column.addParagraph(wordPhrases(name, style));
}

/** The name, the street and the town, with `ending` following on from the state. */
export function addAddress(
  column: TextColumn,
  plan: ReceiverPlan,
  ending: Phrase[] = [],
): void {
  const {line1, line2, city} = plan.address;
  const state = plan.address.state === city ? '' : plan.address.state;
  const phrasesOf = (...lines: string[]): Phrase[] =>
    linePhrases(lines, {sizePt: plan.sizePt, weight: 'regular'}, plan.flow);

  addName(column, plan);
  if (plan.flow !== 'own-lines') {
    column.addParagraph([...phrasesOf(line1, line2, city, state), ...ending]);
    return;
  }
  column.addParagraph(phrasesOf(line1));
  column.addParagraph(phrasesOf(line2));
  column.addParagraph([...phrasesOf(city, state), ...ending]);
}

export function addNote(column: TextColumn, plan: ReceiverPlan): void {
  if (plan.note) {
    const style = smallPrint(plan.sizePt);
    column.addParagraph(wordPhrases(`Note: ${plan.note}`, style));
  }
}
