import {screen} from '@testing-library/react-native';
import {NITHIN, RAVI} from '../../../dev/samples/sampleAddresses';
import {addressLabel, itemLabel} from '../../../dev/samples/sampleShop';
import {expectScreen, expectText, tap} from '../../support/app';
import {RAVI_MESSAGE} from '../../support/messages';
import {
  addressLabels,
  chooseStock,
  openPrint,
  previewedCells,
  printedDocuments,
  tapPrint,
} from '../../support/printing';
import {renderPdf} from '../../support/readPdf';

it('leads from a doubt to its address', async () => {
  await openPrint([addressLabel(NITHIN)]);
  await tapPrint();
  await tap(/1 address needs a check/);
  await expectScreen('Edit address');
});

it('leads from a missing From address to its setting', async () => {
  await openPrint(addressLabels(1), ({settings}) =>
    settings.update({from: null}),
  );
  await tapPrint();
  await tap(/No From address/);
  await expectScreen('From address and logo');
});

it('warns when the QR should lead to a shop with no location', async () => {
  await openPrint(addressLabels(1));
  await tap('Shop', 'radio');
  await tap('Set it');
  await expectScreen('Shop location');
});

it('marks a label that overflows in the preview', async () => {
  await openPrint([
    addressLabel({...RAVI, line2: 'Behind the old mill, '.repeat(60)}),
  ]);
  expect(await screen.findByLabelText(/does not fit/)).toBeOnTheScreen();
});

it('lists a label with letters that no font has', async () => {
  await openPrint([itemLabel('易碎')]);
  await tapPrint();
  await expectText('1 label has letters that cannot print');
});

it('offers to print the items alone on small stickers', async () => {
  await openPrint([addressLabel(RAVI), itemLabel('Gift'), itemLabel('Urgent')]);
  await chooseStock(/^65 per sheet/);
  await expectText(/too small for addresses/);
  await tap('Print 2 items only');
  await expectText('Did 2 labels print?');
});

it('picks the start from a large grid on the 110 sheet', async () => {
  await openPrint([itemLabel('Gift')], ({settings}) =>
    settings.update({lastSheetId: 'a4-110'}),
  );
  await tap(/^Label 40:/);
  await tap('87', 'radio');
  expect(await previewedCells()).toEqual([87]);
});

it('refuses a print that is too long, and names the limit', async () => {
  await openPrint([], ({queue}) =>
    queue.addRows(addressLabels(7).map(label => ({label, copies: 500}))),
  );
  await expectText(/at most 3,000 labels/);
  expect(screen.getByRole('button', {name: /^Print 3/})).toBeDisabled();
});

it('sends nothing when a long job is cancelled', async () => {
  const app = await openPrint([], ({queue}) =>
    queue.addRows(addressLabels(4).map(label => ({label, copies: 500}))),
  );
  await tapPrint();
  await tap('Cancel');
  await screen.findByRole('button', {name: /^Print 2/});
  expect(printedDocuments(app)).toEqual([]);
});

it('saves the PDF as a file', async () => {
  const app = await openPrint(addressLabels(13));
  await tap('Save as PDF');
  await expectText('PDF saved');
  expect(await renderPdf(app.device.filePicker.saved[0].bytes, 1)).toHaveLength(
    2,
  );
});

it('lists a label that leaves out the COD of its message', async () => {
  await openPrint([
    {...addressLabel(RAVI), message: `${RAVI_MESSAGE}\nCOD 900`},
  ]);
  await tapPrint();
  await expectText('1 message says COD, but its label does not');
});
