import {TextColumn, type Phrase} from '@/shared/drawing/text/textColumn';
import {drawPaymentBox} from './paymentBox';
import {qrClearanceMm, qrMarks} from './qrPlan';
import {
  addAddress,
  addNote,
  phoneText,
  standOut,
  type ReceiverPlan,
  type SetReceiver,
} from './receiver';

/** A multiple of the address's type size. */
const PIN_SIZE = 1.25;

/** For sheet labels: the text flows around a QR code in the top right corner. */
export function setWideReceiver(plan: ReceiverPlan): SetReceiver {
  const {typesetter, room, address, qr, sizePt} = plan;
  const cornerMm = qrClearanceMm(qr);
  const column = new TextColumn(typesetter, {
    widthAt: topMm => room.widthMm - (topMm < cornerMm ? cornerMm : 0),
  });
  const box = drawPaymentBox(typesetter, plan.parcel, sizePt, column.widthMm);
  column.skip(box.heightMm);

  const pin: Phrase = {
    text: address.pin,
    style: standOut(plan, PIN_SIZE),
    separator: ' ',
  };
  const phone: Phrase = {
    text: phoneText(address),
    style: {sizePt, weight: 'regular'},
    separator: ' · ',
  };
  if (plan.flow === 'own-lines') {
    addAddress(column, plan, [pin]);
    column.addParagraph([phone]);
  } else {
    addAddress(column, plan, [pin, phone]);
  }
  addNote(column, plan);

  return {
    marks: [...box.marks, ...column.marks, ...qrMarks(qr, room.widthMm, 0)],
    heightMm: Math.max(column.heightMm, cornerMm),
    brokePhrase: column.brokePhrase,
  };
}
