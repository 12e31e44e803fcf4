import {PDFDocument, grayscale} from '@cantoo/pdf-lib';
import type {LabelOptions} from '@/entities/label/model/label';
import {
  countJobPages,
  drawJobPage,
  type SheetJob,
} from '@/entities/label/model/sheetJob';
import {BUILT_IN_SHEETS} from '@/entities/sheet/model/builtInSheets';
import {cellBox} from '@/entities/sheet/model/cells';
import {NO_CORRECTION} from '@/entities/sheet/model/sheet';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';
import {MM_PER_PT} from '@/shared/drawing/drawing';
import {writePdf} from '@/shared/drawing/pdf/writePdf';
import {PATH_UNITS_PER_MM, svgPaths} from '@/shared/drawing/svgPaths';
import {MOUMITA, RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';
import {addressLabel, itemLabel} from '../../../dev/samples/sampleShop';
import {kitFor, sheetJob} from '../../support/labelDrawing';
import {findInk, renderPdf} from '../../support/readPdf';
import {readQrIn} from '../../support/readQr';

const ADDRESS_SHEET_IDS = BUILT_IN_SHEETS.filter(
  sheet => !isStickerSized(sheet.labelWmm, sheet.labelHmm),
).map(({id}) => id);

async function print(
  job: SheetJob,
  pxPerMm: number,
  options?: Partial<LabelOptions>,
) {
  const kit = await kitFor(job.labels, options);
  const pdf = await writePdf({
    title: 'Labels',
    pageCount: countJobPages(job),
    drawPage: pageIndex => drawJobPage(job, pageIndex, kit).drawing,
  });
  return renderPdf(pdf, pxPerMm);
}

it.each([
  ['a4-2', 8],
  ['a4-12', 2.64],
  ['a4-21', 2.286],
  ['a4-24', 2.032],
  ['4x6', 6.096],
])('puts every label of %s within 0.1 mm of its place', async (id, rimMm) => {
  const correction = {...NO_CORRECTION, offsetXmm: 2, offsetYmm: -1.5};
  const {sheet} = sheetJob(id, []);
  // The payment box marks the corner of the label's blank rim.
  const boxed = {...addressLabel(SUNITA), orderRef: '1042'};
  const labels = Array.from({length: sheet.cols * sheet.rows}, () => boxed);

  const [page] = await print(sheetJob(id, labels, {correction}), 16);

  const errorsMm = labels.flatMap((_, index) => {
    const column = index % sheet.cols;
    const row = Math.floor(index / sheet.cols);
    const xMm =
      sheet.marginLeftMm + column * (sheet.labelWmm + sheet.gapXmm) + 2;
    const yMm = sheet.marginTopMm + row * (sheet.labelHmm + sheet.gapYmm) - 1.5;
    const ink = findInk(page, {
      xMm,
      yMm,
      widthMm: sheet.labelWmm,
      heightMm: sheet.labelHmm,
    });
    return ink
      ? [
          ink.xMm - rimMm - xMm,
          ink.yMm - rimMm - yMm,
          ink.xMm + ink.widthMm + rimMm - xMm - sheet.labelWmm,
        ]
      : Infinity;
  });
  expect(Math.max(...errorsMm.map(Math.abs))).toBeLessThan(0.1);
});

it('starts at the chosen cell and carries on from the first cell of the next page', async () => {
  const job = sheetJob('a4-12', Array(5).fill(addressLabel(RAVI)), {start: 10});
  const cells = Array.from({length: 12}, (_, index) => index + 1);

  const pages = await print(job, 2);

  expect(
    pages.map(page =>
      cells.filter(cell => findInk(page, cellBox(job.sheet, cell))),
    ),
  ).toEqual([
    [10, 11, 12],
    [1, 2],
  ]);
});

it.each(ADDRESS_SHEET_IDS)('prints QR codes that scan on %s', async id => {
  const job = sheetJob(id, [RAVI, SUNITA, MOUMITA].map(addressLabel));
  const perPage = job.sheet.cols * job.sheet.rows;

  const pages = await print(job, 10);

  const scanned = job.labels.map((_, index) =>
    readQrIn(
      pages[Math.floor(index / perPage)],
      cellBox(job.sheet, (index % perPage) + 1),
    ),
  );
  expect(scanned).toEqual([
    expect.stringMatching(
      /^https:\/\/www.google.com\/maps\/search\/\?api=1&query=.*Pune.*411001$/,
    ),
    expect.stringMatching(/query=.*342003$/),
    'https://www.google.com/maps?q=22.5804,88.4378',
  ]);
});

it('shows the same picture on screen as in the PDF', async () => {
  const job = sheetJob('a4-4', [
    addressLabel(SUNITA),
    itemLabel('धन्यवाद Fragile'),
  ]);
  const {drawing} = drawJobPage(job, 0, await kitFor(job.labels));
  const screen = await PDFDocument.create();
  const paper = screen.addPage([
    drawing.widthMm / MM_PER_PT,
    drawing.heightMm / MM_PER_PT,
  ]);
  paper.drawSvgPath(svgPaths(drawing.marks).black, {
    y: paper.getHeight(),
    scale: 1 / PATH_UNITS_PER_MM / MM_PER_PT,
    color: grayscale(0),
  });

  const [shown] = await renderPdf(await screen.save(), 6);
  const [printed] = await print(job, 6);

  const inked = printed.data.filter(level => level < 128);
  const different = printed.data.filter(
    (level, at) => Math.abs(level - shown.data[at]) > 128,
  );
  expect(different.length / inked.length).toBeLessThan(0.03);
});
