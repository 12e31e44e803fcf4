import {drawLabel, drawReceiptLabel} from '@/entities/label/model/drawLabel';
import type {AddressLabel, LabelOptions} from '@/entities/label/model/label';
import type {Size} from '@/shared/drawing/drawing';
import {
  LONG_ADDRESS,
  RAVI,
  SAMPLE_SHOP,
} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {
  findText,
  kitFor,
  lineCountOf,
  qrMark,
  sizePtOf,
} from '../../support/labelDrawing';

const SMALLEST = {widthMm: 50, heightMm: 30};
const SMALL = {widthMm: 64, heightMm: 34};
const LARGE = {widthMm: 101.6, heightMm: 152.4};
const RECEIPT = {widthMm: 48, heightMm: Infinity};
const SIZES = [
  SMALLEST,
  SMALL,
  {widthMm: 100, heightMm: 44},
  {widthMm: 63.5, heightMm: 72},
  LARGE,
  {widthMm: 199.6, heightMm: 143.5},
  RECEIPT,
];
const ENDLESS_STREET = 'Behind the old water tank, '.repeat(400);

async function draw(
  label: AddressLabel,
  size: Size,
  options?: Partial<LabelOptions>,
) {
  const kit = await kitFor([label], options);
  const {drawing, warnings} =
    size === RECEIPT
      ? drawReceiptLabel(label, {...size, dotMm: 0.125}, kit)
      : drawLabel(label, size, kit);
  const find = (text: string) => findText(drawing, text, kit.typesetter);
  return {drawing, warnings, find};
}

describe.each(SIZES)('at $widthMm × $heightMm mm', size => {
  it('makes the name and PIN stand out, and From secondary', async () => {
    const {find, warnings} = await draw(addressLabel(RAVI), size);
    const streetPt = sizePtOf(find('Shanti Kunj'));

    expect(sizePtOf(find('Ravi Kumar'))).toBeGreaterThan(streetPt);
    expect(sizePtOf(find('411001'))).toBeGreaterThan(streetPt);
    expect(sizePtOf(find('Gulab Sarees'))).toBeLessThan(streetPt);
    expect(sizePtOf(find('Gulab Sarees'))).toBeGreaterThanOrEqual(6);
    expect(warnings).toEqual([]);
  });

  it('never cuts the amount, order, PIN or phone of an overlong address', async () => {
    const {find} = await draw(
      {
        ...addressLabel({...RAVI, line1: ENDLESS_STREET}),
        payment: {kind: 'cod', rupees: 125_000},
        orderRef: '403-1234567-7654321',
      },
      size,
    );

    for (const text of [
      'COD ₹1,25,000',
      '403-1234567-7654321',
      '411001',
      '98765 43210',
    ]) {
      expect(lineCountOf(find(text))).toBe(1);
      expect(sizePtOf(find(text))).toBeGreaterThanOrEqual(7);
    }
  });

  it('says when a parcel is prepaid', async () => {
    const {find} = await draw(
      {...addressLabel(RAVI), payment: {kind: 'prepaid'}},
      size,
    );

    expect(find('PREPAID')).toHaveLength(1);
    expect(find('COD')).toEqual([]);
  });
});

it("breaks lines at the address's own commas", async () => {
  const line1 = 'Sri Sai Residency, Near Water Tank, Station Road';
  const {find} = await draw(addressLabel({...RAVI, line1}), LARGE);

  expect(lineCountOf(find('Near Water Tank'))).toBe(1);
  expect(lineCountOf([...find('Residency'), ...find('Near')])).toBe(2);
});

it('shrinks a small label rather than wrap a phrase', async () => {
  const line1 = 'Sri Venkateswara Residency Block';
  const {find} = await draw(addressLabel({...RAVI, line1}), SMALL);

  expect(lineCountOf(find(line1))).toBe(1);
  expect(sizePtOf(find(line1))).toBeGreaterThanOrEqual(7);
});

it('does not let one long line make a large label tiny', async () => {
  const line1 =
    'house 12 near old water tank behind hanuman mandir ward 7 village rampur';
  const {find} = await draw(addressLabel({...RAVI, line1}), LARGE);

  expect(sizePtOf(find(line1))).toBeGreaterThan(16);
});

it('gives up the QR code before any of the address', async () => {
  const {drawing, warnings, find} = await draw(
    addressLabel(LONG_ADDRESS),
    SMALLEST,
  );

  expect(warnings).toEqual([{kind: 'qr-left-out'}]);
  expect(qrMark(drawing)).toBeUndefined();
  expect(find('T Nagar')).not.toEqual([]);
});

it('warns of overflow, and keeps the name and town at no less than 7 pt', async () => {
  const {warnings, find} = await draw(
    addressLabel({...RAVI, line1: ENDLESS_STREET}),
    SMALL,
  );

  expect(warnings).toContainEqual({kind: 'overflow'});
  expect(find('Ravi Kumar')).not.toEqual([]);
  expect(sizePtOf(find('Pune'))).toBe(7);
});

it('prints a note as a small line under the address', async () => {
  const {find} = await draw({...addressLabel(RAVI), note: 'Call first'}, LARGE);

  expect(sizePtOf(find('Call first'))).toBeLessThan(sizePtOf(find('Pune')));
  expect(find('Call first')[0].yMm).toBeGreaterThan(find('Pune')[0].yMm);
});

it('cuts a long note and leaves the address whole', async () => {
  const {warnings, find} = await draw(
    {...addressLabel(LONG_ADDRESS), note: ENDLESS_STREET},
    SMALL,
  );

  expect(warnings).toContainEqual({kind: 'overflow'});
  expect(find(LONG_ADDRESS.line2)).not.toEqual([]);
});

it.each([
  ['the receiver', {...RAVI, name: 'Li 李'}, SAMPLE_SHOP],
  ['the From address', RAVI, {...SAMPLE_SHOP, line1: '李 Market'}],
])('warns of a letter that the fonts lack in %s', async (_, address, from) => {
  const {warnings} = await draw(addressLabel(address), SMALL, {from});

  expect(warnings).toEqual([{kind: 'missing-glyph', letters: ['李']}]);
});

it('warns when From is shortened, and keeps its PIN and phone', async () => {
  const from = {...SAMPLE_SHOP, line1: ENDLESS_STREET};
  const {warnings, find} = await draw(addressLabel(RAVI), SMALL, {from});

  expect(warnings).toEqual([{kind: 'from-shortened'}]);
  expect([...find('302003'), ...find('98290 11223')]).toHaveLength(2);
});

it('makes a receipt as long as its text needs', async () => {
  const short = await draw(addressLabel(RAVI), RECEIPT);
  const long = await draw(addressLabel(LONG_ADDRESS), RECEIPT);

  expect(short.drawing.heightMm).toBeLessThan(70);
  expect(long.drawing.heightMm).toBeGreaterThan(short.drawing.heightMm + 10);
  expect(long.warnings).toEqual([]);
});
