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

it('reads labels that have a slip in them', () => {
  const text =
    'Nmae: Ravi Kumar\nAdrdess: Flat 2, MG Road\nCitty: Pune\nPin: 411001\nPhone: 9876543210';
  expect(split(text).address).toEqual(RAVI);
});

it('does not take a town with its PIN for a mistyped label', () => {
  const text = 'Name - Ravi Kumar\n2 MG Road\nPala - 686575\nMob - 9876543210';
  expect(split(text).address.city).toBe('Pala');
});

it.each(['Waist: 32', 'Mobile model - Redmi 9'])(
  'leaves out a form’s question about the order: %s',
  below => {
    expect(addressWith({name: 'Name: Ravi Kumar', below})).toEqual(RAVI);
  },
);

it('reads numbered answers below numbered questions', () => {
  const questions = '1. Name\n2. Address\n3. Mobile';
  const answers =
    '1. Ravi Kumar\n2. Flat 2, MG Road, Pune 411001\n3. 9876543210';
  expect(split(`${questions}\n\n${answers}`).address).toEqual(RAVI);
});

it('takes a shop for the receiver when nobody else is named', () => {
  expect(addressWith({name: 'Shop name: Gulab Vastram'})).toEqual({
    ...RAVI,
    name: 'Gulab Vastram',
  });
});

it('flags the name when a person follows the firm', () => {
  const {doubts} = addressWith({name: 'Company: Gulab Vastram, Ravi Kumar'});
  expect(doubts).toMatchObject([{field: 'name', reason: 'unsure'}]);
});

it('does not take a name plate for a label', () => {
  const address = addressWith({street: 'Name plate Verma, 2 MG Road'});
  expect(address.name).toBe('Ravi Kumar');
  expect(linesOf(address)).toBe('Name plate Verma, 2 MG Road');
});
