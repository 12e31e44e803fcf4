import path from 'node:path';
import {importCommand} from '../../../dev/cli/importCommand';
import expected from '../../fixtures/order-files/expected.json';
import moreExpected from '../../fixtures/order-files/more/expected.json';

const FOLDER = path.join(__dirname, '../../fixtures/order-files');
const SAMPLES = [
  ...Object.entries(expected).map(([file, answer]) => ({file, ...answer})),
  ...Object.entries(moreExpected).map(([file, answer]) => ({
    file: `more/${file}`,
    ...answer,
  })),
];

it.each(SAMPLES.filter(({labels}) => labels.length > 0))(
  'imports $file with no help',
  async ({file, labels, failedRows}) => {
    const printed = await importCommand(path.join(FOLDER, file));

    expect(JSON.parse(printed)).toMatchObject({labels, failedRows});
  },
);

it('refuses a report with no addresses in a plain sentence', async () => {
  await expect(
    importCommand(path.join(FOLDER, 'meesho_orders.csv')),
  ).rejects.toThrow(
    'No addresses in this file. No column seems to hold a delivery address.',
  );
});
