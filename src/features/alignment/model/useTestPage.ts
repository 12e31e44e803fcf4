import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {useCorrection, useSheets} from '@/entities/sheet/model/useSheets';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {useDevice} from '@/shared/device/device';
import {writePdf} from '@/shared/drawing/pdf/writePdf';
import {loadTypesetter} from '@/shared/drawing/text/typesetter';
import {useSave} from '@/shared/storage/useSave';
import {useToast} from '@/shared/ui/ToastProvider';
import {testPageWords} from './correctionWords';
import {drawTestPage} from './testPage/drawTestPage';

interface TestPagePrinting {
  isPrinting: boolean;
  /** Tells whether the page reached the print dialog. */
  print: () => Promise<boolean>;
}

/** Prints the test page by the same route as labels, with the saved correction. */
export function useTestPage(sheet: Sheet): TestPagePrinting {
  const {t} = useTranslation();
  const {fontSource, printDialog} = useDevice();
  const sheets = useSheets();
  const sheetWords = useSheetWords();
  const correction = useCorrection(sheet.id);
  const save = useSave();
  const toast = useToast();
  const [isPrinting, setPrinting] = useState(false);

  async function print(): Promise<boolean> {
    const name = 'Parchi test page';
    const words = testPageWords(
      sheetWords.name(sheet),
      sheetWords.sizeLine(sheet),
      correction,
      t,
    );
    setPrinting(true);
    try {
      const typesetter = await loadTypesetter(fontSource, [words.sheetName]);
      const pdf = await writePdf({
        title: name,
        pageCount: 1,
        drawPage: () => drawTestPage({sheet, correction, words}, typesetter),
      });
      await printDialog.print({
        name,
        pdf,
        pageWmm: sheet.pageWmm,
        pageHmm: sheet.pageHmm,
      });
      return await save(() => sheets.noteTestPage(sheet.id, correction));
    } catch {
      toast(t('alignment.printFailed'), 'error');
      return false;
    } finally {
      setPrinting(false);
    }
  }

  return {isPrinting, print};
}
