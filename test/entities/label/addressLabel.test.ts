import {inkBox} from '@/shared/drawing/marks';
import {
  LONG_ADDRESS,
  RAVI,
  SAMPLE_SHOP,
} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {drawAt, gapMm, lineCountOf, sizePtOf} from '../../support/labelDrawing';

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

describe.each(SIZES)('at $widthMm × $heightMm mm', size => {
  it('makes the name and PIN stand out, and From secondary', async () => {
    const {find, warnings} = await drawAt(addressLabel(RAVI), size);
    const streetPt = sizePtOf(find('Shanti Kunj'));

    expect(sizePtOf(find('Ravi Kumar'))).toBeGreaterThan(streetPt);
    expect(sizePtOf(find('411001'))).toBeGreaterThan(streetPt);
    expect(sizePtOf(find('Gulab Sarees'))).toBeLessThan(streetPt);
    expect(sizePtOf(find('Gulab Sarees'))).toBeGreaterThanOrEqual(6);
    expect(warnings).toEqual([]);
  });

  it('never cuts the amount, order, PIN or phone of an overlong address', async () => {
    const {find} = await drawAt(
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

  it('leaves room in the box to write an unknown COD amount', async () => {
    const {drawing, find} = await drawAt(
      {
        ...addressLabel(RAVI),
        payment: {kind: 'cod', rupees: null},
        orderRef: '1042',
      },
      size,
    );
    const [cod] = find('COD ₹');
    const blank = {
      xMm: cod.xMm + cod.run.advanceEm * cod.emWidthMm,
      yMm: cod.yMm - 2,
      widthMm: 15,
      heightMm: 2,
    };

    expect(
      drawing.marks.filter(mark => gapMm(blank, inkBox([mark])) < 0),
    ).toHaveLength(0);
  });

  it('says when a parcel is prepaid', async () => {
    const {find} = await drawAt(
      {...addressLabel(RAVI), payment: {kind: 'prepaid'}},
      size,
    );

    expect(find('PREPAID')).toHaveLength(1);
    expect(find('COD')).toEqual([]);
  });
});

it("breaks lines at the address's own commas", async () => {
  const line1 = 'Sri Sai Residency, Near Water Tank, Station Road';
  const {find} = await drawAt(addressLabel({...RAVI, line1}), LARGE);

  expect(lineCountOf(find('Near Water Tank'))).toBe(1);
  expect(lineCountOf([...find('Residency'), ...find('Near')])).toBe(2);
});

it('shrinks a small label rather than wrap a phrase', async () => {
  const line1 = 'Sri Venkateswara Residency Block';
  const {find} = await drawAt(addressLabel({...RAVI, line1}), SMALL);

  expect(lineCountOf(find(line1))).toBe(1);
  expect(sizePtOf(find(line1))).toBeGreaterThanOrEqual(7);
});

it('does not let one long line make a large label tiny', async () => {
  const line1 =
    'house 12 near old water tank behind hanuman mandir ward 7 village rampur';
  const {find} = await drawAt(addressLabel({...RAVI, line1}), LARGE);

  expect(sizePtOf(find(line1))).toBeGreaterThan(16);
});

it('prints a note as a small line under the address', async () => {
  const {find} = await drawAt(
    {...addressLabel(RAVI), note: 'Call first'},
    LARGE,
  );

  expect(sizePtOf(find('Call first'))).toBeLessThan(sizePtOf(find('Pune')));
  expect(find('Call first')[0].yMm).toBeGreaterThan(find('Pune')[0].yMm);
});

it.each([
  ['the receiver', {...RAVI, name: 'Li 李'}, SAMPLE_SHOP],
  ['the From address', RAVI, {...SAMPLE_SHOP, line1: '李 Market'}],
])('warns of a letter that the fonts lack in %s', async (_, address, from) => {
  const {warnings} = await drawAt(addressLabel(address), SMALL, {from});

  expect(warnings).toEqual([{kind: 'missing-glyph', letters: ['李']}]);
});

it('warns when From is shortened, and keeps its PIN and phone', async () => {
  const from = {...SAMPLE_SHOP, line1: ENDLESS_STREET};
  const {warnings, find} = await drawAt(addressLabel(RAVI), SMALL, {from});

  expect(warnings).toEqual([{kind: 'from-shortened'}]);
  expect([...find('302003'), ...find('98290 11223')]).toHaveLength(2);
});

it('makes a receipt as long as its text needs', async () => {
  const short = await drawAt(addressLabel(RAVI), RECEIPT);
  const long = await drawAt(addressLabel(LONG_ADDRESS), RECEIPT);

  expect(short.drawing.heightMm).toBeLessThan(70);
  expect(long.drawing.heightMm).toBeGreaterThan(short.drawing.heightMm + 10);
  expect(long.warnings).toEqual([]);
});
