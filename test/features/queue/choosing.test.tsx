import {screen} from '@testing-library/react-native';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {MOUMITA, RAVI} from '../../../dev/samples/sampleAddresses';
import {addressLabel, itemLabel} from '../../../dev/samples/sampleShop';
import {
  expectScreen,
  expectText,
  fill,
  tap,
  type openApp,
} from '../../support/app';
import {openShop} from '../../support/printing';

const LABELS = [
  addressLabel(RAVI),
  addressLabel(MOUMITA),
  itemLabel('Fragile'),
];

async function select(...names: RegExp[]) {
  await tap('Select labels');
  for (const name of names) {
    await tap(name, 'checkbox');
  }
}

async function titlesIn(app: Awaited<ReturnType<typeof openApp>>) {
  await expectScreen('Print queue');
  return (await app.queued()).map(row => labelTitle(row.label));
}

it('prints only the selected rows', async () => {
  await openShop(LABELS);
  await select(/Ravi/, /Fragile/);
  await tap('Print 2 labels');
  expect(await screen.findByLabelText('Label 2: Fragile')).toBeOnTheScreen();
});

it('deletes the selected rows after asking', async () => {
  const app = await openShop(LABELS);
  await select(/Ravi/, /Fragile/);
  await tap('Delete selected');
  await tap('Delete');
  expect(await titlesIn(app)).toEqual(['Moumita Roy']);
});

it('moves an item next to its parcel', async () => {
  const app = await openShop(LABELS);
  await select(/Fragile/);
  await tap('Move');
  await tap(/Ravi/);
  expect(await titlesIn(app)).toEqual(['Ravi Kumar', 'Fragile', 'Moumita Roy']);
});

it('moves a row to the top', async () => {
  const app = await openShop(LABELS);
  await select(/Moumita/);
  await tap('Move');
  await tap('Move to the top');
  expect(await titlesIn(app)).toEqual(['Moumita Roy', 'Ravi Kumar', 'Fragile']);
});

it('counts the copies of a row', async () => {
  await openShop(LABELS);
  await select(/Fragile/);
  await fill('Copies', '10');
  await tap('Done');
  await expectText('Print 12 labels');
});
