import {
  defaultSetup,
  ROLL_SIZES,
  type LabelRoll,
  type PrinterSetup,
} from '@/entities/printer/model/printer';
import {printerBytes} from '@/entities/printer/model/printerBytes';
import {
  drawPrinterLabel,
  takesAddresses,
} from '@/entities/printer/model/printerLabel';
import {drawBitmap} from '@/shared/drawing/bitmap/drawBitmap';
import {inkBox} from '@/shared/drawing/marks';
import {MOUMITA, RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';
import {addressLabel, itemLabel} from '../../../dev/samples/sampleShop';
import {bitmapPixels} from '../../../dev/thermal/bitmapPixels';
import {decodePaper} from '../../../dev/thermal/decodePaper';
import {isInside, kitFor} from '../../support/labelDrawing';
import {readQr} from '../../support/readQr';

const LABELS = [
  addressLabel(RAVI),
  itemLabel('Fragile'),
  addressLabel(SUNITA),
  addressLabel(MOUMITA),
];

function rollSetup(changes: Partial<LabelRoll>): PrinterSetup {
  const setup = defaultSetup('labelRoll');
  return {...setup, roll: {...setup.roll, ...changes}};
}

const PAPERS = [
  {paper: '58 mm', setup: defaultSetup('receipt58'), widthDots: 384},
  {paper: '80 mm', setup: defaultSetup('receipt80'), widthDots: 576},
  ...[...ROLL_SIZES, {widthMm: 76.2, heightMm: 50.8}].map(size => ({
    paper: `a ${size.widthMm} × ${size.heightMm} mm roll`,
    setup: rollSetup(size),
    widthDots: Math.ceil(size.widthMm) * 8,
  })),
];

describe.each(PAPERS.filter(({setup}) => takesAddresses(setup)))(
  'on $paper',
  ({setup, widthDots}) => {
    it('prints a QR code that scans on every address label', async () => {
      const printed = decodePaper(
        printerBytes(setup, LABELS, await kitFor(LABELS)),
      );

      expect(printed.map(bitmapPixels).map(readQr)).toEqual([
        expect.stringMatching(/query=.*Pune.*411001$/),
        null,
        expect.stringMatching(/query=.*342003$/),
        'https://www.google.com/maps?q=22.5804,88.4378',
      ]);
    });

    it("prints the preview's drawing dot for dot, at the head's width", async () => {
      const kit = await kitFor(LABELS);
      const shown = drawBitmap(drawPrinterLabel(setup, LABELS[2], kit).drawing);

      const printed = decodePaper(printerBytes(setup, LABELS, kit))[2];

      expect(printed.widthDots).toBe(widthDots);
      expect(Buffer.compare(printed.bits, shown.bits)).toBe(0);
    });
  },
);

it('takes no addresses on a sticker-sized roll', () => {
  expect(takesAddresses(rollSetup({widthMm: 50, heightMm: 25}))).toBe(false);
});

it.each([
  [5, {xMm: 5, yMm: 5}],
  [-5, {xMm: 0, yMm: 0}],
])("loses no ink to a roll's offset of %i mm", async (offsetMm, corner) => {
  const setup = rollSetup({
    widthMm: 75,
    heightMm: 50,
    offsetXmm: offsetMm,
    offsetYmm: offsetMm,
  });

  const {drawing} = drawPrinterLabel(setup, LABELS[0], await kitFor(LABELS));

  const reach = {...corner, widthMm: 70, heightMm: 45};
  expect(isInside(inkBox(drawing.marks), reach)).toBe(true);
});

it('keeps the From address on the smallest address roll, whatever its offset', async () => {
  const kit = await kitFor(LABELS);
  const withoutFrom = {...kit, options: {...kit.options, from: null}};
  const setup = rollSetup({widthMm: 50, heightMm: 30, offsetXmm: 0.5});

  expect(drawPrinterLabel(setup, LABELS[0], kit)).not.toEqual(
    drawPrinterLabel(setup, LABELS[0], withoutFrom),
  );
});
