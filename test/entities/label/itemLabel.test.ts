import {drawLabel, drawReceiptLabel} from '@/entities/label/model/drawLabel';
import type {LabelOptions} from '@/entities/label/model/label';
import type {Size} from '@/shared/drawing/drawing';
import {itemLabel} from '../../../dev/samples/sampleShop';
import {
  findText,
  kitFor,
  lineCountOf,
  sizePtOf,
} from '../../support/labelDrawing';

const LABEL = {widthMm: 100, heightMm: 44};
const STICKER = {widthMm: 35, heightMm: 10};
const LOGO = {pngBase64: '', widthPx: 200, heightPx: 100};

async function drawItem(
  text: string,
  size: Size,
  options?: Partial<LabelOptions>,
) {
  const kit = await kitFor([itemLabel(text)], options);
  const drawn = drawLabel(itemLabel(text), size, kit);
  return {...drawn, kit, shown: findText(drawn.drawing, text, kit.typesetter)};
}

it.each([8, 20, 72])(
  'sets text that fits at the chosen %i pt',
  async itemTextPt => {
    const {shown} = await drawItem('Gift', LABEL, {itemTextPt});

    expect(sizePtOf(shown)).toBe(itemTextPt);
  },
);

it.each([
  ['top', 0, 12],
  ['centre', 20, 26],
  ['bottom', 36, 44],
] as const)('sets text at the %s', async (itemTextPos, fromMm, toMm) => {
  const {shown} = await drawItem('Gift', LABEL, {
    itemTextPt: 14,
    itemTextPos,
    from: null,
  });

  expect(shown[0].yMm).toBeGreaterThan(fromMm);
  expect(shown[0].yMm).toBeLessThan(toMm);
});

it('wraps and shrinks text that is too big', async () => {
  const {shown, warnings} = await drawItem(
    'Handle with care and keep this side up',
    LABEL,
    {itemTextPt: 72},
  );

  expect(lineCountOf(shown)).toBe(2);
  expect(warnings).toEqual([]);
});

it('shrinks a long word rather than break it', async () => {
  const {shown} = await drawItem(
    'Congratulations',
    {widthMm: 60, heightMm: 150},
    {itemTextPt: 72},
  );

  expect(lineCountOf(shown)).toBe(1);
});

it('warns when even the smallest type cannot hold the text', async () => {
  const {warnings} = await drawItem('Thank you so much '.repeat(20), STICKER);

  expect(warnings).toEqual([{kind: 'overflow'}]);
});

it('warns of a label that is nothing but emoji, and would be blank', async () => {
  const {warnings} = await drawItem('🙏', STICKER);

  expect(warnings).toEqual([{kind: 'missing-glyph', letters: ['🙏']}]);
});

it('shrinks a long note to 300 mm of receipt paper', async () => {
  const note = itemLabel('Thank you so much '.repeat(11));
  const kit = await kitFor([note], {itemTextPt: 72});

  const {drawing, warnings} = drawReceiptLabel(
    note,
    {widthMm: 48, dotMm: 0.125},
    kit,
  );

  expect(drawing.heightMm).toBeCloseTo(300, 0);
  expect(warnings).toEqual([]);
});

it('carries From and an undistorted logo, but never a QR code', async () => {
  const shopLocation = {lat: 26.9, lng: 75.8};
  const {drawing, kit} = await drawItem('Gift', LABEL, {
    logo: LOGO,
    qrMode: 'shop',
    shopLocation,
  });
  const logos = drawing.marks.filter(mark => mark.kind === 'picture');

  expect(findText(drawing, 'Gulab Sarees', kit.typesetter)).toHaveLength(1);
  expect(logos.map(logo => logo.widthMm / logo.heightMm)).toEqual([2]);
  expect(drawing.marks.map(({kind}) => kind)).not.toContain('qr');
});

it('prints the text alone on a sticker', async () => {
  const {drawing, shown} = await drawItem('Gift', STICKER, {logo: LOGO});

  expect(drawing.marks).toEqual(shown);
});
