import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {locationOf} from '@/entities/address/model/address';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import {loadLabelKit, type LabelKit} from '@/entities/label/model/labelKit';
import {
  collectWarnings,
  type WarnedLabel,
} from '@/entities/label/model/labelWarning';
import {
  countJobPages,
  drawJobPage,
  type SheetJob,
} from '@/entities/label/model/sheetJob';
import {defaultSetup, type PrinterKind} from '@/entities/printer/model/printer';
import {printerBytes} from '@/entities/printer/model/printerBytes';
import {drawPrinterLabel} from '@/entities/printer/model/printerLabel';
import {
  BUILT_IN_SHEETS,
  findBuiltInSheet,
} from '@/entities/sheet/model/builtInSheets';
import {cellCount} from '@/entities/sheet/model/cells';
import {isCellOf} from '@/entities/sheet/model/placement';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';
import {readPicture} from '@/shared/drawing/image/readPicture';
import {writePdf} from '@/shared/drawing/pdf/writePdf';
import type {Picture} from '@/shared/drawing/picture';
import {fileFontSource} from '../standIns/fileFontSource';
import {parsePrintJob, type PrintJob} from './printJob';

const RECEIPTS: PrinterKind[] = ['receipt58', 'receipt80'];
const LOGO_FAULTS = {
  'not-an-image': 'is not a readable PNG or JPG',
  'too-large': 'is too large',
};

interface Output {
  bytes: Uint8Array;
  pages: number;
  warned: WarnedLabel[];
}

async function readLogo(file: string): Promise<Picture> {
  const reading = await readPicture(await readFile(file));
  if (reading.kind !== 'read') {
    throw new Error(`The logo ${LOGO_FAULTS[reading.kind]}.`);
  }
  return reading.picture;
}

async function loadKit(job: PrintJob, folder: string): Promise<LabelKit> {
  return loadLabelKit({
    labels: job.rows,
    fontSource: fileFontSource,
    pinDirectory: bundledPinDirectory,
    options: {
      from: job.from,
      logo: job.logo ? await readLogo(path.resolve(folder, job.logo)) : null,
      qrMode: job.qr,
      shopLocation: job.from && locationOf(job.from),
      itemTextPt: job.itemTextPt,
      itemTextPos: job.itemTextPos,
    },
  });
}

function sheetJobOf(job: PrintJob): SheetJob {
  const {start, cutLines, rows, offsetXmm, offsetYmm, scaleX, scaleY} = job;
  const sheet = findBuiltInSheet(job.sheet);
  if (!sheet) {
    const ids = [...BUILT_IN_SHEETS.map(({id}) => id), ...RECEIPTS].join(', ');
    throw new Error(`There is no sheet "${job.sheet}". Choose from ${ids}.`);
  }
  if (!isCellOf(cellCount(sheet), start)) {
    throw new Error(`start must be a cell from 1 to ${cellCount(sheet)}.`);
  }
  const addressRow = rows.findIndex(({kind}) => kind === 'address') + 1;
  if (addressRow > 0 && isStickerSized(sheet.labelWmm, sheet.labelHmm)) {
    throw new Error(
      `The stickers of ${sheet.id} hold item rows only, and row ${addressRow} is an address.`,
    );
  }
  const correction = {offsetXmm, offsetYmm, scaleX, scaleY};
  return {sheet, start, correction, cutLines, labels: rows};
}

async function printSheets(job: SheetJob, kit: LabelKit): Promise<Output> {
  const pages = countJobPages(job);
  const warned: WarnedLabel[] = [];
  const bytes = await writePdf({
    title: 'Labels',
    pageCount: pages,
    drawPage: pageIndex => {
      const {drawing, labels} = drawJobPage(job, pageIndex, kit);
      warned.push(...labels.map(({index, warnings}) => ({index, warnings})));
      return drawing;
    },
  });
  return {bytes, pages, warned};
}

async function printReceipts(
  kind: PrinterKind,
  {rows}: PrintJob,
  kit: LabelKit,
): Promise<Output> {
  const setup = defaultSetup(kind);
  return {
    bytes: printerBytes(setup, rows, kit),
    pages: rows.length,
    warned: await collectWarnings(rows, row =>
      drawPrinterLabel(setup, row, kit),
    ),
  };
}

/** The Print screen says this once for a job. Here every warning names its row. */
function shopWarnings(
  {rows}: PrintJob,
  {options}: LabelKit,
): {row: number; kind: string}[] {
  if (options.qrMode !== 'shop' || options.shopLocation) {
    return [];
  }
  return rows.flatMap(({kind}, index) =>
    kind === 'address' ? {row: index + 1, kind: 'no-shop-location'} : [],
  );
}

export async function printCommand(
  jobFile: string,
  outFile: string,
): Promise<string> {
  const job = parsePrintJob(await readFile(jobFile, 'utf8'));
  const kit = await loadKit(job, path.dirname(jobFile));
  const receipt = RECEIPTS.find(kind => kind === job.sheet);
  const {bytes, pages, warned} = receipt
    ? await printReceipts(receipt, job, kit)
    : await printSheets(sheetJobOf(job), kit);
  await writeFile(outFile, bytes);

  const warnings = warned.flatMap(label =>
    label.warnings.map(({kind}) => ({row: label.index + 1, kind})),
  );
  return JSON.stringify({
    pages,
    warnings: [...warnings, ...shopWarnings(job, kit)],
  });
}
