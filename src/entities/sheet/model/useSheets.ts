import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {DEFAULT_SHEET, findBuiltInSheet} from './builtInSheets';
import {cellCount} from './cells';
import {isCellOf} from './placement';
import {NO_CORRECTION, type Correction, type Sheet} from './sheet';
import {BLANK_MEMO, type Sheets} from './sheetStore';

export const [SheetsContext, useSheets] =
  createRequiredContext<Sheets>('Sheets');

export function useCustomSheets(): Sheet[] {
  return useStore(useSheets().customSheets);
}

/** An id that names no sheet, such as a deleted one's, gives the default sheet. */
export function useSheet(id: string | null): Sheet {
  const custom = useCustomSheets().find(sheet => sheet.id === id);
  return findBuiltInSheet(id ?? '') ?? custom ?? DEFAULT_SHEET;
}

export function useSheetMemo(sheetId: string): typeof BLANK_MEMO {
  return useStore(useSheets().memos, memos => memos.get(sheetId) ?? BLANK_MEMO);
}

export function useCorrection(sheetId: string): Correction {
  return useSheetMemo(sheetId).correction ?? NO_CORRECTION;
}

export function useIsAligned(sheetId: string): boolean {
  return useSheetMemo(sheetId).correction !== null;
}

/** The first free cell of the part-used sheet: 1 for a new one. */
export function useNextCell(sheet: Sheet): number {
  const {nextCell} = useSheetMemo(sheet.id);
  return isCellOf(cellCount(sheet), nextCell) ? nextCell : 1;
}
