import {BLANK_ADDRESS_TEXT} from '@/entities/address/model/address';
import {checkAddress} from '@/entities/address/model/checkAddress';
import {checkPhone} from '@/entities/address/model/checkPhone';
import {checkPin} from '@/entities/address/model/checkPin';
import {cleanField} from '@/entities/address/model/cleanText';
import {tenPins} from '../../support/tenPins';
import {RAVI} from './support';

it.each([
  ['411001', '411001', undefined],
  [' 411 001 ', '411001', undefined],
  ['४११००१', '411001', undefined],
  ['', '', 'missing'],
  ['12', '', 'malformed'],
  ['011001', '', 'malformed'],
  ['411O01', '', 'malformed'],
  ['4110011', '', 'malformed'],
  ['411001 / 560001', '411001', 'several'],
  ['411999', '411999', 'not-in-directory'],
])(
  'reads the typed PIN "%s" as "%s" with the doubt %s',
  (text, pin, reason) => {
    const {value, doubt} = checkPin(text, BLANK_ADDRESS_TEXT, tenPins);
    expect([value, doubt?.reason]).toEqual([pin, reason]);
  },
);

it.each([
  ['9876543210', '9876543210', undefined],
  ['+91 98765-43210', '9876543210', undefined],
  ['', '', 'missing'],
  ['NA', '', 'missing'],
  ['12345', '12345', 'malformed'],
  ['9.87654E+09', '9.87654E+09', 'malformed'],
  ['020 27123456', '020 27123456', 'not-mobile'],
  ['9876543210, 8123456789', '9876543210', 'several'],
])(
  'reads the typed phone "%s" as "%s" with the doubt %s',
  (text, phone, reason) => {
    const {value, doubt} = checkPhone(text);
    expect([value, doubt?.reason]).toEqual([phone, reason]);
  },
);

it('fills in the town and the state from the PIN', () => {
  expect(checkAddress({...RAVI, city: '', state: ''}, tenPins)).toEqual(RAVI);
});

it('keeps a written town, and stores a state under its English name', () => {
  expect(
    checkAddress({...RAVI, city: 'Khadki', state: 'महाराष्ट्र'}, tenPins),
  ).toEqual({...RAVI, city: 'Khadki'});
});

it('fills in no town from a PIN of another state', () => {
  expect(
    checkAddress({...RAVI, city: '', state: 'Kerala'}, tenPins),
  ).toMatchObject({
    city: '',
    doubts: [{field: 'pin', reason: 'other-state'}],
  });
});

it.each([
  ['', 'missing'],
  ['12345', 'unsure'],
])('flags the typed name "%s" as %s', (name, reason) => {
  expect(checkAddress({...RAVI, name}, tenPins).doubts).toMatchObject([
    {field: 'name', reason},
  ]);
});

it.each([
  [' Ravi\n Kumar 🙏', 'Ravi Kumar'],
  ['𝐑𝐚𝐯𝐢', 'Ravi'],
  ['B–१०', 'B-10'],
  ['डॉ० राव', 'डॉ. राव'],
  ['र्\u200dया', 'र्\u200dया'],
])('cleans %j to %j', (text, clean) => {
  expect(cleanField(text)).toBe(clean);
});
