import {DEFAULT_SHEET} from '@/entities/sheet/model/builtInSheets';
import {cellBox} from '@/entities/sheet/model/cells';
import {expectScreen, expectText, tap} from '../support/app';
import {RAVI_MESSAGE} from '../support/messages';
import {openShop, printedDocuments, tapPrint} from '../support/printing';
import {renderPdf} from '../support/readPdf';
import {readQrIn} from '../support/readQr';

it('prints a QR that leads to the location in a shared message', async () => {
  const app = await openShop([]);
  await app.share({kind: 'text', text: `${RAVI_MESSAGE}\n18.5204,73.8567`});
  await tap('Add to queue');
  await tapPrint();
  await expectScreen('Print');
  await tapPrint();
  await expectText('Did 1 label print?');

  const [page] = await renderPdf(printedDocuments(app)[0].pdf);
  expect(readQrIn(page, cellBox(DEFAULT_SHEET, 1))).toBe(
    'https://www.google.com/maps?q=18.5204,73.8567',
  );
});
