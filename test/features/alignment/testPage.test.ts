import {
  BUILT_IN_SHEETS,
  builtInSheet,
  DEFAULT_SHEET,
} from '@/entities/sheet/model/builtInSheets';
import {cellBoxes} from '@/entities/sheet/model/cells';
import {inkMarginMm} from '@/entities/sheet/model/inkArea';
import {NO_CORRECTION, type Sheet} from '@/entities/sheet/model/sheet';
import {testPageWords} from '@/features/alignment/model/correctionWords';
import {drawTestPage} from '@/features/alignment/model/testPage/drawTestPage';
import {
  centredRect,
  centreOf,
  overlaps,
} from '@/features/alignment/model/testPage/guides';
import type {Box, Drawing} from '@/shared/drawing/drawing';
import {inkBox} from '@/shared/drawing/marks';
import {loadTypesetter} from '@/shared/drawing/text/typesetter';
import {createI18n} from '@/shared/i18n/createI18n';
import {LANGUAGES} from '@/shared/i18n/language';
import {fileFontSource} from '../../../dev/standIns/fileFontSource';

async function testPageOf(
  sheet: Sheet,
  language = 'en',
  correction = NO_CORRECTION,
) {
  const words = testPageWords(
    '12 per sheet',
    'A4 · 100 × 44 mm',
    correction,
    createI18n(language).t,
  );
  return drawTestPage(
    {sheet, correction, words},
    await loadTypesetter(fileFontSource, []),
  );
}

const textCount = ({marks}: Drawing) =>
  marks.filter(mark => mark.kind === 'text').length;

describe.each(BUILT_IN_SHEETS)('the test page of $id', sheet => {
  it('keeps all ink out of the paper’s margin', async () => {
    const ink = inkBox((await testPageOf(sheet)).marks);
    const clearancesMm = [
      ink.xMm,
      ink.yMm,
      sheet.pageWmm - ink.xMm - ink.widthMm,
      sheet.pageHmm - ink.yMm - ink.heightMm,
    ];
    expect(Math.min(...clearancesMm)).toBeGreaterThan(
      inkMarginMm(sheet) - 0.001,
    );
  });

  it('has a crosshair in the middle of every label', async () => {
    const lines = (await testPageOf(sheet)).marks.filter(
      mark => mark.kind === 'rect',
    );
    const isMarked = (cell: Box) =>
      lines.some(line =>
        overlaps(line, centredRect(centreOf(cell), 0.01, 0.01)),
      );
    expect(cellBoxes(sheet).filter(cell => !isMarked(cell))).toEqual([]);
  });

  it.each(LANGUAGES)('has room for all of its words in %s', async language => {
    const roomiest = await testPageOf(builtInSheet('a4-2'), language);
    expect(textCount(await testPageOf(sheet, language))).toBe(
      textCount(roomiest),
    );
  });
});

it('moves with the saved correction', async () => {
  const plain = inkBox((await testPageOf(DEFAULT_SHEET)).marks);
  const moved = inkBox(
    (await testPageOf(DEFAULT_SHEET, 'en', {...NO_CORRECTION, offsetYmm: 2}))
      .marks,
  );
  expect(moved.yMm - plain.yMm).toBeCloseTo(2);
});
