import type {Stores} from '@/app/stores';
import type {Address} from '@/entities/address/model/address';
import type {AddressLabel, ItemLabel} from '@/entities/label/model/label';
import {
  LONG_ADDRESS,
  manyAddresses,
  MOUMITA,
  NITHIN,
  RAVI,
  SAMPLE_SHOP,
  SUNITA,
} from './sampleAddresses';

export function addressLabel(snapshot: Address): AddressLabel {
  return {kind: 'address', snapshot};
}

export function itemLabel(text: string): ItemLabel {
  return {kind: 'item', text};
}

/** A small shop in the middle of its day. Call it inside a commit. */
export function addSampleShop({
  queue,
  addressBook,
  history,
  settings,
}: Stores): void {
  settings.update({from: SAMPLE_SHOP});
  queue.add([
    {
      ...addressLabel(RAVI),
      payment: {kind: 'cod', rupees: 1450},
      orderRef: '1042',
    },
    itemLabel('Fragile'),
    addressLabel(SUNITA),
    {
      ...addressLabel(NITHIN),
      message:
        'Hi mam\nNithin Kumar\n33, 16th Main, BTM 2nd Stage\nBengaluru 560076 or 560029\n9036581742',
    },
    addressLabel(MOUMITA),
    {...addressLabel(LONG_ADDRESS), payment: {kind: 'cod', rupees: 125_000}},
  ]);
  const regulars = manyAddresses(8);
  addressBook.saveAll([RAVI, SUNITA, LONG_ADDRESS, ...regulars]);
  history.record(
    regulars
      .slice(0, 4)
      .map(address => ({label: addressLabel(address), copies: 1})),
    '12 per sheet',
  );
}

/** The largest queue and address book that Parchi is built for. */
export function addLargeShop({queue, addressBook, settings}: Stores): void {
  const customers = manyAddresses(10_000);
  settings.update({from: SAMPLE_SHOP});
  queue.add(customers.slice(0, 2000).map(addressLabel));
  addressBook.saveAll(customers);
}
