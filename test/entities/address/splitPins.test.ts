import {addressWith, doubtOn, linesOf, RAVI} from './support';

it.each([
  'Pune-411001',
  'Pune411001',
  'Pune 411 001',
  'Pune (411-001)',
  'PIN 4 1 1 0 0 1',
  'Pune ௪௧௧௦௦௧',
  'Pune 411001\nPin: 411001',
])('reads the PIN in %j', place => {
  expect(addressWith({place})).toEqual(RAVI);
});

it.each(['411001 9876543210', '98765 43210 411001', '411 001 98765 43210'])(
  'tells the PIN from the phone in "%s"',
  phone => {
    expect(addressWith({place: 'Pune', phone})).toEqual(RAVI);
  },
);

it.each([
  ['Pune 411001 or 560001', 'several', ['411001', '560001']],
  ['Pune 411999', 'not-in-directory', ['411999']],
  ['Karnataka 411001', 'other-state', ['411001']],
  ['Chennai 411001', 'other-town', ['411001']],
  ['Pune', 'missing', []],
])('flags "%s" as %s', (place, reason, candidates) => {
  expect(addressWith({place}).doubts).toEqual([
    {field: 'pin', reason, candidates},
  ]);
});

it.each(['58', '40005', '4000588', '400O58', '40005l'])(
  'does not repair "Mumbai-%s"',
  written => {
    expect(addressWith({place: `Mumbai-${written}`})).toMatchObject({
      city: 'Mumbai',
      pin: '',
      doubts: [{field: 'pin', reason: 'malformed', candidates: [written]}],
    });
  },
);

it.each([
  'Plot 104233',
  'Shop 201-301',
  '401-107 Sai Complex',
  'Survey no 411/001',
  '12-3-574-322 MG Road',
])('does not take "%s" for a PIN', street => {
  const address = addressWith({street, place: 'Pune'});
  expect(doubtOn('pin', address)?.reason).toBe('missing');
  expect(linesOf(address)).toBe(street);
});

it.each([
  ['Pin 6430', '6430'],
  ['64300S', '64300S'],
])('keeps the faulty PIN in "%s" out of the town', (written, candidate) => {
  expect(addressWith({place: `Ooty ${written}`})).toMatchObject({
    city: 'Ooty',
    doubts: [{field: 'pin', reason: 'malformed', candidates: [candidate]}],
  });
});
