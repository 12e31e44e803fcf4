import {cacheByObject} from '@/shared/drawing/cache';
import type {Box, Mark, Size} from '@/shared/drawing/drawing';
import {inkBox, shiftMarks, transformMarks} from '@/shared/drawing/marks';
import {cleanText} from '@/shared/drawing/text/cleanText';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import type {Label} from '../label';
import {addressTexts, labelTexts, type LabelKit} from '../labelKit';
import type {LabelWarning} from '../labelWarning';
import {setAddressBody} from './addressBody';
import {setFooter} from './footer';
import {setItemBody} from './itemBody';
import type {LabelFormat} from './labelFormat';
import {EMPTY_PART, type LabelPart} from './labelPart';

const ROUNDING_ERROR = 1e-6;
/** Mukta has all of ASCII, so only other text needs checking. */
const BEYOND_ASCII = /[^ -~]/;
const SYMBOL = /\p{Symbol}/gu;

/** Where a label's ink may go, and how it is set there. */
export interface LabelSpace {
  /** Its height is Infinity on receipt paper. */
  area: Box;
  format: LabelFormat;
  hasFooter: boolean;
  /** The size of a thermal printer's dot. */
  dotMm?: number;
}

const footersOf = cacheByObject<LabelKit, Map<string, LabelPart>>(
  () => new Map(),
);

/** Every label of one size has the same footer, so it is set once. */
function footerFor({area, format}: LabelSpace, kit: LabelKit): LabelPart {
  const footers = footersOf(kit);
  const size = `${area.widthMm} ${area.heightMm}`;
  const footer = footers.get(size) ?? setFooter(area.widthMm, format, kit);
  footers.set(size, footer);
  return footer;
}

/** Emoji are dropped quietly, unless they are all that a text has. */
function missingGlyphs(
  texts: string[],
  typesetter: Typesetter,
): LabelWarning[] {
  const missing = texts
    .filter(text => BEYOND_ASCII.test(text))
    .flatMap(text =>
      cleanText(text)
        ? typesetter.regular(text).missing
        : (text.match(SYMBOL) ?? []),
    );
  const letters = [...new Set(missing)];
  return letters.length > 0 ? [{kind: 'missing-glyph', letters}] : [];
}

/** The last resort, when even the parts that are never cut are too big: scale it all. */
function squeezeInto(room: Size, part: LabelPart): LabelPart {
  const ink = inkBox(part.marks);
  if (!ink) {
    return part;
  }
  const scale = Math.min(
    room.widthMm / (ink.xMm + ink.widthMm),
    room.heightMm / part.heightMm,
  );
  if (scale >= 1 - ROUNDING_ERROR) {
    return part;
  }
  const shrink = {scaleX: scale, scaleY: scale, shiftXmm: 0, shiftYmm: 0};
  // A QR code made smaller would no longer scan.
  const marks = part.marks.filter(({kind}) => kind !== 'qr');
  const lostQr: LabelWarning[] =
    marks.length < part.marks.length ? [{kind: 'qr-left-out'}] : [];
  const others = part.warnings.filter(({kind}) => kind !== 'overflow');
  return {
    marks: scale > 0 ? transformMarks(marks, shrink) : [],
    heightMm: part.heightMm * scale,
    warnings: [{kind: 'overflow'}, ...lostQr, ...others],
  };
}

function withQrOnDots(marks: Mark[], dotMm: number): Mark[] {
  const onDot = (mm: number): number => Math.round(mm / dotMm) * dotMm;
  return marks.map(mark =>
    mark.kind === 'qr'
      ? {...mark, xMm: onDot(mark.xMm), yMm: onDot(mark.yMm)}
      : mark,
  );
}

/** The body with the footer at its foot, placed in the space's area. */
export function composeLabel(
  label: Label,
  space: LabelSpace,
  kit: LabelKit,
): LabelPart {
  const {area, format, hasFooter, dotMm} = space;
  const footer = hasFooter ? footerFor(space, kit) : EMPTY_PART;
  const heightMm = area.heightMm - footer.heightMm;
  const room = {widthMm: area.widthMm, heightMm, dotMm};
  const body =
    label.kind === 'item'
      ? setItemBody(label, room, kit)
      : setAddressBody(label, room, format, kit);

  const footerTopMm = Number.isFinite(heightMm)
    ? Math.max(heightMm, body.heightMm)
    : body.heightMm;
  const {from} = kit.options;
  const fromTexts = hasFooter && from ? addressTexts(from) : [];
  const whole = squeezeInto(area, {
    marks: [...body.marks, ...shiftMarks(footer.marks, 0, footerTopMm)],
    heightMm: footerTopMm + footer.heightMm,
    warnings: [
      ...body.warnings,
      ...missingGlyphs([...labelTexts(label), ...fromTexts], kit.typesetter),
      ...footer.warnings,
    ],
  });
  const marks = shiftMarks(whole.marks, area.xMm, area.yMm);
  return {...whole, marks: dotMm ? withQrOnDots(marks, dotMm) : marks};
}
