import {
  ASHA,
  ASHA_ROW,
  HEADER,
  readFile,
  readLines,
  workbook,
} from './orderFiles';

function readAshaWith(original: string, cell: string) {
  return readLines(HEADER, ASHA_ROW.replace(original, cell));
}

it.each([
  '411001.0',
  "'411001",
  '"4,11,001"',
  '411 001',
  '४११००१',
  '="411001"',
  '4.11001E+05',
])('reads the PIN %s', async cell => {
  expect((await readAshaWith(ASHA.pin, cell)).addresses).toEqual([ASHA]);
});

it.each([
  ['12', 'bad-pin'],
  ['4110011', 'bad-pin'],
  ['411O01', 'bad-pin'],
  ['011001', 'bad-pin'],
  ['4.11E+05', 'bad-pin'],
  ['', 'no-pin'],
])('fails a row with the PIN "%s"', async (cell, reason) => {
  expect((await readAshaWith(ASHA.pin, cell)).failures).toEqual([[2, reason]]);
});

it('takes the PIN from the address only where its column is empty', async () => {
  const result = await readLines(
    HEADER,
    'Asha Rao,12 MG Road 411001,Pune,,9822014563',
    'Asha Rao,12 MG Road 411001,Pune,4110,9822014563',
  );

  expect(result).toMatchObject({addresses: [ASHA], failures: [[3, 'bad-pin']]});
});

it.each([
  ['12 MG Road,Karnataka,411001', 'other-state'],
  ['12 MG Road,,999999', 'not-in-directory'],
  ['"12 MG Road, Mumbai 400001",,411001', 'several'],
])('imports %s with a doubt', async (cells, reason) => {
  const {addresses} = await readLines(
    'Name,Address,State,PIN',
    `Asha Rao,${cells}`,
  );

  expect(addresses[0]?.doubts).toMatchObject([{field: 'pin', reason}]);
});

it.each(['9822014563.0', '+91 98220-14563', '919822014563', "'09822014563"])(
  'reads the phone %s',
  async cell => {
    expect((await readAshaWith(ASHA.phone, cell)).addresses).toEqual([ASHA]);
  },
);

it.each(['9.82201E+09', '9.19822E+11', '982201456', ''])(
  'leaves the phone "%s" blank and flags it',
  async cell => {
    const {addresses} = await readAshaWith(ASHA.phone, cell);

    expect(addresses).toMatchObject([{phone: '', doubts: [{field: 'phone'}]}]);
  },
);

it('does not trust a rounded phone that was saved again as a workbook', async () => {
  const rows = [
    HEADER.split(','),
    [ASHA.name, ASHA.line1, ASHA.city, 411001, 919822000000],
  ];
  const {addresses} = await readFile(workbook({Orders: rows}));

  expect(addresses).toMatchObject([{phone: '', doubts: [{field: 'phone'}]}]);
});

it('flags no phone in a file that has no phone column', async () => {
  const {addresses} = await readLines(
    'Name,Address,PIN',
    'Asha Rao,12 MG Road,411001',
  );

  expect(addresses).toEqual([{...ASHA, phone: ''}]);
});
