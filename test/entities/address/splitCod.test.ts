import {messageWith, RAVI, split} from './support';

it.each([
  ['COD 1450', 1450],
  ['cod-1450', 1450],
  ['C.O.D. Rs. 1,450/-', 1450],
  ['COD amount: 1450.00', 1450],
  ['Cash on delivery ₹1,25,000', 125_000],
  ['COD Rs 125000', 125_000],
  ['Rs 1450 COD', 1450],
  ['Total 1450 COD', 1450],
  ['Payment: COD\nAmount: 1450', 1450],
  ['सीओडी १४५०', 1450],
  ['COD 1450\nsorry, COD 1550', 1550],
])('reads %j as %i rupees and does not print it', (below, codRupees) => {
  expect(split(messageWith({below}))).toMatchObject({codRupees, address: RAVI});
});

it.each([
  'COD please',
  'Paid 1450',
  'No COD 1450 paid',
  'COD 1450 nahi',
  'COD charges 50 extra?',
  'COD order 4521',
  'COD 1450.50',
  'COD 1400+50',
])('finds no amount in "%s"', below => {
  expect(split(messageWith({below})).codRupees).toBeNull();
});

it.each([
  ['PIN', {place: 'Pune COD 411001'}],
  ['phone', {phone: 'COD 98765 43210'}],
  ['house number', {street: 'Flat 2 COD\nMG Road'}],
])('does not take the %s for an amount', (_, parts) => {
  expect(split(messageWith(parts))).toMatchObject({
    codRupees: null,
    address: RAVI,
  });
});
