import assert from 'node:assert/strict';
import {after, before, it} from 'node:test';
import {DEFAULT_SHEET} from '@/entities/sheet/model/builtInSheets';
import {cellBox} from '@/entities/sheet/model/cells';
import {launchChromium} from '../../dev/chromium';
import {RAVI_MESSAGE, SUNITA_MESSAGE} from '../support/messages';
import {renderPdf} from '../support/readPdf';
import {readQrIn} from '../support/readQr';
import {openPhone, startPreview} from './preview';

let preview: Awaited<ReturnType<typeof startPreview>>;
let browser: Awaited<ReturnType<typeof launchChromium>>;

before(async () => {
  browser = await launchChromium();
  preview = await startPreview();
});

after(async () => {
  preview?.stop();
  await browser?.close();
});

type Phone = Awaited<ReturnType<typeof openPhone>>;

async function pasteIntoQueue({tap, copy}: Phone, message: string) {
  await copy(message);
  await tap('Paste');
  await tap('Paste what I copied');
  await tap('Add to queue');
}

async function printedPdf({panel, page}: Phone) {
  const url = await panel.getByRole('link', {name: /PDF/}).getAttribute('href');
  return Uint8Array.from(
    await page.evaluate(
      async blob => [...(await (await fetch(blob)).bytes())],
      url,
    ),
  );
}

it('prints an English and a Hindi message as two labels', async () => {
  const phone = await openPhone(browser, preview.url);
  await phone.tap(/Add your shop/);
  await phone.fill('Name', 'Gulab Sarees');
  await phone.fill('PIN code', '302003');
  await phone.tap('Save');
  await pasteIntoQueue(phone, RAVI_MESSAGE);
  await phone.tap('Add a label');
  await pasteIntoQueue(phone, SUNITA_MESSAGE);
  await phone.tap('Print 2 labels');
  await phone.see('Page 1 of 1');
  await phone.tap('Print 2 labels');
  await phone.tap('Yes, printed');
  await phone.tap('Clear 2 labels');
  await phone.see('No labels yet');

  const [sheet] = await renderPdf(await printedPdf(phone));
  assert.match(readQrIn(sheet, cellBox(DEFAULT_SHEET, 1)), /411001$/);
  assert.match(readQrIn(sheet, cellBox(DEFAULT_SHEET, 2)), /342003$/);
  assert.deepEqual(phone.errors, []);
});

it('keeps the queue across a reload', async () => {
  const phone = await openPhone(browser, preview.url);
  await pasteIntoQueue(phone, RAVI_MESSAGE);
  await phone.see('Print 1 label');
  await phone.page.reload();

  assert.match(
    await phone.page.getByRole('button', {name: /^Ravi Kumar/}).innerText(),
    /Pune · 411001/,
  );
});

it('opens a panel again after it was closed', async () => {
  const phone = await openPhone(browser, preview.url);
  await pasteIntoQueue(phone, RAVI_MESSAGE);
  for (const answer of ['Cancel', 'Cancel', 'Delete']) {
    await phone.tap('Delete Ravi Kumar');
    await phone.tap(answer);
    await phone.seeGone('Delete this label?');
  }

  await phone.see('No labels yet');
  assert.deepEqual(phone.errors, []);
});

it('runs no font, spreadsheet, QR or PDF code at start-up', async () => {
  const {page, see} = await openPhone(browser, preview.url);
  await see('No labels yet');

  // Metro's own table of modules, which runs each one on first use as it does on a phone.
  const started = await page.evaluate(() =>
    [...globalThis.__r.getModules().values()]
      .filter(module => module.isInitialized)
      .map(module => module.verboseName),
  );

  assert(started.some(name => name.includes('QueueScreen')));
  assert.deepEqual(
    started.filter(name =>
      /fontkit|xlsx|papaparse|qrcode|pdf-lib|jpeg-js/.test(name),
    ),
    [],
  );
});

it('does not let a double tap press the next screen’s button', async () => {
  const {page, tap, copy, see} = await openPhone(browser, preview.url);
  await copy(`${RAVI_MESSAGE}\n\n${SUNITA_MESSAGE}`);
  await tap('Paste');
  await tap('Paste what I copied');
  await tap('Review them in turn');
  await page.getByRole('button', {name: 'Add to queue'}).dblclick({delay: 120});
  await see('Address 2 of 2');
  await tap('Skip');

  assert.match(
    await page.getByRole('button', {name: /^Print/}).innerText(),
    /Print 1 label/,
  );
});
