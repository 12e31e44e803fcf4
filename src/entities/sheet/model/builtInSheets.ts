import a4Sheets from './a4Sheets.json';
import {cellCount} from './cells';
import {PAPER_SIZES, type Sheet} from './sheet';

/** The usual sheet of one paper and count, and the other makes of it. */
export interface SheetGroup {
  usual: Sheet;
  otherMakes: Sheet[];
}

const DEFAULT_SHEET_ID = 'a4-12';

function a4Sheet({basis, ...figures}: (typeof a4Sheets)[number]): Sheet {
  return {...figures, ...PAPER_SIZES.A4, name: '', paper: 'A4', builtIn: true};
}

function wholePageSheet(id: string, paper: keyof typeof PAPER_SIZES): Sheet {
  const page = PAPER_SIZES[paper];
  return {
    ...page,
    id,
    name: '',
    paper,
    builtIn: true,
    matches: [],
    cols: 1,
    rows: 1,
    labelWmm: page.pageWmm,
    labelHmm: page.pageHmm,
    marginTopMm: 0,
    marginLeftMm: 0,
    gapXmm: 0,
    gapYmm: 0,
  };
}

export const BUILT_IN_SHEETS: readonly Sheet[] = [
  ...a4Sheets.map(a4Sheet),
  wholePageSheet('a5', 'A5'),
  wholePageSheet('4x6', '4x6'),
];

export function findBuiltInSheet(id: string): Sheet | undefined {
  return BUILT_IN_SHEETS.find(sheet => sheet.id === id);
}

/** For an id that is written in code, where a wrong one is a mistake. */
export function builtInSheet(id: string): Sheet {
  const sheet = findBuiltInSheet(id);
  if (!sheet) {
    throw new Error(`There is no sheet called "${id}"`);
  }
  return sheet;
}

export const DEFAULT_SHEET = builtInSheet(DEFAULT_SHEET_ID);

/** The first sheet listed for a paper and count is its usual one. */
function groupByCount(sheets: readonly Sheet[]): SheetGroup[] {
  const groups = new Map<string, SheetGroup>();
  for (const sheet of sheets) {
    const key = `${sheet.paper}/${cellCount(sheet)}`;
    const group = groups.get(key);
    if (group) {
      group.otherMakes.push(sheet);
    } else {
      groups.set(key, {usual: sheet, otherMakes: []});
    }
  }
  return [...groups.values()];
}

export const BUILT_IN_GROUPS = groupByCount(BUILT_IN_SHEETS);

export function isOtherMake(sheet: Sheet): boolean {
  return BUILT_IN_GROUPS.some(({otherMakes}) => otherMakes.includes(sheet));
}
