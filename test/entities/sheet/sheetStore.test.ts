import {NO_CORRECTION, PAPER_SIZES} from '@/entities/sheet/model/sheet';
import {createSheets, type Sheets} from '@/entities/sheet/model/sheetStore';
import {openDatabase} from '@/shared/storage/database';
import {JAR_LABELS} from '../../support/jarLabels';
import {createMemoryRepository} from '../../support/memoryRepository';

const TWO_RIGHT = {...NO_CORRECTION, offsetXmm: 2};
const THREE_RIGHT = {...NO_CORRECTION, offsetXmm: 3};

/** The sheets as the app finds them when it next starts. */
async function reopenedAfter(
  makeChanges: (sheets: Sheets) => void,
): Promise<Sheets> {
  const repository = createMemoryRepository();
  const database = await openDatabase(repository);
  const sheets = createSheets(database);
  await database.commit(() => makeChanges(sheets));
  return createSheets(await openDatabase(repository));
}

async function jarMemoAfter(makeChanges: (sheets: Sheets) => void) {
  const {memos} = await reopenedAfter(sheets => {
    sheets.putCustom(JAR_LABELS);
    sheets.setCorrection(JAR_LABELS.id, TWO_RIGHT);
    sheets.setNextCell(JAR_LABELS.id, 5);
    makeChanges(sheets);
  });
  return memos.getState().get(JAR_LABELS.id);
}

it('keeps the correction of a sheet that this release does not list', async () => {
  const {memos} = await reopenedAfter(sheets => {
    sheets.setCorrection('a4-48', TWO_RIGHT);
    sheets.setCorrection('a4-12', THREE_RIGHT);
  });
  expect(memos.getState().get('a4-48')?.correction).toEqual(TWO_RIGHT);
});

it.each([
  [
    'keeps everything when a margin changes',
    {marginTopMm: 9},
    {correction: TWO_RIGHT, nextCell: 5},
  ],
  [
    'starts a new sheet when the rows change',
    {rows: 2},
    {correction: TWO_RIGHT, nextCell: 1},
  ],
  [
    'drops the correction when the paper changes',
    PAPER_SIZES.A4,
    {correction: null},
  ],
])('%s', async (_, change, memo) => {
  const edited = {...JAR_LABELS, layout: {...JAR_LABELS.layout, ...change}};
  expect(await jarMemoAfter(sheets => sheets.putCustom(edited))).toMatchObject(
    memo,
  );
});

it('forgets all about a deleted sheet', async () => {
  expect(
    await jarMemoAfter(sheets => sheets.removeCustom(JAR_LABELS.id)),
  ).toBeUndefined();
});

it('remembers the last two different test pages, newest first', async () => {
  const memo = await jarMemoAfter(sheets => {
    for (const page of [NO_CORRECTION, TWO_RIGHT, THREE_RIGHT, THREE_RIGHT]) {
      sheets.noteTestPage(JAR_LABELS.id, page);
    }
  });
  expect(memo?.testPages).toEqual([THREE_RIGHT, TWO_RIGHT]);
});

it.each([{cols: 3}, {rows: 1.5}, {gapXmm: -1}, {pageWmm: Infinity}])(
  'refuses to store a layout with %p',
  async change => {
    const broken = {...JAR_LABELS, layout: {...JAR_LABELS.layout, ...change}};
    await expect(
      reopenedAfter(sheets => sheets.putCustom(broken)),
    ).rejects.toThrow('Invalid');
  },
);
