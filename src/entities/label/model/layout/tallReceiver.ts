import {MM_PER_PT, type Drawing} from '@/shared/drawing/drawing';
import {shiftMarks} from '@/shared/drawing/marks';
import {shrunkToWidth, type TextStyle} from '@/shared/drawing/text/setLine';
import {TextColumn} from '@/shared/drawing/text/textColumn';
import {MIN_ADDRESS_PT} from './labelFormat';
import {drawPaymentBox} from './paymentBox';
import {qrClearanceMm, qrMarks} from './qrPlan';
import {
  addAddress,
  addNote,
  phoneText,
  smallPrint,
  type ReceiverPlan,
  type SetReceiver,
} from './receiver';

/** Multiples of the address's type size. */
const PIN_SIZE = 2;
const SPACE_BEFORE_TO = 0.3;
/** Beside a QR code there is height to spare, however small the address is set. */
const PT_PER_QR_MM = 0.6;
/** Smaller labels have no room to spare for the words "To" and "PIN". */
const MIN_CAPTIONED_SIDE_MM = 80;

function hasCaptions({room}: ReceiverPlan): boolean {
  return Math.min(room.widthMm, room.heightMm) >= MIN_CAPTIONED_SIDE_MM;
}

/** The PIN over the phone number, standing level with the foot of the QR code. */
function drawPinRow(plan: ReceiverPlan): Drawing {
  const {typesetter, room, address, qr} = plan;
  const {sideMm = 0, quietMm = 0} = qr ?? {};
  const sizePt = Math.max(plan.sizePt, Math.round(sideMm * PT_PER_QR_MM));
  const widthMm = room.widthMm - qrClearanceMm(qr);
  const column = new TextColumn(typesetter, {widthAt: () => widthMm});

  function addOnOneLine(text: string, style: TextStyle): void {
    const line = {widthMm, leastPt: MIN_ADDRESS_PT};
    column.addText(text, shrunkToWidth(typesetter, text, style, line));
  }

  if (address.pin && hasCaptions(plan)) {
    column.addText('PIN', smallPrint(sizePt));
  }
  addOnOneLine(address.pin, {sizePt: sizePt * PIN_SIZE, weight: 'bold'});
  addOnOneLine(phoneText(address), {sizePt, weight: 'regular'});

  const footMm = Math.max(column.heightMm, quietMm + sideMm);
  return {
    widthMm: room.widthMm,
    heightMm: footMm + quietMm,
    marks: [
      ...shiftMarks(column.marks, 0, footMm - column.heightMm),
      ...qrMarks(qr, room.widthMm, footMm - sideMm),
    ],
  };
}

/** For large labels and receipts: the address, then the PIN beside the QR code. */
export function setTallReceiver(plan: ReceiverPlan): SetReceiver {
  const {typesetter, room, sizePt} = plan;
  const column = new TextColumn(typesetter, {widthAt: () => room.widthMm});
  const box = drawPaymentBox(typesetter, plan.parcel, sizePt, room.widthMm);
  column.skip(box.heightMm);
  if (hasCaptions(plan)) {
    column.skip(box.heightMm > 0 ? SPACE_BEFORE_TO * sizePt * MM_PER_PT : 0);
    column.addText('To', smallPrint(sizePt));
  }
  addAddress(column, plan);
  addNote(column, plan);

  // On a label the row stands at the foot, so a sorter finds every PIN in one place.
  const pinRow = drawPinRow(plan);
  const neededMm = column.heightMm + pinRow.heightMm;
  const heightMm = Number.isFinite(room.heightMm)
    ? Math.max(neededMm, room.heightMm)
    : neededMm;
  return {
    marks: [
      ...box.marks,
      ...column.marks,
      ...shiftMarks(pinRow.marks, 0, heightMm - pinRow.heightMm),
    ],
    heightMm,
    brokePhrase: column.brokePhrase,
  };
}
