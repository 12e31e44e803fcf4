import {toAddressJson, type AddressJson} from '../../../dev/cli/addressJson';
import {faultsOf} from '../../../dev/score/faultsOf';
import type {Want} from '../../../dev/score/samples';
import {RAVI} from './support';

const RIGHT = toAddressJson(RAVI);

it.each<[string, Partial<AddressJson>, Partial<Want>, string[]]>([
  ['a right answer', {}, {keep: ['mg road']}, []],
  ['a wrong name with no flag', {name: 'Ravi'}, {}, ['silent']],
  ['a flag that is lacking', {}, {doubts: ['pin']}, ['silent']],
  ['a flag on a clear field', {doubts: ['pin']}, {}, ['needless-flag']],
  ['a lost word', {}, {keep: ['Kothrud']}, ['other']],
  ['printed chatter', {line2: 'Thanks'}, {drop: ['thanks']}, ['other']],
  ['chatter inside a longer word', {line2: 'Hill Top'}, {drop: ['hi']}, []],
])('scores %s', (_, got, wanted, kinds) => {
  const want = {...RIGHT, keep: [], drop: [], ...wanted};
  const faults = faultsOf({text: '', want}, {...RIGHT, ...got});
  expect(faults.map(fault => fault.kind)).toEqual(kinds);
});
