import {expectText, openApp, tap} from '../support/app';
import {RAVI_MESSAGE} from '../support/messages';
import {addressLabels, openShop, printedDocuments} from '../support/printing';

async function tapInTurn(names: (string | RegExp)[]) {
  for (const name of names) {
    await tap(name);
  }
  await expectText(/^Did \d labels? print/);
}

it('takes a new seller from the clipboard to the print dialog in six taps', async () => {
  const app = await openApp();
  app.device.clipboard.text = RAVI_MESSAGE;

  await tapInTurn([
    'Paste',
    'Paste what I copied',
    'Add to queue',
    'Print 1 label',
    'Print 1 label',
    'Print anyway',
  ]);

  expect(printedDocuments(app)).toHaveLength(1);
});

it('takes six taps too when the queue already has labels', async () => {
  const app = await openShop(addressLabels(1));
  app.device.clipboard.text = RAVI_MESSAGE;

  await tapInTurn([
    'Add a label',
    'Paste',
    'Paste what I copied',
    'Add to queue',
    'Print 2 labels',
    'Print 2 labels',
  ]);

  expect(printedDocuments(app)).toHaveLength(1);
});
