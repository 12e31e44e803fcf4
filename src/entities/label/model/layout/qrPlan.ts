import type {Address} from '@/entities/address/model/address';
import type {QrMark} from '@/shared/drawing/drawing';
import {qrModulesFor} from '@/shared/drawing/qrCode';
import type {LabelKit} from '../labelKit';
import {addressUrlChoices, pointUrl} from '../mapUrl';

/** Smaller modules stop scanning once ink spreads and a camera blurs. */
const MIN_MODULE_MM = 0.42;
/** On thermal paper a module is whole dots: four if there is room, else three. */
const MIN_MODULE_DOTS = [4, 3];
/** The sizes that a code falls back to when the address needs more room. */
const FALLBACK_MODULES = [41, 33];
const QUIET_ZONE_MODULES = 4;

export interface QrPlan {
  url: string;
  sideMm: number;
  /** The blank margin that a scanner needs around the code. */
  quietMm: number;
}

/** What the code could link to, best first. Empty if the label has no code. */
export function qrUrlsFor(address: Address, kit: LabelKit): string[] {
  const {qrMode, shopLocation} = kit.options;
  if (qrMode === 'receiver') {
    return addressUrlChoices(address, kit.pinDirectory);
  }
  return qrMode === 'shop' && shopLocation ? [pointUrl(shopLocation)] : [];
}

/** The codes worth trying on a label, from the best to the smallest. */
export function qrPlansFor(
  urls: string[],
  maxSideMm: number,
  dotMm?: number,
): QrPlan[] {
  function planWithin(sideMm: number, mostModules: number): QrPlan[] {
    const url = urls.find(each => qrModulesFor(each) <= mostModules);
    if (url === undefined || sideMm > maxSideMm) {
      return [];
    }
    const modules = qrModulesFor(url);
    const moduleMm = dotMm
      ? Math.floor(Math.round(sideMm / dotMm) / modules) * dotMm
      : sideMm / modules;
    const quietMm = QUIET_ZONE_MODULES * moduleMm;
    return [{url, sideMm: modules * moduleMm, quietMm}];
  }

  const minModulesMm = dotMm
    ? MIN_MODULE_DOTS.map(dots => dots * dotMm)
    : [MIN_MODULE_MM];
  return minModulesMm.flatMap(moduleMm => [
    ...planWithin(maxSideMm, maxSideMm / moduleMm),
    ...FALLBACK_MODULES.flatMap(count => planWithin(count * moduleMm, count)),
  ]);
}

/** The width or height that a code keeps clear of text. */
export function qrClearanceMm(qr: QrPlan | null): number {
  return qr ? qr.sideMm + qr.quietMm : 0;
}

/** The code with its top right corner here, if there is one. */
export function qrMarks(
  qr: QrPlan | null,
  rightMm: number,
  yMm: number,
): QrMark[] {
  if (!qr) {
    return [];
  }
  const size = {widthMm: qr.sideMm, heightMm: qr.sideMm};
  return [{kind: 'qr', text: qr.url, xMm: rightMm - qr.sideMm, yMm, ...size}];
}
