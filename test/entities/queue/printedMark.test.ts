import {openStores} from '@/app/stores';
import type {Label} from '@/entities/label/model/label';
import {NITHIN} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {createMemoryRepository} from '../../support/memoryRepository';

async function isPrintedAfterEdit(label: Label) {
  const {database, queue} = await openStores(createMemoryRepository());
  await database.commit(() => {
    const [id] = queue.add([addressLabel(NITHIN)]);
    queue.markPrinted([id]);
    queue.edit(id, label);
  });
  return queue.store.getState()[0].printedAt !== undefined;
}

it('takes the printed mark off a row whose address changes', async () => {
  expect(
    await isPrintedAfterEdit(addressLabel({...NITHIN, pin: '560029'})),
  ).toBe(false);
});

it('keeps the printed mark when only a doubt is confirmed', async () => {
  expect(await isPrintedAfterEdit(addressLabel({...NITHIN, doubts: []}))).toBe(
    true,
  );
});
