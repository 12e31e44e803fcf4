import {indexEntries} from '@/features/address-book/model/indexEntries';
import {search} from '@/shared/lib/search';
import {MOUMITA, RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';
import {tenPins} from '../../support/tenPins';

const index = indexEntries(
  [RAVI, SUNITA, MOUMITA].map(address => ({id: address.name, address})),
  tenPins,
);

it.each([
  ['kumar RAVI', RAVI],
  ['+91 98765 43210', RAVI],
  ['kolkata', MOUMITA],
  ['7000', MOUMITA],
  ['jodhpur', SUNITA],
  ['जोधपुर', SUNITA],
  ['३४२००३', SUNITA],
])('finds the one customer for "%s"', (query, address) => {
  expect(search(index, query).map(entry => entry.address)).toEqual([address]);
});

it('lists everyone by name when nothing is typed', () => {
  expect(search(index, '').map(entry => entry.address)).toEqual([
    MOUMITA,
    RAVI,
    SUNITA,
  ]);
});
