import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {printCommand} from '../../../dev/cli/printCommand';
import {decodePaper} from '../../../dev/thermal/decodePaper';
import {renderPdf} from '../../support/readPdf';

const ADDRESS_ROW = {
  address: {
    name: 'Ravi Kumar',
    line1: 'Flat 2',
    line2: null,
    pin: '411001',
    lat: null,
    doubts: ['phone'],
  },
};
const JOB = {sheet: 'a4-12', rows: [ADDRESS_ROW, {item: 'Fragile'}]};

let folder: string;
let outFile: string;

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'parchi-'));
  outFile = path.join(folder, 'out');
});

afterEach(() => rmSync(folder, {recursive: true}));

async function run(changes: object): Promise<unknown> {
  const jobFile = path.join(folder, 'job.json');
  writeFileSync(jobFile, JSON.stringify({...JOB, ...changes}));
  return JSON.parse(await printCommand(jobFile, outFile));
}

it('writes one PDF of all pages, and counts warned rows from 1', async () => {
  const answer = await run({start: 12, rows: [ADDRESS_ROW, {item: '李'}]});

  expect(answer).toEqual({
    pages: 2,
    warnings: [{row: 2, kind: 'missing-glyph'}],
  });
  expect(await renderPdf(readFileSync(outFile), 1)).toHaveLength(2);
});

it.each(['receipt58', 'receipt80'])(
  "writes a printer's bytes for %s",
  async sheet => {
    expect(await run({sheet})).toEqual({pages: 2, warnings: []});
    expect(decodePaper(readFileSync(outFile))).toHaveLength(2);
  },
);

it('warns that a Shop code needs a location', async () => {
  expect(await run({qr: 'shop'})).toMatchObject({
    warnings: [{row: 1, kind: 'no-shop-location'}],
  });
});

it.each([
  [{sheet: 'a4-13'}, 'There is no sheet "a4-13"'],
  [{sheet: 'a4-65'}, 'item rows only, and row 1 is an address'],
  [{start: 13}, 'from 1 to 12'],
  [{offsetXmm: 11}, 'offsetXmm'],
  [{scaleY: 0.5}, 'scaleY'],
  [{qr: 'sender'}, 'qr'],
  [{rows: []}, 'nothing to print'],
  [{rows: [{item: 'Gift'}, {}]}, 'row 2, address'],
  [{rows: [{...ADDRESS_ROW, codRupees: 14.5}]}, 'row 1, codRupees'],
  [{rows: [{address: {}}]}, 'row 1. Its address is empty'],
  [{rows: [{item: 'x'.repeat(20_001)}]}, 'over 20000 letters'],
  [
    {rows: [{...ADDRESS_ROW, payment: 'prepaid', codRupees: 5}]},
    'both prepaid and COD',
  ],
  [{logo: 'job.json'}, 'not a readable PNG or JPG'],
])('refuses %j and writes nothing', async (changes, cause) => {
  await expect(run(changes)).rejects.toThrow(cause);
  expect(existsSync(outFile)).toBe(false);
});
