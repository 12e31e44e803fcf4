import type {Label} from '@/entities/label/model/label';
import type {LabelKit} from '@/entities/label/model/labelKit';
import type {DrawnLabel} from '@/entities/label/model/labelWarning';
import {
  countJobPages,
  drawJobLabel,
  placementOf,
  type SheetJob,
} from '@/entities/label/model/sheetJob';
import type {Printer} from '@/entities/printer/model/printer';
import {
  drawPrinterLabel,
  takesAddresses,
} from '@/entities/printer/model/printerLabel';
import {copiesToPrint, type QueueRow} from '@/entities/queue/model/queueRow';
import {cellCount} from '@/entities/sheet/model/cells';
import {
  cellOfLabel,
  rangeOnPage,
  type LabelRange,
} from '@/entities/sheet/model/placement';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';

/** A longer PDF could run a cheap phone out of memory. */
export const MAX_LABELS_PER_PRINT = 3000;

/** What the labels go on. */
export type Stock =
  | ({kind: 'sheet'} & Omit<SheetJob, 'labels'>)
  | {kind: 'printer'; printer: Printer};

interface Load {
  /** In printing order, with copies repeated. */
  labels: Label[];
  /** The row of each label. */
  labelRows: QueueRow[];
  /** The addresses that the stock is too small for. */
  rejected: number;
}

export type PrintPlan = Stock & Load;
export type SheetPlan = Extract<PrintPlan, {kind: 'sheet'}>;
export type PrinterPlan = Extract<PrintPlan, {kind: 'printer'}>;

export function isStickerStock(stock: Stock): boolean {
  return stock.kind === 'sheet'
    ? isStickerSized(stock.sheet.labelWmm, stock.sheet.labelHmm)
    : !takesAddresses(stock.printer);
}

export function planPrint(stock: Stock, rows: readonly QueueRow[]): PrintPlan {
  const fitting = isStickerStock(stock)
    ? rows.filter(row => row.label.kind === 'item')
    : rows;
  const labelRows = fitting.flatMap(row =>
    Array<QueueRow>(copiesToPrint(row)).fill(row),
  );
  return {
    ...stock,
    labelRows,
    labels: labelRows.map(row => row.label),
    rejected: rows.length - fitting.length,
  };
}

/** Some of a job's labels, still in the cells that they had in the whole. */
export function partOfJob(job: SheetJob, {first, end}: LabelRange): SheetJob {
  const start = cellOfLabel(placementOf(job), first);
  return {...job, start, labels: job.labels.slice(first, end)};
}

/** One label of the plan, exactly as it will print. */
export function drawPlanned(
  plan: PrintPlan,
  label: Label,
  index: number,
  kit: LabelKit,
): DrawnLabel {
  return plan.kind === 'printer'
    ? drawPrinterLabel(plan.printer, label, kit)
    : drawJobLabel(plan, label, index, kit);
}

/**
 * The parts that go to the print dialog, one after another. Where a long job
 * would be shrunk, each label sheet goes by itself. Plain paper that is cut
 * along printed lines, and a page with one label, can bear the shrinking.
 */
export function dialogParts(
  job: SheetJob,
  shrinksLongJobs: boolean,
): LabelRange[] {
  const needsTrueSize = cellCount(job.sheet) > 1 && !job.cutLines;
  return shrinksLongJobs && needsTrueSize
    ? Array.from({length: countJobPages(job)}, (_, pageIndex) =>
        rangeOnPage(placementOf(job), pageIndex),
      )
    : [{first: 0, end: job.labels.length}];
}
