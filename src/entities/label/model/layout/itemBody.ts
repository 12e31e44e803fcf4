import type {Size} from '@/shared/drawing/drawing';
import {shiftMarks} from '@/shared/drawing/marks';
import {TextColumn} from '@/shared/drawing/text/textColumn';
import type {ItemLabel, ItemTextPosition} from '../label';
import type {LabelKit} from '../labelKit';
import {atLargestSize, withLeastCut} from './fitting';
import {MIN_ADDRESS_PT} from './labelFormat';
import type {LabelPart} from './labelPart';

/** The share of the spare height that goes above the text. */
const SHARE_ABOVE: Record<ItemTextPosition, number> = {
  top: 0,
  centre: 0.5,
  bottom: 1,
};

/** Large type that runs right up to the label's rim looks cramped. */
const SIDE_SPACE_SHARE = 0.04;

/** Text at the seller's size. What is too big wraps at its spaces and shrinks. */
export function setItemBody(
  {text}: ItemLabel,
  room: Size,
  {typesetter, options}: LabelKit,
): LabelPart {
  const range = {minPt: MIN_ADDRESS_PT, maxPt: options.itemTextPt};
  const sideMm = room.widthMm * SIDE_SPACE_SHARE;

  function set(shown: string, sizePt: number): TextColumn {
    const column = new TextColumn(typesetter, {
      widthAt: () => room.widthMm - 2 * sideMm,
      align: 'centre',
    });
    column.addText(shown, {sizePt, weight: 'bold'});
    return column;
  }

  function ifItFits(column: TextColumn): TextColumn | null {
    return column.heightMm <= room.heightMm ? column : null;
  }

  function withWholeWords(sizePt: number): TextColumn | null {
    const column = set(text, sizePt);
    return column.brokeWord ? null : ifItFits(column);
  }

  const whole =
    atLargestSize(range, withWholeWords) ??
    atLargestSize(range, sizePt => ifItFits(set(text, sizePt)));
  const {marks, heightMm} =
    whole ??
    withLeastCut([text], cut => ifItFits(set(cut(text), range.minPt))) ??
    set(text, range.minPt);

  const spareMm = Number.isFinite(room.heightMm) ? room.heightMm - heightMm : 0;
  const topMm = Math.max(spareMm, 0) * SHARE_ABOVE[options.itemTextPos];
  return {
    marks: shiftMarks(marks, sideMm, topMm),
    heightMm: topMm + heightMm,
    warnings: whole ? [] : [{kind: 'overflow'}],
  };
}
