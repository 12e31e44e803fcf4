import {tap} from '../support/app';
import {addressLabels, openPrint, previewedCells} from '../support/printing';

it('fills cells 10 to 12, then carries on from cell 1 of the next page', async () => {
  await openPrint(addressLabels(5));

  await tap(/^Label 10:/);
  expect(await previewedCells()).toEqual([10, 11, 12]);

  await tap('Next');
  expect(await previewedCells()).toEqual([1, 2]);
});
