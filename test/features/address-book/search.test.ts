import {indexEntries} from '@/features/address-book/model/indexEntries';
import {search} from '@/shared/lib/search';
import {MOUMITA, RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';

const index = indexEntries(
  [RAVI, SUNITA, MOUMITA].map(address => ({id: address.name, address})),
);

it.each([
  ['kumar RAVI', RAVI],
  ['+91 98765 43210', RAVI],
  ['kolkata', MOUMITA],
  ['7000', MOUMITA],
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
