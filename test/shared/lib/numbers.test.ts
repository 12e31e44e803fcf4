import {formatRupees} from '@/shared/lib/format';
import {parseDecimal} from '@/shared/lib/numbers';

it.each([
  ['2,5', 2.5],
  [' +2.0 ', 2],
  ['−.5', -0.5],
  ['१२', 12],
  ['௪௨', 42],
  ['', NaN],
  ['1e3', NaN],
  ['1,2,3', NaN],
])('reads "%s" as %d', (text, number) => {
  expect(parseDecimal(text)).toBe(number);
});

it.each([
  [950, '₹950'],
  [1450, '₹1,450'],
  [125000, '₹1,25,000'],
])('writes %d rupees as %s', (rupees, text) => {
  expect(formatRupees(rupees)).toBe(text);
});
