import {toContact} from '@/platform/contacts/toContact';

const BLANK = {recordID: '7', phoneNumbers: [], postalAddresses: []};

function phonesOf(...numbers: string[]): string[] {
  return toContact({...BLANK, phoneNumbers: numbers.map(number => ({number}))})
    .phones;
}

it.each([
  ['Ravi ji', {displayName: 'Ravi ji', givenName: 'Ravi'}],
  ['Ravi K Sharma', {givenName: 'Ravi', middleName: 'K', familyName: 'Sharma'}],
  [
    'Sharma Traders',
    {givenName: '', familyName: '', company: 'Sharma Traders'},
  ],
  ['', {displayName: null, givenName: null, company: null}],
])('names a contact "%s" from %j', (name, fields) => {
  expect(toContact({...BLANK, ...fields}).name).toBe(name);
});

it('lists a number once, however many ways it was saved', () => {
  expect(phonesOf('098765 43210', '+919876543210', '98765-43210')).toEqual([
    '98765-43210',
  ]);
});

it('keeps numbers that differ, if only in their country', () => {
  const numbers = ['9876543210', '9876543211', '+1 987 654 3210'];
  expect(phonesOf(...numbers)).toEqual(numbers);
});

it('keeps the neighbourhood with the street', () => {
  const postalAddresses = [
    {street: 'MG Road', neighborhood: 'Camp', city: 'Pune', postCode: '411001'},
  ];
  expect(toContact({...BLANK, postalAddresses}).addresses).toEqual([
    {street: 'MG Road, Camp', city: 'Pune', state: '', postcode: '411001'},
  ]);
});

it('reads an address that was saved as one text', () => {
  const postalAddresses = [{formattedAddress: 'MG Road\nPune 411001'}];
  expect(toContact({...BLANK, postalAddresses}).addresses).toEqual([
    {street: 'MG Road\nPune 411001', city: '', state: '', postcode: ''},
  ]);
});

it('drops empty and repeated addresses', () => {
  const postalAddresses = [{street: ''}, {city: 'Pune'}, {city: 'Pune'}];
  expect(toContact({...BLANK, postalAddresses}).addresses).toMatchObject([
    {city: 'Pune'},
  ]);
});
