import {cellOutlines} from '@/entities/sheet/model/cellOutlines';
import {cellBoxes} from '@/entities/sheet/model/cells';
import {applyCorrection} from '@/entities/sheet/model/correction';
import {printableBox, printableLines} from '@/entities/sheet/model/inkArea';
import type {Correction, SheetLayout} from '@/entities/sheet/model/sheet';
import type {Drawing} from '@/shared/drawing/drawing';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {hasMeasuringLines, LETTERS} from '../measuringLines';
import {breakLinesAround, crosshair} from './guides';
import {legendNotes, topNote, type TestPageWords} from './legend';
import {letterNote, measuringLine} from './letteredLines';
import {placeNotes} from './placeNotes';

export interface TestPage {
  sheet: SheetLayout;
  correction: Correction;
  words: TestPageWords;
}

export function drawTestPage(
  {sheet, correction, words}: TestPage,
  typesetter: Typesetter,
): Drawing {
  const cells = cellBoxes(sheet);
  const crosshairs = printableLines(sheet, cells.flatMap(crosshair));
  const letters = hasMeasuringLines(sheet) ? LETTERS : [];
  const lines = letters.map(letter => measuringLine(sheet, letter));
  const notes = placeNotes(
    [
      topNote(typesetter, sheet, words.top),
      ...letters.map(letter => letterNote(typesetter, sheet, letter)),
      ...legendNotes(typesetter, sheet, words),
    ],
    {area: printableBox(sheet), taken: lines, crosshairs},
  );
  const guides = breakLinesAround(
    [...cellOutlines(sheet, cells), ...crosshairs],
    notes.map(note => note.room),
  );
  const marks = [...guides, ...lines, ...notes.flatMap(note => note.marks)];
  return applyCorrection(
    {widthMm: sheet.pageWmm, heightMm: sheet.pageHmm, marks},
    correction,
  );
}
