import {RAVI} from '../../dev/samples/sampleAddresses';
import {addressLabel} from '../../dev/samples/sampleShop';
import {expectText, tap} from '../support/app';
import {openShop} from '../support/printing';

it('keeps a row when its deletion is cancelled', async () => {
  const app = await openShop([addressLabel(RAVI)]);
  await tap('Delete Ravi Kumar');
  await tap('Cancel');

  await expectText('Ravi Kumar');
  expect(await app.queued()).toHaveLength(1);
});

it('deletes a row once that is confirmed', async () => {
  const app = await openShop([addressLabel(RAVI)]);
  await tap('Delete Ravi Kumar');
  await tap('Delete');

  await expectText('No labels yet');
  expect(await app.queued()).toEqual([]);
});
