import type {Label} from '@/entities/label/model/label';
import {collectWarnings} from '@/entities/label/model/labelWarning';
import {
  drawJobLabel,
  drawJobPage,
  type SheetJob,
} from '@/entities/label/model/sheetJob';
import {RAVI} from '../../../dev/samples/sampleAddresses';
import {addressLabel, itemLabel} from '../../../dev/samples/sampleShop';
import {kitFor, qrMark, sheetJob} from '../../support/labelDrawing';

const MIXED = [
  addressLabel(RAVI),
  itemLabel('Fragile 李'),
  addressLabel({...RAVI, line1: 'Lane '.repeat(300)}),
];

it('lays out only the page that is asked for', async () => {
  const untouchable = new Proxy({} as Label, {
    get: () => {
      throw new Error('A label of another page was read');
    },
  });
  const job = sheetJob('a4-4', [...Array(4).fill(untouchable), ...MIXED]);

  const page = drawJobPage(job, 1, await kitFor(MIXED));

  expect(page.labels.map(({index}) => index)).toEqual([4, 5, 6]);
});

it('moves the whole page for a correction, and reflows nothing', async () => {
  const kit = await kitFor(MIXED);
  const correction = {offsetXmm: 2, offsetYmm: 0, scaleX: 0.9, scaleY: 1};

  const plain = drawJobPage(sheetJob('a4-24', MIXED), 0, kit);
  const corrected = drawJobPage(sheetJob('a4-24', MIXED, {correction}), 0, kit);

  const plainXmm = qrMark(plain.drawing)?.xMm ?? NaN;
  expect(qrMark(corrected.drawing)?.xMm).toBeCloseTo(
    105 + (plainXmm - 105) * 0.9 + 2,
  );
  expect(corrected.labels).toEqual(plain.labels);
});

it.each([
  [true, 12],
  [false, 0],
])(
  'with cut lines %s, draws %i grey sides around three labels',
  async (cutLines, sides) => {
    const {drawing} = drawJobPage(
      sheetJob('a4-24', MIXED, {cutLines}),
      0,
      await kitFor(MIXED),
    );

    expect(
      drawing.marks.filter(mark => mark.kind === 'rect' && mark.ink === 'grey'),
    ).toHaveLength(sides);
  },
);

async function warningsOf(job: SheetJob, signal?: AbortSignal) {
  const kit = await kitFor(job.labels);
  return collectWarnings(
    job.labels,
    (label, index) => drawJobLabel(job, label, index, kit),
    signal,
  );
}

it('lists the labels that need a look, on every page', async () => {
  const job = sheetJob('a4-24', MIXED, {start: 23});

  expect(await warningsOf(job)).toEqual([
    {index: 1, warnings: [{kind: 'missing-glyph', letters: ['李']}]},
    {index: 2, warnings: [{kind: 'overflow'}, {kind: 'qr-left-out'}]},
  ]);
});

it('stops looking for warnings once cancelled', async () => {
  const job = sheetJob('a4-24', MIXED);

  expect(await warningsOf(job, AbortSignal.abort())).toEqual([]);
});
