import {
  MM_PER_PT,
  type Drawing,
  type Mark,
  type Size,
} from '@/shared/drawing/drawing';
import {frame, shiftMarks} from '@/shared/drawing/marks';
import {cleanText} from '@/shared/drawing/text/cleanText';
import {
  shrunkToWidth,
  textWidthMm,
  type TextStyle,
} from '@/shared/drawing/text/setLine';
import {setParagraph} from '@/shared/drawing/text/setParagraph';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {formatRupees} from '@/shared/lib/format';
import type {AddressLabel, Payment} from '../label';
import {MIN_ADDRESS_PT, RULE_MM} from './labelFormat';

/** Sizes and spaces, as multiples of the address's type size. */
const PAYMENT_SIZE = 1.1;
const ORDER_SIZE = 0.7;
const SIDE_PADDING = 0.4;
const TOP_PADDING = 0.2;
const SPACE_BELOW = 0.3;
/** Holds the largest amount at the smallest size. */
const LEAST_TEXT_WIDTH_MM = 18;
/** Left blank after "COD ₹" when the amount is to be written by hand. */
const HANDWRITING = {widthMm: 18, heightMm: 6, widthEm: 4};
const NAMES_ITSELF = /^order\b/i;

export type Parcel = Pick<AddressLabel, 'payment' | 'orderRef'>;

function paymentText(payment?: Payment): string {
  if (!payment) {
    return '';
  }
  if (payment.kind === 'prepaid') {
    return 'PREPAID';
  }
  return `COD ${payment.rupees === null ? '₹' : formatRupees(payment.rupees)}`;
}

function blankFor({payment}: Parcel, sizePt: number): Size {
  if (payment?.kind !== 'cod' || payment.rupees !== null) {
    return {widthMm: 0, heightMm: 0};
  }
  const {widthMm, heightMm, widthEm} = HANDWRITING;
  return {widthMm: Math.max(widthMm, widthEm * sizePt * MM_PER_PT), heightMm};
}

function orderText(orderRef = ''): string {
  const reference = cleanText(orderRef);
  return !reference || NAMES_ITSELF.test(reference)
    ? reference
    : `Order ${reference}`;
}

function centredIn(heightMm: number, text: Drawing, xMm = 0): Mark[] {
  return shiftMarks(text.marks, xMm, (heightMm - text.heightMm) / 2);
}

function level(left: Drawing, right: Drawing): Drawing {
  const heightMm = Math.max(left.heightMm, right.heightMm);
  const marks = [left, right].flatMap(text => centredIn(heightMm, text));
  return {widthMm: left.widthMm, heightMm, marks};
}

function stacked(upper: Drawing, lower: Drawing): Drawing {
  return {
    widthMm: upper.widthMm,
    heightMm: upper.heightMm + lower.heightMm,
    marks: [...upper.marks, ...shiftMarks(lower.marks, 0, upper.heightMm)],
  };
}

/** The order goes at the far end of the payment's line, or under it if it must. */
function setContents(
  typesetter: Typesetter,
  parcel: Parcel,
  sizePt: number,
  widthMm: number,
): Drawing {
  const payment = paymentText(parcel.payment);
  const order = orderText(parcel.orderRef);
  const bold = shrunkToWidth(
    typesetter,
    payment,
    {sizePt: sizePt * PAYMENT_SIZE, weight: 'bold'},
    {widthMm, leastPt: MIN_ADDRESS_PT},
  );
  const small: TextStyle = {
    sizePt: Math.max(sizePt * ORDER_SIZE, MIN_ADDRESS_PT),
    weight: 'regular',
  };
  const oneLineMm =
    textWidthMm(typesetter, payment, bold) +
    blankFor(parcel, sizePt).widthMm +
    small.sizePt * MM_PER_PT +
    textWidthMm(typesetter, order, small);

  const first = setParagraph(typesetter, payment, bold, widthMm);
  return payment && oneLineMm <= widthMm
    ? level(first, setParagraph(typesetter, order, small, widthMm, 'right'))
    : stacked(first, setParagraph(typesetter, order, small, widthMm));
}

/**
 * COD or Prepaid and the order reference, boxed, with the space under the box.
 * The box grows to hold them whole. With neither, the drawing has no height.
 */
export function drawPaymentBox(
  typesetter: Typesetter,
  parcel: Parcel,
  sizePt: number,
  roomMm: number,
): Drawing {
  const emMm = sizePt * MM_PER_PT;
  const sideMm = SIDE_PADDING * emMm;
  const widthMm = Math.max(roomMm, LEAST_TEXT_WIDTH_MM + 2 * sideMm);
  const text = setContents(typesetter, parcel, sizePt, widthMm - 2 * sideMm);
  if (text.heightMm === 0) {
    return {widthMm, heightMm: 0, marks: []};
  }
  const heightMm = Math.max(
    text.heightMm + 2 * TOP_PADDING * emMm,
    blankFor(parcel, sizePt).heightMm,
  );
  return {
    widthMm,
    heightMm: heightMm + SPACE_BELOW * emMm,
    marks: [
      ...frame({xMm: 0, yMm: 0, widthMm, heightMm}, RULE_MM),
      ...centredIn(heightMm, text, sideMm),
    ],
  };
}
