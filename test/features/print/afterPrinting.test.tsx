import type {Stores} from '@/app/stores';
import type {Label} from '@/entities/label/model/label';
import {pause} from '@/shared/lib/pause';
import {itemLabel} from '../../../dev/samples/sampleShop';
import {expectScreen, expectText, tap} from '../../support/app';
import {RAVI_MESSAGE} from '../../support/messages';
import {
  addressLabels,
  openPrint,
  previewedCells,
  printedDocuments,
  tapPrint,
} from '../../support/printing';
import {renderPdf} from '../../support/readPdf';

async function printAndAnswer(...answers: (string | RegExp)[]) {
  await tapPrint();
  for (const answer of answers) {
    await tap(answer);
  }
}

it('changes nothing when the labels did not print', async () => {
  const app = await openPrint(addressLabels(2));
  const before = await app.device.repository.load();
  await printAndAnswer('No, not printed');
  expect(await app.device.repository.load()).toEqual(before);
});

it('clears the printed rows when the seller agrees', async () => {
  await openPrint(addressLabels(2));
  await printAndAnswer('Yes, printed', 'Clear 2 labels');
  await expectText('No labels yet');
});

it('leaves kept rows out of the next print', async () => {
  const app = await openPrint(addressLabels(2));
  await printAndAnswer('Yes, printed', 'Keep in the queue');
  await app.share({kind: 'text', text: RAVI_MESSAGE});
  await tap('Add to queue');
  await expectText('Print 1 label');
});

it('starts the next print at the next free cell', async () => {
  await openPrint(addressLabels(2));
  await printAndAnswer(
    'Yes, printed',
    'Keep in the queue',
    'Print 2 labels again',
  );
  expect(await previewedCells()).toEqual([3, 4]);
});

it('goes back to the first cell with "New sheet"', async () => {
  await openPrint(addressLabels(1), ({sheets}) =>
    sheets.setNextCell('a4-12', 7),
  );
  await tap('New sheet');
  expect(await previewedCells()).toEqual([1]);
});

it('says so when the print dialog does not open', async () => {
  const app = await openPrint(addressLabels(1));
  app.device.printDialog.store.setState({failing: true});
  await tapPrint();
  await expectText(/Could not print/);
});

it('asks again when the answer could not be saved', async () => {
  const app = await openPrint(addressLabels(1));
  app.device.repository.setFailing(true);
  await printAndAnswer('Yes, printed');
  await expectText('Could not save');
  app.device.repository.setFailing(false);
  await tap('Yes, printed');
  await expectText('Clear 1 label');
});

it('leaves the part-used sheet alone when printing on plain paper', async () => {
  const app = await openPrint(addressLabels(1), ({sheets}) =>
    sheets.setNextCell('a4-12', 7),
  );
  await tap('Cut lines', 'switch');
  await printAndAnswer('Yes, printed', 'Keep in the queue');
  expect(
    (await app.stored()).sheets.memos.getState().get('a4-12').nextCell,
  ).toBe(7);
});

it('opens a share that waited for the end of a print', async () => {
  const app = await openPrint(addressLabels(1));
  const {commit} = app.device.repository;
  app.device.repository.commit = changes =>
    pause(150).then(() => commit(changes));
  await tapPrint();
  await expectText('Did 1 label print?');
  await app.share({kind: 'text', text: '18.5204,73.8567'});
  await tap('Yes, printed');
  await tap('Keep in the queue');
  await expectScreen('Shared location');
});

describe('where only a one-page job prints at true size', () => {
  async function openOnAndroid16(
    labels: Label[],
    seed?: (stores: Stores) => void,
  ) {
    const app = await openPrint(labels, seed);
    app.device.printDialog.store.setState({shrinksLongJobs: true});
    return app;
  }

  it('sends label sheets one at a time', async () => {
    const app = await openOnAndroid16(addressLabels(25));
    await printAndAnswer('Yes, print sheet 2');
    await expectText(/^Sheet 2 of 3/);
    expect(await renderPdf(printedDocuments(app)[1].pdf, 1)).toHaveLength(1);
  });

  it('goes on to the next sheet though a share has arrived', async () => {
    const app = await openOnAndroid16(addressLabels(13));
    await tapPrint();
    await app.share({kind: 'text', text: RAVI_MESSAGE});
    await tap('Yes, print sheet 2');
    await expectText(/^Sheet 2 of 2/);
  });

  it('sends plain paper with cut lines as one job', async () => {
    const app = await openOnAndroid16(addressLabels(25), ({settings}) =>
      settings.update({cutLines: true}),
    );
    await tapPrint();
    await expectText('Did 25 labels print?');
    expect(await renderPdf(printedDocuments(app)[0].pdf, 1)).toHaveLength(3);
  });

  it('keeps the rest ready, on a new sheet, after stopping midway', async () => {
    await openOnAndroid16(addressLabels(5));
    await tap(/^Label 10:/);
    await printAndAnswer('Yes, and stop here');
    await expectText('Print 2 labels');
    expect(await previewedCells()).toEqual([1, 2]);
  });

  it('keeps the copies that a row still needs', async () => {
    const app = await openOnAndroid16([], ({queue}) =>
      queue.addRows([{label: itemLabel('Gift'), copies: 20}]),
    );
    await printAndAnswer('Yes, and stop here');
    await expectText('Print 8 labels');
    expect(await app.queued()).toMatchObject([{copies: 20, copiesLeft: 8}]);
  });
});
