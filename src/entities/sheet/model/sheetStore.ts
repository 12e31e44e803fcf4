import type {StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Database} from '@/shared/storage/database';
import {isSamePage, paperOf} from './layoutRules';
import type {Correction, Sheet} from './sheet';
import {
  customSheetSchema,
  sheetMemoSchema,
  type CustomSheet,
  type SheetMemo,
} from './sheetSchemas';

export interface Sheets {
  customSheets: StoreApi<Sheet[]>;
  /** Kept apart from the sheets, so they outlive changes to the built-in list. */
  memos: StoreApi<ReadonlyMap<string, SheetMemo>>;
  putCustom: (sheet: CustomSheet) => void;
  removeCustom: (sheetId: string) => void;
  setCorrection: (sheetId: string, correction: Correction) => void;
  resetAlignment: (sheetId: string) => void;
  noteTestPage: (sheetId: string, printedWith: Correction) => void;
  setNextCell: (sheetId: string, cell: number) => void;
}

/** The one before the last too: a cancelled print dialog looks like a print. */
const TEST_PAGES_KEPT = 2;

const NOT_ALIGNED = {correction: null, testPages: []};

export const BLANK_MEMO: Omit<SheetMemo, 'id'> = {...NOT_ALIGNED, nextCell: 1};

function toSheet({id, name, layout}: CustomSheet): Sheet {
  return {
    ...layout,
    id,
    name,
    paper: paperOf(layout),
    builtIn: false,
    matches: [],
  };
}

export function createSheets(database: Database): Sheets {
  const custom = database.collection({
    name: 'sheets',
    schema: customSheetSchema,
    toState: rows =>
      rows.map(toSheet).sort((a, b) => a.name.localeCompare(b.name)),
  });
  const memos = database.collection<SheetMemo, ReadonlyMap<string, SheetMemo>>({
    name: 'sheetMemos',
    schema: sheetMemoSchema,
    toState: rows => new Map(rows.map(memo => [memo.id, memo])),
  });

  function memoOf(id: string): SheetMemo {
    return memos.rows().find(memo => memo.id === id) ?? {...BLANK_MEMO, id};
  }

  function remember(id: string, changes: Partial<SheetMemo>): void {
    memos.put([{...memoOf(id), ...changes}]);
  }

  function putCustom(sheet: CustomSheet): void {
    const {id, layout} = sheet;
    const before = custom.rows().find(row => row.id === id)?.layout ?? layout;
    custom.put([sheet]);
    if (!isSamePage(before, layout)) {
      remember(id, NOT_ALIGNED);
    }
    if (before.cols !== layout.cols || before.rows !== layout.rows) {
      remember(id, {nextCell: 1});
    }
  }

  return {
    customSheets: custom.store,
    memos: memos.store,
    putCustom,
    removeCustom(id) {
      custom.remove([id]);
      memos.remove([id]);
    },
    setCorrection: (id, correction) => remember(id, {correction}),
    resetAlignment: id => remember(id, NOT_ALIGNED),
    noteTestPage(id, printedWith) {
      const others = memoOf(id).testPages.filter(
        page => !shallow(page, printedWith),
      );
      remember(id, {
        testPages: [printedWith, ...others].slice(0, TEST_PAGES_KEPT),
      });
    },
    setNextCell: (id, nextCell) => remember(id, {nextCell}),
  };
}
