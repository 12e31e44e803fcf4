import {zipSync} from 'fflate';
import {CFB} from 'xlsx';
import {MAX_FILE_BYTES} from '@/features/import/model/file/refusal';
import {openOrderFile} from '@/features/import/model/openOrderFile';
import {tenPins} from '../../support/tenPins';
import {
  ASHA_ROW,
  BINA_ROW,
  HEADER,
  refusalOf,
  textFile,
  workbook,
} from './orderFiles';

function lockedWorkbook(): Uint8Array {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0]);
  CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
  return Uint8Array.from(CFB.write(container, {type: 'array'}));
}

function orderLines(count: number): string[] {
  return ['January', HEADER, ...Array<string>(count).fill(ASHA_ROW), ',Total'];
}

it.each([
  ['a file over 10 MB', new Uint8Array(MAX_FILE_BYTES + 1), 'too-large'],
  ['a locked workbook', lockedWorkbook(), 'password'],
  [
    'half a workbook',
    workbook({Orders: [['Name']]}).subarray(0, 900),
    'damaged',
  ],
  [
    'a photo',
    Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0),
    'not-a-spreadsheet',
  ],
  ['a PDF', textFile('%PDF-1.7', '1 0 obj'), 'not-a-spreadsheet'],
  [
    'a Word file',
    zipSync({'word/document.xml': textFile('<w/>')}),
    'not-a-spreadsheet',
  ],
  [
    'a sign-in page',
    textFile('<html><p>Sign in</p></html>'),
    'not-a-spreadsheet',
  ],
  ['an empty file', textFile(), 'no-addresses'],
  ['a header alone', textFile(HEADER), 'no-addresses'],
  [
    'a price list',
    textFile('SKU,Details', '560001,"Red, 6 metres with blouse"'),
    'no-addresses',
  ],
])('refuses %s', async (_, bytes, cause) => {
  expect(await refusalOf(bytes)).toBe(cause);
});

it.each([
  [2000, null],
  [2001, 'too-many-rows'],
  [3000, 'too-many-rows'],
])(
  'counts %i rows against the limit, without title or total',
  async (count, cause) => {
    const lines = orderLines(count);

    expect(await refusalOf(textFile(...lines))).toBe(cause);
    expect(
      await refusalOf(workbook({Orders: lines.map(line => line.split(','))})),
    ).toBe(cause);
  },
);

it('names the row where a quotation mark is left open', async () => {
  const bytes = textFile(
    HEADER,
    ASHA_ROW,
    'Dev,"Flat 2, Camp,Pune,411001,',
    BINA_ROW,
  );

  expect(await openOrderFile(bytes, tenPins)).toMatchObject({
    cause: 'open-quote',
    rowNumber: 3,
  });
});
