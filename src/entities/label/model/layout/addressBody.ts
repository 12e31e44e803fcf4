import type {Size} from '@/shared/drawing/drawing';
import {cleanText} from '@/shared/drawing/text/cleanText';
import type {AddressLabel} from '../label';
import {addressTexts, type LabelKit} from '../labelKit';
import type {LabelWarning} from '../labelWarning';
import {cutAddress, FLOWS, withoutImpliedState} from './addressPhrases';
import {atLargestSize, withLeastCut} from './fitting';
import type {LabelFormat} from './labelFormat';
import {labelPart, type LabelPart} from './labelPart';
import {qrPlansFor, qrUrlsFor} from './qrPlan';
import type {ReceiverPlan, SetReceiver} from './receiver';
import {setTallReceiver} from './tallReceiver';
import {setWideReceiver} from './wideReceiver';

const DESIGNS = {wide: setWideReceiver, tall: setTallReceiver};

/**
 * Text shrinks this far to keep its phrases whole. On a small label that is all
 * the way to 7 pt. On a large one, a single long line cannot make everything tiny.
 */
const MOST_SHRINKAGE_PT = 3;

type Fitted = SetReceiver & {sizePt: number};

function setIfItFits(plan: ReceiverPlan, format: LabelFormat): Fitted | null {
  const set = DESIGNS[format.design](plan);
  const fits = set.heightMm <= plan.room.heightMm;
  return fits ? {...set, sizePt: plan.sizePt} : null;
}

function setAtBestSize(plan: ReceiverPlan, format: LabelFormat): Fitted | null {
  const setAt = (sizePt: number): Fitted | null =>
    setIfItFits({...plan, sizePt}, format);
  const largest = atLargestSize(format.address, setAt);
  if (!largest?.brokePhrase) {
    return largest;
  }
  const maxPt = largest.sizePt;
  const minPt = Math.max(maxPt - MOST_SHRINKAGE_PT, format.address.minPt);
  const whole = atLargestSize({minPt, maxPt}, sizePt => {
    const set = setAt(sizePt);
    return set?.brokePhrase ? null : set;
  });
  return whole ?? largest;
}

function setWhole(plans: ReceiverPlan[], format: LabelFormat): Fitted | null {
  for (const plan of plans) {
    for (const flow of FLOWS) {
      const set = setAtBestSize({...plan, flow}, format);
      if (set) {
        return set;
      }
    }
  }
  return null;
}

/** Cuts the note, then the state, and only then the rest of the address. */
function setCut(plan: ReceiverPlan, format: LabelFormat): SetReceiver {
  const {note} = plan;
  const address = withoutImpliedState(plan.address);
  const withoutNote = {...plan, note: ''};
  return (
    withLeastCut([note], cut =>
      setIfItFits({...plan, note: cut(note)}, format),
    ) ??
    withLeastCut(addressTexts(address), cut =>
      setIfItFits({...withoutNote, address: cutAddress(address, cut)}, format),
    ) ??
    DESIGNS[format.design](withoutNote)
  );
}

/**
 * Fits the receiver into a room. As room runs out the type shrinks, the lines
 * run on, the QR code shrinks, the QR code goes, and only then is text cut.
 */
export function setAddressBody(
  label: AddressLabel,
  room: Size & {dotMm?: number},
  format: LabelFormat,
  kit: LabelKit,
): LabelPart {
  const tightest: ReceiverPlan = {
    typesetter: kit.typesetter,
    room,
    address: label.snapshot,
    parcel: label,
    note: cleanText(label.note ?? ''),
    qr: null,
    flow: 'at-words',
    sizePt: format.address.minPt,
  };
  const urls = qrUrlsFor(label.snapshot, kit);
  const qrPlans = qrPlansFor(urls, format.qrSideMm, room.dotMm);
  const plansWithQr = qrPlans.map(qr => ({...tightest, qr}));
  const withQr = setWhole(plansWithQr, format);
  if (withQr) {
    return labelPart(withQr);
  }
  const lostQr: LabelWarning[] = urls.length > 0 ? [{kind: 'qr-left-out'}] : [];
  const withoutQr = setWhole([tightest], format);
  return withoutQr
    ? labelPart(withoutQr, lostQr)
    : labelPart(setCut(tightest, format), [{kind: 'overflow'}, ...lostQr]);
}
