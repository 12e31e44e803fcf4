import {addressWith, doubtOn, linesOf, RAVI, split} from './support';

const ANSWERS = ['Ravi Kumar', 'Flat 2, MG Road', '411001', '9876543210'];

it.each([
  ['Name: ', 'Address: ', 'PIN: ', 'Phone: '],
  ['नाम - ', 'पता - ', 'पिन कोड - ', 'मो० '],
  ['mera naam ', 'pura pata ', 'pin kode ', 'mobail nambar '],
  ['Name / नाम : ', 'Address / पता : ', 'Pin / पिन : ', 'Mobile / मोबाइल : '],
  ['Name👇\n', 'Address👇\n', 'Pin👇\n', 'Mobile👇\n'],
  ['1. ', '2. ', '3. ', '4. '],
  ['a) ', 'b) ', 'c) ', 'd) '],
  [
    '1️⃣ Name in capital letters: ',
    '2️⃣ Full address (with landmark): ',
    '3️⃣ Pincode (eg 110001): ',
    '4️⃣ Mobile (10 digits): ',
  ],
])('reads a form that asks %j, %j, %j and %j', (...labels) => {
  const form = labels
    .map((label, position) => label + ANSWERS[position])
    .join('\n');
  expect(split(form).address).toEqual(RAVI);
});

it("leaves out a form's title, blanks and instructions", () => {
  expect(
    addressWith({
      above: '*ORDER FORM*\nGulab Sarees\nPlease fill the details below',
      name: 'Name: Ravi Kumar',
      below: 'Landmark:\nAlternate number:\nNo returns. Unboxing video is must',
    }),
  ).toEqual(RAVI);
});

it('joins a name that is asked for in parts', () => {
  expect(addressWith({name: 'First name: Ravi\nLast name: Kumar'})).toEqual(
    RAVI,
  );
});

it('keeps a number in the name when the address has its own label', () => {
  expect(
    addressWith({name: 'Name: Studio 9 Yards', street: 'Address: Flat 2'}),
  ).toMatchObject({name: 'Studio 9 Yards', doubts: []});
});

it('does not trust a name from the address when the name is left blank', () => {
  const address = addressWith({
    name: 'Name:',
    street: 'Address: Sai Leela, 2 MG Road',
  });
  expect(doubtOn('name', address)).toBeDefined();
});

it.each([
  'Hostel name: Kaveri',
  'gaon ka naam Kherli',
  'Gpay name Asha Rao',
  "Father's name: Mohan Lal",
])('does not take "%s" for the receiver', below => {
  expect(addressWith({below})).toMatchObject({name: 'Ravi Kumar', doubts: []});
});

it.each(['New Town', 'Ph 2', 'Road - 12'])(
  'does not take "%s" for a label',
  line => {
    expect(linesOf(addressWith({street: `Flat 2\n${line}`}))).toBe(
      `Flat 2, ${line}`,
    );
  },
);
