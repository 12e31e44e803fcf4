import {
  BLANK_ADDRESS_TEXT,
  type Address,
} from '@/entities/address/model/address';
import {drawLabel, type LabelStock} from '@/entities/label/model/drawLabel';
import type {LabelOptions} from '@/entities/label/model/label';
import {addressUrl} from '@/entities/label/model/mapUrl';
import {encodeQr, qrModulesFor} from '@/shared/drawing/qrCode';
import {LONG_ADDRESS, RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {kitFor, qrMark} from '../../support/labelDrawing';

const SMALL = {widthMm: 64, heightMm: 34};
const MEDIUM = {widthMm: 100, heightMm: 44};
const SEARCH = 'https://www.google.com/maps/search/?api=1&query=';

async function codeOf(
  address: Address,
  stock: LabelStock,
  options?: Partial<LabelOptions>,
) {
  const label = addressLabel(address);
  return qrMark(
    drawLabel(label, stock, await kitFor([label], options)).drawing,
  );
}

it.each([
  [
    "the customer's coordinates",
    {...RAVI, lat: 18.5204, lng: 73.8567},
    SMALL,
    'https://www.google.com/maps?q=18.5204,73.8567',
  ],
  [
    'the address without name and phone',
    RAVI,
    MEDIUM,
    `${SEARCH}Flat+2+Shanti+Kunj+MG+Road+Camp+Pune+Maharashtra+411001`,
  ],
  [
    'a long address less its leading parts',
    LONG_ADDRESS,
    MEDIUM,
    `${SEARCH}Usman+Road+T+Nagar+Chennai+Tamil+Nadu+600017`,
  ],
  [
    "the directory's English place where Hindi does not fit",
    SUNITA,
    SMALL,
    `${SEARCH}Jodhpur+342003`,
  ],
])('links to %s', async (_, address, stock, url) => {
  expect((await codeOf(address, stock))?.text).toBe(url);
});

it('links to the shop in Shop mode', async () => {
  const code = await codeOf(RAVI, SMALL, {
    qrMode: 'shop',
    shopLocation: {lat: 26.92, lng: 75.8267},
  });

  expect(code?.text).toBe('https://www.google.com/maps?q=26.92,75.8267');
});

it.each([
  ['the code is off', RAVI, 'off'],
  ['the shop has no location', RAVI, 'shop'],
  [
    'there is only a name',
    {...BLANK_ADDRESS_TEXT, name: 'Ravi', doubts: []},
    'receiver',
  ],
] as const)('has no code when %s', async (_, address, qrMode) => {
  expect(await codeOf(address, MEDIUM, {qrMode})).toBeUndefined();
});

it("keeps the customer's punctuation as text in the link", () => {
  const url = new URL(
    addressUrl({...BLANK_ADDRESS_TEXT, line1: '#4 A&B+C 100% q=?'}) ?? '',
  );

  expect([...url.searchParams]).toEqual([
    ['api', '1'],
    ['query', '#4 A&B+C 100% q=?'],
  ]);
});

it.each([
  [50, 30],
  [75, 50],
  [100, 150],
])(
  'uses whole dots on a %i × %i mm thermal label',
  async (widthMm, heightMm) => {
    const dotMm = 0.125;
    const {
      xMm = NaN,
      yMm = NaN,
      widthMm: sideMm = NaN,
      text = '',
    } = (await codeOf(RAVI, {widthMm, heightMm, dotMm})) ?? {};
    const moduleMm = sideMm / encodeQr(text).modules;

    expect([xMm, yMm, moduleMm].map(mm => mm % dotMm)).toEqual([0, 0, 0]);
    expect(moduleMm / dotMm).toBeGreaterThanOrEqual(3);
  },
);

it("foretells a code's size at every length without encoding it", () => {
  const urls = Array.from({length: 666}, (_, index) => 'a'.repeat(index + 1));

  expect(urls.map(qrModulesFor)).toEqual(
    urls.map(url => encodeQr(url).modules),
  );
});
