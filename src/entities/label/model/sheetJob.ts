import {cellOutlines} from '@/entities/sheet/model/cellOutlines';
import {cellBox, cellCount} from '@/entities/sheet/model/cells';
import {applyCorrection} from '@/entities/sheet/model/correction';
import {printablePart} from '@/entities/sheet/model/inkArea';
import {
  cellOfLabel,
  labelsOnPage,
  pageCount,
  type Placement,
} from '@/entities/sheet/model/placement';
import type {Correction, Sheet} from '@/entities/sheet/model/sheet';
import type {Box, Drawing} from '@/shared/drawing/drawing';
import {shiftMarks} from '@/shared/drawing/marks';
import {drawLabel, paddedBox} from './drawLabel';
import type {Label} from './label';
import type {LabelKit} from './labelKit';
import type {DrawnLabel} from './labelWarning';

export interface SheetJob {
  sheet: Sheet;
  /** The cell of the first label, from 1. */
  start: number;
  correction: Correction;
  cutLines: boolean;
  /** In printing order, with copies already repeated. */
  labels: Label[];
}

export interface PageLabel extends DrawnLabel {
  /** Its place in the job's labels. */
  index: number;
  /** Where it lies on the sheet, which no correction changes. */
  cell: Box;
}

export interface JobPage {
  drawing: Drawing;
  labels: PageLabel[];
}

export function placementOf({sheet, start, labels}: SheetJob): Placement {
  return {
    labelCount: labels.length,
    cellsPerPage: cellCount(sheet),
    startCell: start,
  };
}

/** A label at the paper's edge loses whatever lies in the printer's margin. */
function drawInCell(
  label: Label,
  sheet: Sheet,
  cell: Box,
  kit: LabelKit,
): DrawnLabel {
  const area = printablePart(sheet, paddedBox(cell));
  const corner = {xMm: area.xMm - cell.xMm, yMm: area.yMm - cell.yMm};
  return drawLabel(label, cell, kit, {...area, ...corner});
}

export function countJobPages(job: SheetJob): number {
  return pageCount(placementOf(job));
}

/** Lays out this page alone, so its cost does not grow with the job. */
export function drawJobPage(
  job: SheetJob,
  pageIndex: number,
  kit: LabelKit,
): JobPage {
  const {sheet} = job;
  const labels = labelsOnPage(placementOf(job), pageIndex).flatMap(placed => {
    const index = placed.labelIndex;
    const label = job.labels[index];
    const cell = cellBox(sheet, placed.cell);
    return label ? {...drawInCell(label, sheet, cell, kit), index, cell} : [];
  });
  const cellsToCut = job.cutLines ? labels.map(({cell}) => cell) : [];
  const marks = [
    ...cellOutlines(sheet, cellsToCut),
    ...labels.flatMap(({drawing, cell}) =>
      shiftMarks(drawing.marks, cell.xMm, cell.yMm),
    ),
  ];
  const page = {widthMm: sheet.pageWmm, heightMm: sheet.pageHmm, marks};
  return {drawing: applyCorrection(page, job.correction), labels};
}

/** The label at this place in the job, as its cell holds it. */
export function drawJobLabel(
  job: SheetJob,
  label: Label,
  index: number,
  kit: LabelKit,
): DrawnLabel {
  const cell = cellOfLabel(placementOf(job), index);
  return drawInCell(label, job.sheet, cellBox(job.sheet, cell), kit);
}
