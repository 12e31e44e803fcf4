import type {AddressText} from '@/entities/address/model/address';
import {MM_PER_PT, type PictureMark} from '@/shared/drawing/drawing';
import {filledRect, shiftMarks} from '@/shared/drawing/marks';
import type {Picture} from '@/shared/drawing/picture';
import type {TextStyle} from '@/shared/drawing/text/setLine';
import {TextColumn, type Phrase} from '@/shared/drawing/text/textColumn';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {formatPhone} from '@/shared/lib/format';
import {addressTexts, type LabelKit} from '../labelKit';
import {
  cutAddress,
  linePhrases,
  withoutImpliedState,
  type Flow,
} from './addressPhrases';
import {atLargestSize, withLeastCut} from './fitting';
import {RULE_MM, type LabelFormat} from './labelFormat';
import {EMPTY_PART, labelPart, type LabelPart} from './labelPart';

/** In ems of the From text. */
const MEASURES = {
  wide: {logoHeight: 2.3, logoGap: 0.55, ruleGap: 0.25},
  tall: {logoHeight: 3.6, logoGap: 0.8, ruleGap: 0.6},
};
/** A wide logo gets lower rather than take more of the footer than this. */
const MOST_LOGO_SHARE = 0.24;

interface FromRoom {
  typesetter: Typesetter;
  widthMm: number;
  format: LabelFormat;
}

function setFrom(
  from: AddressText,
  {typesetter, widthMm}: FromRoom,
  sizePt: number,
  flow: Flow,
): TextColumn {
  const style: TextStyle = {sizePt, weight: 'regular'};
  const details: Phrase[] = [
    ...linePhrases(
      [from.line1, from.line2, from.city, from.state],
      style,
      flow,
    ),
    {text: from.pin, style, separator: ' '},
    {text: formatPhone(from.phone), style, separator: ' · '},
  ];
  const column = new TextColumn(typesetter, {widthAt: () => widthMm});
  const heading: Phrase = {
    text: `From: ${from.name}`,
    style: {sizePt, weight: 'bold'},
    separator: '',
  };
  const paragraphs =
    flow === 'own-lines' ? [[heading], details] : [[heading, ...details]];
  paragraphs.forEach(phrases => column.addParagraph(phrases));
  return column;
}

function within(lineCount: number, column: TextColumn): TextColumn | null {
  return column.lineCount <= lineCount ? column : null;
}

/** Takes as few lines as it can, to leave them for the receiver. */
function fitFrom(from: AddressText, room: FromRoom): LabelPart {
  const {from: range, fromLineCounts} = room.format;
  const brief = withoutImpliedState(from);
  for (const lineCount of fromLineCounts) {
    for (const version of [from, brief]) {
      const column = atLargestSize(range, sizePt =>
        within(lineCount, setFrom(version, room, sizePt, 'own-lines')),
      );
      if (column) {
        return labelPart(column);
      }
    }
  }
  const setTightly = (version: AddressText): TextColumn | null =>
    within(
      Math.max(...fromLineCounts),
      setFrom(version, room, range.minPt, 'at-words'),
    );
  const whole = setTightly(brief);
  if (whole) {
    return labelPart(whole);
  }
  const shortened = withLeastCut(addressTexts(brief), cut =>
    setTightly(cutAddress(brief, cut)),
  );
  return labelPart(shortened ?? EMPTY_PART, [{kind: 'from-shortened'}]);
}

function logoWithin(
  picture: Picture,
  mostWidthMm: number,
  mostHeightMm: number,
): PictureMark {
  const {widthPx, heightPx} = picture;
  const mmPerPx = Math.min(mostWidthMm / widthPx, mostHeightMm / heightPx);
  const size = {widthMm: widthPx * mmPerPx, heightMm: heightPx * mmPerPx};
  return {kind: 'picture', picture, xMm: 0, yMm: 0, ...size};
}

/** A rule, and under it the logo beside the From address. */
export function setFooter(
  widthMm: number,
  format: LabelFormat,
  {typesetter, options}: LabelKit,
): LabelPart {
  const emMm = format.from.maxPt * MM_PER_PT;
  const {logoHeight, logoGap, ruleGap} = MEASURES[format.design];
  const logo =
    options.logo &&
    logoWithin(options.logo, widthMm * MOST_LOGO_SHARE, logoHeight * emMm);
  const indentMm = logo ? logo.widthMm + logoGap * emMm : 0;
  const from =
    options.from && addressTexts(options.from).some(Boolean)
      ? fitFrom(options.from, {typesetter, widthMm: widthMm - indentMm, format})
      : EMPTY_PART;

  const rowMm = Math.max(from.heightMm, logo?.heightMm ?? 0);
  if (rowMm === 0) {
    return from;
  }
  const gapMm = ruleGap * emMm;
  const middleMm = 2 * gapMm + RULE_MM + rowMm / 2;
  return {
    marks: [
      filledRect({xMm: 0, yMm: gapMm, widthMm, heightMm: RULE_MM}),
      ...(logo ? [{...logo, yMm: middleMm - logo.heightMm / 2}] : []),
      ...shiftMarks(from.marks, indentMm, middleMm - from.heightMm / 2),
    ],
    heightMm: middleMm + rowMm / 2,
    warnings: from.warnings,
  };
}
