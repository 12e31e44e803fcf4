import {addressWith, RAVI} from './support';

const SHOP = 'Gulab Sarees\n14 Johari Bazaar\nJaipur';

it.each([
  ['above', {above: `From:\n${SHOP}\nTo:`}],
  ['below', {below: `From:\n${SHOP}`}],
])('leaves out a From block %s the address', (_, parts) => {
  expect(addressWith(parts)).toEqual(RAVI);
});

it.each([
  ['a From block', `From:\n${SHOP} 302003\nTo:`],
  ['a letterhead', `${SHOP} 302003\nTo:`],
])("offers the receiver's PIN before that of %s", (_, above) => {
  expect(addressWith({above})).toEqual({
    ...RAVI,
    doubts: [
      {field: 'pin', reason: 'several', candidates: ['411001', '302003']},
    ],
  });
});

it("offers the sender's phone, but does not put it on the label", () => {
  expect(
    addressWith({phone: '', below: `From: ${SHOP}\n8123456789`}),
  ).toMatchObject({
    phone: '',
    doubts: [{field: 'phone', reason: 'missing', candidates: ['8123456789']}],
  });
});
