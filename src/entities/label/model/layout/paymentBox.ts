import {MM_PER_PT, type Drawing, type Mark} from '@/shared/drawing/drawing';
import {frame, shiftMarks} from '@/shared/drawing/marks';
import {
  setLine,
  shrunkToWidth,
  textWidthMm,
  type TextStyle,
} from '@/shared/drawing/text/setLine';
import {TextColumn} from '@/shared/drawing/text/textColumn';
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
/** From the middle of a capital letter down to its baseline. */
const HALF_CAPITAL_EM = 0.33;
const NAMES_ITSELF = /^order\b/i;

export type Parcel = Pick<AddressLabel, 'payment' | 'orderRef'>;

function paymentText(payment?: Payment): string {
  if (!payment) {
    return '';
  }
  return payment.kind === 'cod'
    ? `COD ${formatRupees(payment.rupees)}`
    : 'PREPAID';
}

function orderText(orderRef = ''): string {
  const reference = orderRef.trim();
  return !reference || NAMES_ITSELF.test(reference)
    ? reference
    : `Order ${reference}`;
}

/** The order goes at the far end of the payment's line, or under it if it must. */
function setContents(
  typesetter: Typesetter,
  parcel: Parcel,
  sizePt: number,
  widthMm: number,
): {marks: Mark[]; heightMm: number} {
  const column = new TextColumn(typesetter, {widthAt: () => widthMm});
  const payment = paymentText(parcel.payment);
  const bold: TextStyle = {sizePt: sizePt * PAYMENT_SIZE, weight: 'bold'};
  column.addText(payment, shrunkToWidth(typesetter, payment, bold, widthMm));

  const order = orderText(parcel.orderRef);
  const small: TextStyle = {
    sizePt: Math.max(sizePt * ORDER_SIZE, MIN_ADDRESS_PT),
    weight: 'regular',
  };
  const sideBySideMm =
    textWidthMm(typesetter, payment, bold) +
    small.sizePt * MM_PER_PT +
    textWidthMm(typesetter, order, small);
  if (!payment || sideBySideMm > widthMm) {
    column.addText(order, small);
    return column;
  }
  const {heightMm} = column;
  const orderMarks = setLine(typesetter, order, small, {
    xMm: widthMm,
    baselineMm: heightMm / 2 + HALF_CAPITAL_EM * small.sizePt * MM_PER_PT,
    align: 'right',
  });
  return {marks: [...column.marks, ...orderMarks], heightMm};
}

/**
 * COD or Prepaid and the order reference, boxed, with the space under the box.
 * The box grows to hold them whole. With neither, the drawing has no height.
 */
export function drawPaymentBox(
  typesetter: Typesetter,
  parcel: Parcel,
  sizePt: number,
  widthMm: number,
): Drawing {
  const emMm = sizePt * MM_PER_PT;
  const sideMm = SIDE_PADDING * emMm;
  const topMm = TOP_PADDING * emMm;
  const text = setContents(typesetter, parcel, sizePt, widthMm - 2 * sideMm);
  if (text.heightMm === 0) {
    return {widthMm, heightMm: 0, marks: []};
  }
  const heightMm = text.heightMm + 2 * topMm;
  return {
    widthMm,
    heightMm: heightMm + SPACE_BELOW * emMm,
    marks: [
      ...frame({xMm: 0, yMm: 0, widthMm, heightMm}, RULE_MM),
      ...shiftMarks(text.marks, sideMm, topMm),
    ],
  };
}
