import {screen} from '@testing-library/react-native';
import {expectText, tap} from '../../support/app';
import {openImport, pickFile} from './openImport';
import {ASHA_ROW, BINA_ROW, HEADER, textFile, workbook} from './orderFiles';

const TWO_PHONES = textFile(`${HEADER},Neighbour`, `${ASHA_ROW},9000000011`);

async function chooseNeighboursPhone() {
  await tap('Phone: Phone');
  await tap(/Neighbour/, 'radio');
}

it('shows a changed column in the preview, until it is reset', async () => {
  await openImport(TWO_PHONES);
  await chooseNeighboursPhone();
  await expectText('90000 00011');

  await tap('Reset');
  await expectText('98220 14563');
});

it('remembers a changed column for the same headers', async () => {
  const app = await openImport(TWO_PHONES);
  await chooseNeighboursPhone();
  await tap('Import 1 order');
  await expectText('1 label added');

  await app.restart();
  await tap('Add a label');
  await tap('Import');
  await pickFile(
    app,
    textFile(`${HEADER},Neighbour`, `${BINA_ROW},9000000022`),
  );

  await expectText('Using the columns that you chose.');
  await expectText('90000 00022');
});

it('imports another tab of a workbook', async () => {
  const rowsOf = (row: string) => [HEADER.split(','), row.split(',')];
  await openImport(
    workbook({January: rowsOf(ASHA_ROW), February: rowsOf(BINA_ROW)}),
  );
  await tap('Tab: January');
  await tap(/February/, 'radio');

  await expectText('Bina Shah');
});

it('makes item labels from a file with no addresses', async () => {
  const app = await openImport(textFile('Item,Price', 'Mango pickle,120'));
  await tap('Choose the columns myself');
  expect(
    await screen.findByRole('button', {name: 'Import orders'}),
  ).toBeDisabled();

  await tap('More details');
  await tap('Note: None');
  await tap(/Item/, 'checkbox');
  await tap('Done');
  await tap('Import 1 order');

  await expectText('1 label added');
  expect(await app.queued()).toMatchObject([
    {label: {kind: 'item', text: 'Mango pickle'}},
  ]);
});
