import {addressWith, doubtOn, RAVI} from './support';

it.each([
  '+91 98765 43210',
  '+91-9876543210',
  '(+91) 987 654 3210',
  '919876543210',
  '0091 9876543210',
  '09876543210',
  '98 76 54 32 10',
  'Mob.9876543210',
  '9876543210\nWhatsApp 98765 43210',
  '9876543210, 020-27123456',
  '9876543210 (Imran)',
  '9876543210\nDubai no +971 50 123 4567',
])('reads the mobile in %j', phone => {
  expect(addressWith({phone})).toEqual(RAVI);
});

it.each(['9123456789', '+91 91234 56789', '919123456789'])(
  'keeps the 91 that starts the mobile in "%s"',
  phone => {
    expect(addressWith({phone})).toEqual({...RAVI, phone: '9123456789'});
  },
);

it.each([
  ['98765 4321', 'malformed'],
  ['98765432101', 'malformed'],
  ['+9123456789', 'malformed'],
  ['9198765432IO', 'malformed'],
  ['020-27123456', 'not-mobile'],
  ['080 2345 6789', 'not-mobile'],
  ['08023456789', 'not-mobile'],
  ['+65 9123 4567', 'not-mobile'],
  ['977-9812345678', 'not-mobile'],
])('keeps "%s" as written and flags it as %s', (phone, reason) => {
  expect(addressWith({phone})).toMatchObject({
    phone,
    doubts: [{field: 'phone', reason}],
  });
});

it('offers both of two mobiles', () => {
  expect(addressWith({phone: '9876543210 / 8123456789'}).doubts).toEqual([
    {
      field: 'phone',
      reason: 'several',
      candidates: ['9876543210', '8123456789'],
    },
  ]);
});

it('flags a message with no phone', () => {
  expect(doubtOn('phone', addressWith({phone: ''}))?.reason).toBe('missing');
});

it.each([
  ['Sector 7 981164027', 'Sector 7'],
  ['98765 4321 2 MG Road', '2 MG Road'],
])(
  'does not complete the phone in "%s" with a house number',
  (street, line1) => {
    expect(addressWith({street, phone: ''})).toMatchObject({
      line1,
      doubts: [{field: 'phone', reason: 'malformed'}],
    });
  },
);
