import {printableBox} from '@/entities/sheet/model/inkArea';
import type {PageSize} from '@/entities/sheet/model/sheet';
import type {Box} from '@/shared/drawing/drawing';
import {shiftMarks} from '@/shared/drawing/marks';
import {
  setLine,
  textWidthMm,
  type TextStyle,
} from '@/shared/drawing/text/setLine';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {hasMeasuringLines, trueReadings} from '../measuringLines';
import {centredRect, centreOf} from './guides';
import type {Note} from './placeNotes';
import {drawRuler, RULER_LENGTH_MM} from './ruler';

/** What the test page says, in the app's language. */
export interface TestPageWords {
  top: string;
  sheetName: string;
  /** The label size and the correction in force, a line each. */
  facts: string[];
  howToMeasure: string[];
  aboutRuler: string;
}

const HEADING: TextStyle = {sizePt: 13, weight: 'bold'};
const BODY: TextStyle = {sizePt: 10, weight: 'regular'};
const LINE_PITCH_MM = 6.5;
const INSET_FROM_LINES_MM = 4;
const UPRIGHT_RULER_ROOM_MM = 11;

const ARROW_MM = 3.5;
/** A drawing holds no triangles, so the arrow is a stack of widening strips. */
const ARROW_STRIPS = 35;

/** Inside the measuring lines, which no note may touch. */
function legendArea(page: PageSize): Box {
  if (!hasMeasuringLines(page)) {
    return printableBox(page);
  }
  const {A, B, C, D} = trueReadings(page);
  return {
    xMm: A + INSET_FROM_LINES_MM,
    yMm: C + INSET_FROM_LINES_MM,
    widthMm: B - A - 2 * INSET_FROM_LINES_MM,
    heightMm: D - C - 2 * INSET_FROM_LINES_MM,
  };
}

/** In the corner that every reading starts from. */
export function topNote(
  typesetter: Typesetter,
  page: PageSize,
  word: string,
): Note {
  const stripMm = ARROW_MM / ARROW_STRIPS;
  const arrow = Array.from({length: ARROW_STRIPS}, (_, strip) => {
    const downMm = (strip + 1) * stripMm;
    const centre = {xMm: ARROW_MM / 2, yMm: downMm - ARROW_MM - stripMm};
    return centredRect(centre, downMm, 2 * stripMm);
  });
  const text = setLine(typesetter, word, HEADING, {
    xMm: ARROW_MM + 1,
    baselineMm: 0,
  });
  const corner = printableBox(page);
  return {
    marks: shiftMarks(
      [...arrow, ...text],
      corner.xMm + 1,
      corner.yMm + ARROW_MM + 1,
    ),
    slides: 'right',
  };
}

function textNotes(typesetter: Typesetter, area: Box, lines: string[]): Note[] {
  return lines.map((text, index) => {
    const style = index === 0 ? HEADING : BODY;
    const roomMm = area.widthMm - 1;
    const fit = Math.min(1, roomMm / textWidthMm(typesetter, text, style));
    const marks = setLine(
      typesetter,
      text,
      {...style, sizePt: style.sizePt * fit},
      {
        xMm: centreOf(area).xMm,
        baselineMm: area.yMm + (index + 1) * LINE_PITCH_MM,
        align: 'centre',
      },
    );
    return {marks, slides: 'down'};
  });
}

function textOverRuler(
  typesetter: Typesetter,
  area: Box,
  lines: string[],
): Note[] {
  const xMm = centreOf(area).xMm - RULER_LENGTH_MM / 2;
  const yMm = area.yMm + (lines.length + 0.5) * LINE_PITCH_MM;
  return [
    ...textNotes(typesetter, area, lines),
    {
      marks: shiftMarks(drawRuler(typesetter, 'level'), xMm, yMm),
      slides: 'down',
    },
  ];
}

function textBesideRuler(
  typesetter: Typesetter,
  area: Box,
  lines: string[],
): Note[] {
  const yMm = centreOf(area).yMm - RULER_LENGTH_MM / 2;
  const textArea = {
    ...area,
    xMm: area.xMm + UPRIGHT_RULER_ROOM_MM,
    widthMm: area.widthMm - UPRIGHT_RULER_ROOM_MM,
  };
  return [
    {
      marks: shiftMarks(drawRuler(typesetter, 'upright'), area.xMm, yMm),
      slides: 'right',
    },
    ...textNotes(typesetter, textArea, lines),
  ];
}

/** The page's text, with the ruler whichever way it fits. */
export function legendNotes(
  typesetter: Typesetter,
  page: PageSize,
  words: TestPageWords,
): Note[] {
  const area = legendArea(page);
  const lines = [
    words.sheetName,
    ...words.facts,
    ...(hasMeasuringLines(page) ? words.howToMeasure : []),
  ];
  if (area.widthMm >= RULER_LENGTH_MM) {
    return textOverRuler(typesetter, area, [...lines, words.aboutRuler]);
  }
  if (area.heightMm >= RULER_LENGTH_MM) {
    return textBesideRuler(typesetter, area, [...lines, words.aboutRuler]);
  }
  return textNotes(typesetter, area, lines);
}
