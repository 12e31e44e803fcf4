import {takeNetworkUses} from '../support/airplaneMode';
import {expectScreen, expectText, pasteAndParse, tap} from '../support/app';
import {SUNITA_MESSAGE} from '../support/messages';
import {openShop, printedDocuments, tapPrint} from '../support/printing';

// Every screen test runs in airplane mode, and fails if it reaches for the network.

it.each(['fetch', 'XMLHttpRequest', 'WebSocket'])(
  'notices a use of %s',
  name => {
    expect(() => globalThis[name]()).toThrow('airplane mode');
    expect(takeNetworkUses()).toEqual([name]);
  },
);

it('takes a message to the print dialog without the network', async () => {
  const app = await openShop([]);
  await pasteAndParse(SUNITA_MESSAGE);
  await tap('Add to queue');
  await tapPrint();
  await expectScreen('Print');
  await tapPrint();
  await expectText('Did 1 label print?');

  expect(printedDocuments(app)).toHaveLength(1);
  expect(takeNetworkUses()).toEqual([]);
});
