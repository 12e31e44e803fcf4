import {ASHA, ASHA_ROW, BINA, BINA_ROW, HEADER, readLines} from './orderFiles';

const TWO_SIDES = ['Billing', 'Shipping']
  .map(side => HEADER.replace(/\w+/g, `${side} $&`))
  .join();

it.each([
  ['the receiver, not the buyer', ASHA_ROW, ASHA],
  ['the buyer where no order has a shipping address', ',,,,', BINA],
  ['the buyer where shipping says "same"', ',Same as billing,,,', BINA],
  [
    'the buyer’s phone where the receiver has none',
    'Asha Rao,12 MG Road,Pune,411001,',
    {...ASHA, phone: BINA.phone},
  ],
])('takes %s', async (_, shipping, address) => {
  const {addresses} = await readLines(TWO_SIDES, `${BINA_ROW},${shipping}`);

  expect(addresses).toEqual([address]);
});

it('never puts the buyer’s PIN on the receiver’s street', async () => {
  const result = await readLines(
    TWO_SIDES,
    `${BINA_ROW},Asha Rao,12 MG Road,Pune,,`,
  );

  expect(result).toMatchObject({labels: [], failures: [[2, 'no-pin']]});
});

it('reads "Billing Code" and "Shipping Code" as the two PINs', async () => {
  const {addresses} = await readLines(
    TWO_SIDES.replaceAll('PIN', 'Code'),
    `${BINA_ROW},${ASHA_ROW}`,
    `${BINA_ROW},,,,,`,
  );

  expect(addresses).toEqual([ASHA, BINA]);
});
