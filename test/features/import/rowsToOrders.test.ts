import {ASHA, ASHA_ROW, BINA, BINA_ROW, HEADER, readLines} from './orderFiles';

it.each([
  ['an empty row', ',,,,'],
  ['a totals row', ',Grand Total,,,2'],
  ['a total in Hindi', 'कुल योग,,,,'],
  ['a month’s total', 'Total for January,,,,2'],
  ['a day’s total', 'Day total,,,,2'],
  ['a repeated header', HEADER],
  ['a date between orders', 'Monday 5 Jan,,,,'],
])('skips %s', async (_, row) => {
  expect(await readLines(HEADER, ASHA_ROW, row, BINA_ROW)).toMatchObject({
    addresses: [ASHA, BINA],
    failures: [],
  });
});

it('keeps a customer whose name starts with "Total"', async () => {
  const {addresses} = await readLines(
    HEADER,
    ASHA_ROW.replace(ASHA.name, 'Total Sports'),
  );

  expect(addresses).toEqual([{...ASHA, name: 'Total Sports'}]);
});

it.each(['\n', '\r\n', '\r'])(
  'numbers rows that end in %j as a spreadsheet does',
  async end => {
    const lines = [
      'Orders',
      '',
      HEADER,
      'Dev,"Flat 2\nCamp",Pune,411001,',
      '',
      'Esha,,Pune,411001,',
    ];

    expect((await readLines(lines.join(end))).failures).toEqual([
      [6, 'no-address'],
    ]);
  },
);

it.each([
  ['repeat the address', `7,${ASHA_ROW},Blouse`, [ASHA]],
  ['have only the order number', '7,,,,,,Blouse', [ASHA]],
  ['have only the goods', ',,,,,,Blouse', [ASHA]],
  ['are another order', `8,${ASHA_ROW},Blouse`, [ASHA, ASHA]],
  ['go to another address', `7,${BINA_ROW},Blouse`, [ASHA, BINA]],
])(
  'makes one label a parcel where further rows %s',
  async (_, row, addresses) => {
    const result = await readLines(
      `Order No,${HEADER},Item`,
      `7,${ASHA_ROW},Saree`,
      row,
    );

    expect(result).toMatchObject({addresses, failures: []});
  },
);

it('prints a note beside its address, and alone as an item', async () => {
  const {labels} = await readLines(
    `${HEADER},Note`,
    `${ASHA_ROW},Call first`,
    ',,,,,Fragile',
  );

  expect(labels).toEqual([
    {kind: 'address', snapshot: ASHA, note: 'Call first'},
    {kind: 'item', text: 'Fragile'},
  ]);
});

it.each(['Notes', 'Customer Note', 'Remarks'])(
  'keeps "%s" off the label',
  async header => {
    const {labels} = await readLines(
      `${HEADER},${header}`,
      `${ASHA_ROW},Haggles a lot`,
    );

    expect(labels).toEqual([{kind: 'address', snapshot: ASHA}]);
  },
);

it.each([
  ['Lat,Lng', '18.5204,73.8567'],
  ['Location pin', '"https://maps.google.com/?q=18.5204,73.8567"'],
])('reads a location from "%s"', async (headers, cells) => {
  const {addresses} = await readLines(
    `${HEADER},${headers}`,
    `${ASHA_ROW},${cells}`,
  );

  expect(addresses).toEqual([{...ASHA, lat: 18.5204, lng: 73.8567}]);
});
