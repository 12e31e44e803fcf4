import {addressWith, doubtOn, linesOf, split} from './support';

it.each([
  ['New Panvel', '410206'],
  ['North Paravur', '683513'],
  ['Sri Muktsar Sahib', '152026'],
  ['Nalasopara East', '401209'],
  ['Mira Road', '401107'],
])('keeps every word of %s', (city, pin) => {
  expect(addressWith({place: `${city} ${pin}`}).city).toBe(city);
});

it.each([
  ['Yamuna Nagar', '135001'],
  ['यमुना नगर', '135001'],
  ['Thiruvanthpuram', '695001'],
])('prints %s once, though the directory spells it otherwise', (city, pin) => {
  expect(addressWith({place: `${city} ${pin}`})).toMatchObject({
    line1: 'Flat 2, MG Road',
    line2: '',
    city,
  });
});

it('takes the town that is written after the PIN’s post office', () => {
  const address = addressWith({place: 'Sivaraopeta, Bhimavaram, AP 534202'});
  expect(address.city).toBe('Bhimavaram');
  expect(linesOf(address)).toContain('Sivaraopeta');
});

it.each([
  ['a phone is before the PIN', '2 MG Road\nOoty\n9876543210\n643001'],
  ['there is no PIN', '2 MG Road, Ooty\n9876543210'],
  ['there are no commas', '2 Church Road Ooty Tamil Nadu 643001'],
  ['its label has no colon', '2 MG Road\nCity Ooty\nPin 643001'],
  ['it is in a sentence', '2 MG Road, city is Ooty, pin is 643001'],
])('finds a town that no list knows when %s', (_, rest) => {
  expect(split(`Ravi Kumar\n${rest}`).address.city).toBe('Ooty');
});

it.each([
  ['the side of a neighbourhood', 'Andheri East Mumbai 400069', 'Mumbai'],
  ['a neighbourhood of a large city', 'Kothrud 411038', 'Pune'],
  ['the name of a hotel', 'near Hotel Ashoka 281001', 'Mathura'],
  ['a state that is also a town', 'Yanam, Puducherry 533464', 'Yanam'],
])('does not take %s for the town', (_, place, city) => {
  expect(addressWith({place}).city).toBe(city);
});

it('does not take a surname for a misspelt town', () => {
  expect(addressWith({name: 'Anil Mathur', place: '281001'})).toMatchObject({
    name: 'Anil Mathur',
    city: 'Mathura',
  });
});

it.each(['State Delhi', 'Delhi State', 'State/UT: Delhi', 'Delhi'])(
  'leaves nothing of "%s" in the lines or the town',
  state => {
    expect(addressWith({place: `New Delhi\n${state}`})).toMatchObject({
      line1: 'Flat 2, MG Road',
      line2: '',
      city: 'New Delhi',
      state: 'Delhi',
    });
  },
);

it('flags a PIN of another state beside a part of a large city', () => {
  const address = addressWith({place: 'Thane West 560001'});
  expect(doubtOn('pin', address)?.reason).toBe('other-town');
});
