import {useState} from 'react';
import {
  isCorrectionInRange,
  MAX_OFFSET_MM,
} from '@/entities/sheet/model/correction';
import {roundTo} from '@/entities/sheet/model/millimetres';
import type {Correction, PageSize, Sheet} from '@/entities/sheet/model/sheet';
import {useCorrection, useSheetMemo} from '@/entities/sheet/model/useSheets';
import {signedMm} from '@/entities/sheet/ui/offsetWords';
import {parseDecimal, type Limits} from '@/shared/lib/numbers';
import {findSlips, type Slip} from './findSlips';
import type {Letter} from './measuringLines';
import {OFFSET_DECIMALS, refineCorrection} from './refineCorrection';

export const METHODS = ['offset', 'ruler'] as const;
export const OFFSET_LIMITS: Limits = {min: -MAX_OFFSET_MM, max: MAX_OFFSET_MM};

/** The two offsets and the four ruler readings, as they are typed. */
type Entries = Record<'x' | 'y' | Letter, string>;

interface Result {
  /** Null while something is missing or cannot be right. */
  correction: Correction | null;
  slips: Slip[];
}

export interface Measurement extends Result {
  method: (typeof METHODS)[number];
  entries: Entries;
  hasEdits: boolean;
  /** The corrections that the seller's recent test pages were printed with. */
  testPages: Correction[];
  measuredPage: Correction;
  setMethod: (method: Measurement['method']) => void;
  setEntry: (name: keyof Entries, text: string) => void;
  setMeasuredPage: (printedWith: Correction) => void;
  startAfresh: () => void;
}

function fromOffsets({x, y}: Entries, saved: Correction): Result {
  const correction = {
    ...saved,
    offsetXmm: roundTo(parseDecimal(x), OFFSET_DECIMALS),
    offsetYmm: roundTo(parseDecimal(y), OFFSET_DECIMALS),
  };
  return {
    correction: isCorrectionInRange(correction) ? correction : null,
    slips: [],
  };
}

function fromRuler(
  {A, B, C, D}: Entries,
  page: PageSize,
  printedWith: Correction,
): Result {
  const readings = {
    A: parseDecimal(A),
    B: parseDecimal(B),
    C: parseDecimal(C),
    D: parseDecimal(D),
  };
  if (Object.values(readings).some(Number.isNaN)) {
    return {correction: null, slips: []};
  }
  const measured = {page, printedWith, readings};
  const slips = findSlips(measured);
  return {
    correction: slips.length === 0 ? refineCorrection(measured) : null,
    slips,
  };
}

export function useMeasurement(sheet: Sheet): Measurement {
  const saved = useCorrection(sheet.id);
  const {testPages} = useSheetMemo(sheet.id);
  const [method, setMethod] = useState<Measurement['method']>('offset');
  const [typed, setTyped] = useState<Partial<Entries>>({});
  const [chosenPage, setMeasuredPage] = useState<Correction | null>(null);
  const measuredPage =
    testPages.find(page => page === chosenPage) ?? testPages[0] ?? saved;
  const entries = {
    x: signedMm(saved.offsetXmm),
    y: signedMm(saved.offsetYmm),
    A: '',
    B: '',
    C: '',
    D: '',
    ...typed,
  };

  return {
    ...(method === 'offset'
      ? fromOffsets(entries, saved)
      : fromRuler(entries, sheet, measuredPage)),
    method,
    entries,
    hasEdits: Object.keys(typed).length > 0,
    testPages,
    measuredPage,
    setMethod,
    setEntry: (name, text) => setTyped(last => ({...last, [name]: text})),
    setMeasuredPage,
    startAfresh: () => setTyped({}),
  };
}
