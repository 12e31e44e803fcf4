import type {AddressLabel} from '@/entities/label/model/label';
import {LONG_ADDRESS, RAVI} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {
  drawAt,
  lineCountOf,
  qrMark,
  sizePtOf,
} from '../../support/labelDrawing';

const SMALLEST = {widthMm: 50, heightMm: 30};
const SMALL = {widthMm: 64, heightMm: 34};
const ENDLESS_STREET = 'Behind the old water tank, '.repeat(400);
const RURAL: AddressLabel = {
  ...addressLabel({
    ...RAVI,
    line1: 'S/O Shiv Prasad Yadav, Vill Rampur Kalan',
    line2: 'PO Bhadsar, PS Birno, Near Hanuman Mandir',
    city: 'Ghazipur',
    state: 'Uttar Pradesh',
  }),
  payment: {kind: 'prepaid'},
};

it('gives up the QR code before any of the address', async () => {
  const {drawing, warnings, find} = await drawAt(
    addressLabel(LONG_ADDRESS),
    SMALLEST,
  );

  expect(warnings).toEqual([{kind: 'qr-left-out'}]);
  expect(qrMark(drawing)).toBeUndefined();
  expect(find('T Nagar')).not.toEqual([]);
});

it('keeps phrases whole when the lines of a crowded label run on', async () => {
  const {find} = await drawAt({...RURAL, note: 'Call first'}, SMALL, {
    qrMode: 'off',
  });

  expect(lineCountOf(find('Near Hanuman Mandir'))).toBe(1);
  expect(lineCountOf(find('Uttar Pradesh'))).toBe(1);
});

it('drops the state, which the PIN implies, before cutting the street', async () => {
  const state = 'Dadra and Nagar Haveli and Daman and Diu';
  const {find, warnings} = await drawAt(
    {...RURAL, snapshot: {...RURAL.snapshot, name: LONG_ADDRESS.name, state}},
    SMALLEST,
  );

  expect(warnings).toContainEqual({kind: 'overflow'});
  expect(find('Dadra')).toEqual([]);
  expect(find('Rampur Kalan')).not.toEqual([]);
});

it('leaves the QR code off a label that had to be scaled down', async () => {
  const unbreakable = 'क्'.repeat(80);
  const {drawing, warnings} = await drawAt(
    addressLabel({...RAVI, line1: unbreakable}),
    SMALL,
  );

  expect(warnings).toEqual([{kind: 'overflow'}, {kind: 'qr-left-out'}]);
  expect(qrMark(drawing)).toBeUndefined();
});

it('warns of overflow, and keeps the name and town at no less than 7 pt', async () => {
  const {warnings, find} = await drawAt(
    addressLabel({...RAVI, line1: ENDLESS_STREET}),
    SMALL,
  );

  expect(warnings).toContainEqual({kind: 'overflow'});
  expect(find('Ravi Kumar')).not.toEqual([]);
  expect(sizePtOf(find('Pune'))).toBe(7);
});

it('cuts a long note and leaves the address whole', async () => {
  const {warnings, find} = await drawAt(
    {...addressLabel(LONG_ADDRESS), note: ENDLESS_STREET},
    SMALL,
  );

  expect(warnings).toContainEqual({kind: 'overflow'});
  expect(find(LONG_ADDRESS.line2)).not.toEqual([]);
});
