import {useMemo} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {isOtherMake} from '../model/builtInSheets';
import {cellCount} from '../model/cells';
import {formatMm} from '../model/millimetres';
import type {Sheet} from '../model/sheet';

interface SheetWords {
  /** "12 per sheet" */
  name: (sheet: Sheet) => string;
  /** "A4" */
  paper: (sheet: Sheet) => string;
  /** "A4 · 100 × 44 mm" */
  sizeLine: (sheet: Sheet) => string;
}

function size(t: TFunction, widthMm: number, heightMm: number): string {
  return t('sheets.size', {
    width: formatMm(widthMm),
    height: formatMm(heightMm),
  });
}

function paperName(t: TFunction, {paper, pageWmm, pageHmm}: Sheet): string {
  return t(`sheets.paper.${paper}`, {size: size(t, pageWmm, pageHmm)});
}

function nameOf(t: TFunction, sheet: Sheet): string {
  const labels = cellCount(sheet);
  if (!sheet.builtIn) {
    return sheet.name;
  }
  if (labels === 1) {
    return t('sheets.wholePage', {paper: paperName(t, sheet)});
  }
  const name = t('sheets.perSheet', {labels});
  return isOtherMake(sheet) ? `${name} (${sheet.matches.join(', ')})` : name;
}

export function useSheetWords(): SheetWords {
  const {t} = useTranslation();
  return useMemo(
    () => ({
      name: sheet => nameOf(t, sheet),
      paper: sheet => paperName(t, sheet),
      sizeLine: sheet =>
        `${paperName(t, sheet)} · ${size(t, sheet.labelWmm, sheet.labelHmm)}`,
    }),
    [t],
  );
}
