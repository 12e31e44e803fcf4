import type {TFunction} from 'i18next';
import type {Correction} from '@/entities/sheet/model/sheet';
import {signedMm} from '@/entities/sheet/ui/offsetWords';
import type {TestPageWords} from './testPage/legend';

function percent(scale: number): string {
  return (scale * 100).toFixed(1);
}

/** "X +2.0 mm, 100.0% · Y -0.5 mm, 101.2%": it tells one test page from another. */
export function correctionCode({
  offsetXmm,
  offsetYmm,
  scaleX,
  scaleY,
}: Correction): string {
  return `X ${signedMm(offsetXmm)} mm, ${percent(scaleX)}% · Y ${signedMm(offsetYmm)} mm, ${percent(scaleY)}%`;
}

export function scaleWords({scaleX, scaleY}: Correction, t: TFunction): string {
  return scaleX === 1 && scaleY === 1
    ? t('alignment.trueSize')
    : t('alignment.scaled', {x: percent(scaleX), y: percent(scaleY)});
}

export function testPageWords(
  sheetName: string,
  sizeLine: string,
  correction: Correction,
  t: TFunction,
): TestPageWords {
  return {
    top: t('alignment.page.top'),
    sheetName,
    facts: [
      sizeLine,
      t('alignment.page.correction', {code: correctionCode(correction)}),
    ],
    howToMeasure: [
      t('alignment.page.measureAcross'),
      t('alignment.page.measureDown'),
    ],
    aboutRuler: t('alignment.page.ruler'),
  };
}
