import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import {separateAddresses} from '@/entities/address/model/split/separateAddresses';
import {messageWith, split} from './support';

const THREE = [
  messageWith(),
  'Asha Rao, 7 Lake Road, Kolkata 700091, 8123456789',
  'Name: M.P. Nair\nAddress: 4 Temple Street\nChennai 600017\nIndia\nPh: 7012345678',
];

it.each([
  ['blank lines', THREE.join('\n\n')],
  ['nothing', THREE.join('\n')],
  ['rules', THREE.join('\n-----\n')],
  [
    'numbers',
    THREE.map((text, position) => `${position + 1}. ${text}`).join('\n'),
  ],
  [
    'chat headers',
    THREE.map(text => `[14/08, 6:42 pm] Shop: ${text}`).join('\n'),
  ],
])('separates addresses with %s between them', (_, text) => {
  expect(
    separateAddresses(text).map(each => split(each).address),
  ).toMatchObject([
    {name: 'Ravi Kumar', pin: '411001', phone: '9876543210', doubts: []},
    {name: 'Asha Rao', pin: '700091', phone: '8123456789', doubts: []},
    {name: 'M.P. Nair', pin: '600017', phone: '7012345678', doubts: []},
  ]);
});

it.each([
  [
    'the second has its name last',
    [messageWith(), '7 Lake Road\nKolkata 700091\nAsha Rao 8123456789'],
  ],
  [
    'the first has its phone apart',
    [messageWith({phone: '\n9876543210'}), messageWith({name: 'Asha Rao'})],
  ],
])('cuts at the right place when %s', (_, texts) => {
  expect(separateAddresses(texts.join('\n\n'))).toEqual(texts);
});

it.each([
  ['two PINs', messageWith({below: '\nor 411002'})],
  ['a second person to call', messageWith({below: '\nAsha Rao 8123456789'})],
  ['a From block', messageWith({below: `\nFrom:\n${THREE[1]}`})],
  ['the same address twice', messageWith({below: `\n${messageWith()}`})],
  ['no address', 'Thank you'],
  ['too many characters', THREE.join('\n\n').padEnd(MAX_MESSAGE_LENGTH + 1)],
])('leaves a text with %s whole', (_, text) => {
  expect(separateAddresses(text)).toEqual([text]);
});
