import {
  ASHA,
  ASHA_ROW,
  BINA,
  BINA_ROW,
  HEADER,
  readFile,
  readLines,
  textFile,
  workbook,
} from './orderFiles';

const CLEAN = [HEADER, ASHA_ROW, BINA_ROW].join('\n');
const CELLS = CLEAN.split('\n').map(line => line.split(','));

it.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['bars', CLEAN.replaceAll(',', '|')],
  ['a line that names the separator', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['spaces before quoted cells', CLEAN.replace(/,([^,\n]+)/g, ', "$1"')],
  ['a million empty rows below', CLEAN + '\n,,,,'.repeat(1_000_000)],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
])('reads text with %s', async (_, text) => {
  expect(await readLines(text)).toMatchObject({
    addresses: [ASHA, BINA],
    failures: [],
  });
});

it.each(['xlsx', 'biff8', 'ods', 'xlml', 'html'] as const)(
  'reads a workbook saved as %s',
  async bookType => {
    const {addresses} = await readFile(workbook({Orders: CELLS}, bookType));

    expect(addresses).toEqual([ASHA, BINA]);
  },
);

it.each([
  ['utf8', '', 'आशा राव'],
  ['utf8', '\ufeff', 'आशा राव'],
  ['utf16le', '\ufeff', 'आशा राव'],
  ['latin1', '', 'Renée Dias'],
] as const)('reads a name in %s', async (encoding, mark, name) => {
  const bytes = Buffer.from(mark + CLEAN.replace(ASHA.name, name), encoding);
  const {addresses} = await readFile(Uint8Array.from(bytes));

  expect(addresses[0]?.name).toBe(name);
});

it('reads a Hindi name far down an English file', async () => {
  const english = Array<string>(500).fill(BINA_ROW);
  const {addresses} = await readLines(
    HEADER,
    ...english,
    ASHA_ROW.replace(ASHA.name, 'आशा राव'),
  );

  expect(addresses.at(-1)?.name).toBe('आशा राव');
});

it('takes quotation marks as text in a report that never quotes', async () => {
  const report = [
    `${HEADER},Item`,
    `${ASHA_ROW},"Kashi saree`,
    `${BINA_ROW},Petticoat 38"`,
  ];
  const {addresses} = await readFile(
    textFile(report.join('\n').replaceAll(',', '\t')),
  );

  expect(addresses).toEqual([ASHA, BINA]);
});

it('passes over the tabs of stock and of pickup addresses', async () => {
  const {addresses} = await readFile(
    workbook({
      Stock: [
        ['Item', 'Price'],
        ['Saree', 1450],
      ],
      'Pickup address': CELLS,
      Orders: CELLS.slice(0, 2),
    }),
  );

  expect(addresses).toEqual([ASHA]);
});

it('finds an order below thousands of empty rows', async () => {
  const gap = Array<string[]>(3000).fill([]);
  const rows = [...CELLS.slice(0, 2), ...gap, ...CELLS.slice(2)];

  expect((await readFile(workbook({Orders: rows}))).addresses).toEqual([
    ASHA,
    BINA,
  ]);
});
