import type {PageSize} from '@/entities/sheet/model/sheet';
import type {RectMark} from '@/shared/drawing/drawing';
import {setLine} from '@/shared/drawing/text/setLine';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {ACROSS, axisOf, trueReadings, type Letter} from '../measuringLines';
import {centredRect, centreOf} from './guides';
import type {Note} from './placeNotes';

const LINE_MM = 0.3;
const LINE_SHARE_OF_PAGE = 0.25;
const LETTER_STYLE = {sizePt: 18, weight: 'bold'} as const;
const LETTER_HEIGHT_MM = 4;
/** From a line to the middle of its letter. */
const LETTER_DISTANCE_MM = 4;

/** Midway along its edge, where paper that feeds askew shows its average error. */
export function measuringLine(page: PageSize, letter: Letter): RectMark {
  const atMm = trueReadings(page)[letter];
  const lengthMm = Math.min(page.pageWmm, page.pageHmm) * LINE_SHARE_OF_PAGE;
  return axisOf(letter) === ACROSS
    ? centredRect({xMm: atMm, yMm: page.pageHmm / 2}, LINE_MM, lengthMm)
    : centredRect({xMm: page.pageWmm / 2, yMm: atMm}, lengthMm, LINE_MM);
}

/** A line's letter, between the line and the nearest edge. */
export function letterNote(
  typesetter: Typesetter,
  page: PageSize,
  letter: Letter,
): Note {
  const axis = axisOf(letter);
  const outwardMm =
    letter === axis.near ? -LETTER_DISTANCE_MM : LETTER_DISTANCE_MM;
  const {xMm, yMm} = centreOf(measuringLine(page, letter));
  const baselineMm = yMm + LETTER_HEIGHT_MM / 2;
  const at =
    axis === ACROSS
      ? {xMm: xMm + outwardMm, baselineMm}
      : {xMm, baselineMm: baselineMm + outwardMm};
  return {
    marks: setLine(typesetter, letter, LETTER_STYLE, {...at, align: 'centre'}),
    slides: axis === ACROSS ? 'down' : 'right',
  };
}
