import fc from 'fast-check';
import {
  ITEM_TEXT_POSITIONS,
  MAX_COD_RUPEES,
  type Label,
} from '@/entities/label/model/label';
import {drawJobPage, type JobPage} from '@/entities/label/model/sheetJob';
import {
  BUILT_IN_SHEETS,
  DEFAULT_SHEET,
} from '@/entities/sheet/model/builtInSheets';
import {cellCount} from '@/entities/sheet/model/cells';
import {inkBox} from '@/shared/drawing/marks';
import {qrModulesFor} from '@/shared/drawing/qrCode';
import {
  gapMm,
  isInside,
  kitFor,
  qrMark,
  sheetJob,
  textMarks,
} from '../../support/labelDrawing';

const A4_LESS_6_MM = {xMm: 6, yMm: 6, widthMm: 198, heightMm: 285};
const WORDS =
  'Flat 12/B, j f Road, Thiruvananthapuram Ågé WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW शास्त्री र्कीं ट्टू, ि ಶ್ರೀಲಕ್ಷ್ಮಿ శాస్త్రి திருச்சிராப்பள்ளி ଲକ୍ଷ୍ମୀ চৌধুরী 🙏 李 ,'.split(
    ' ',
  );

function words(maxLength: number): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...WORDS), {maxLength, size: 'max'})
    .map(list => list.join(' '));
}

const text = fc.oneof(
  {arbitrary: words(3), weight: 8},
  {arbitrary: words(40), weight: 1},
);

const address = fc.record({
  name: text,
  line1: text,
  line2: text,
  city: words(2),
  state: words(2),
  pin: fc.constantFrom('411001', '999999', ''),
  phone: fc.constantFrom('9876543210', '+91 98765 43210 / 0141 2345678', ''),
  doubts: fc.constant([]),
});

const label = fc.oneof(fc.record({kind: fc.constant('item'), text}), {
  weight: 3,
  arbitrary: fc.record(
    {
      kind: fc.constant('address'),
      snapshot: address,
      payment: fc.record({
        kind: fc.constant('cod'),
        rupees: fc.integer({min: 1, max: MAX_COD_RUPEES}),
      }),
      orderRef: text,
      note: text,
    },
    {requiredKeys: ['kind', 'snapshot']},
  ),
}) as fc.Arbitrary<Label>;

const cornerSheet = fc
  .record({
    labelWmm: fc.integer({min: 5, max: 210}),
    labelHmm: fc.integer({min: 5, max: 150}),
  })
  .map(size => ({
    ...DEFAULT_SHEET,
    ...size,
    cols: 1,
    rows: 1,
    marginLeftMm: 0,
    marginTopMm: 0,
  }));

const print = fc.record({
  label,
  sheet: fc.oneof(fc.constantFrom(...BUILT_IN_SHEETS), cornerSheet),
  cell: fc.nat(),
  options: fc.record({
    from: fc.option(address),
    logo: fc.option(
      fc.record({
        pngBase64: fc.constant(''),
        widthPx: fc.integer({min: 1, max: 512}),
        heightPx: fc.integer({min: 1, max: 512}),
      }),
    ),
    itemTextPt: fc.integer({min: 8, max: 72}),
    itemTextPos: fc.constantFrom(...ITEM_TEXT_POSITIONS),
  }),
});

function forAnyLabel(check: (page: JobPage) => void): Promise<void> {
  const property = fc.asyncProperty(print, async each => {
    const start = (each.cell % cellCount(each.sheet)) + 1;
    const job = sheetJob(DEFAULT_SHEET.id, [each.label], {
      sheet: each.sheet,
      start,
    });
    check(drawJobPage(job, 0, await kitFor(job.labels, each.options)));
  });
  return fc.assert(property, {seed: 4, numRuns: 400});
}

it("keeps ink inside its cell and 6 mm from the page's edge", () =>
  forAnyLabel(({drawing, labels}) => {
    const ink = inkBox(drawing.marks);

    expect(isInside(ink, labels[0].cell)).toBe(true);
    expect(isInside(ink, A4_LESS_6_MM)).toBe(true);
  }));

it('never sets text over anything else', () =>
  forAnyLabel(({drawing}) => {
    const overlapping = textMarks(drawing).filter(mark =>
      drawing.marks.some(
        other =>
          other !== mark && gapMm(inkBox([mark]), inkBox([other])) < -0.001,
      ),
    );

    expect(overlapping.length).toBe(0);
  }));

it('gives every QR code modules large enough to scan, and a quiet zone', () =>
  forAnyLabel(({drawing}) => {
    const code = qrMark(drawing);
    fc.pre(code !== undefined);
    const moduleMm = code.widthMm / qrModulesFor(code.text);
    const gapsMm = drawing.marks
      .filter(mark => mark !== code)
      .map(mark => gapMm(code, inkBox([mark])));

    expect(moduleMm).toBeGreaterThan(0.419);
    expect(Math.min(...gapsMm)).toBeGreaterThan(3.99 * moduleMm);
  }));
