import {addressWith, linesOf, messageWith, RAVI, split} from './support';

it.each([
  'Hiiiii good morning 🙏',
  'Jai Shri Krishna',
  'नमस्ते जी, इस पते पर भेज दीजिए',
  'வணக்கம்',
  '2 cotton kurtis',
  'no glass bottles',
  'Chechi ithu aanu address',
  'Do you ship to Assam?',
  '[14/08, 6:42 pm] Asha Rao: ok',
  '21/09/2026, 20:05 - +91 91234 56780: <Media omitted>',
  '10:42 4G 78%',
  'SPEED POST\nEM123456789IN',
])('leaves out %j above the address', above => {
  expect(addressWith({above})).toEqual(RAVI);
});

it.each([
  'Thank you so much',
  'jaldi bhej dena',
  'see the photo below',
  'Please send soon, college closes after that',
  'How many days from Jaipur?',
  'Add delivery instructions\nEdit | Remove',
])('leaves out %j below the address', below => {
  expect(addressWith({below})).toEqual(RAVI);
});

it.each([
  'Order no 560001',
  'Order ID\n7876543210',
  '#560001',
  'UPI ref ending 560001',
  'paid 150000',
  'I paid to 8234567890',
  'A/c no 8234567890',
  '8234567890@ybl',
  'ravi560001@example.com',
  'https://example.com/p/560001',
])('finds neither PIN nor phone in %j', below => {
  expect(addressWith({below})).toEqual(RAVI);
});

it.each([
  '4 Namaste Chowk',
  '7 Jai Shri Krishna Society',
  '502 Blue Bells, Baner Road',
  '12 HE Block, IT Park',
  '12 PM Road',
  'Shop 2, below the old bridge',
  'RS No 45/2, Station Road',
])('keeps "%s", which only sounds like chatter', street => {
  expect(linesOf(addressWith({street}))).toBe(street);
});

it.each([
  '45, MG Road',
  '12/4 Vishrambag',
  'Green Park, H-12',
  'first floor, 44 Model Town',
])('keeps all of "%s" after talk', street => {
  expect(linesOf(addressWith({street: `please send it to ${street}`}))).toBe(
    street,
  );
});

it.each([
  ['sorry its B-302', 'B-302'],
  ['it is near Elite cinema', 'near Elite cinema'],
])('keeps the directions in the afterthought "%s"', (below, directions) => {
  expect(linesOf(addressWith({below}))).toContain(directions);
});

it('marks what was left out and what is in doubt in the original', () => {
  const {spans} = split(messageWith({above: 'Hello', phone: '98765 4321'}));
  expect(spans).toEqual([
    {text: 'Hello', kind: 'left-out'},
    {text: '\nRavi Kumar\nFlat 2, MG Road\nPune 411001\n', kind: 'kept'},
    {text: '98765 4321', kind: 'doubtful'},
  ]);
});

it('leaves out the seller’s name at the start of a request', () => {
  expect(addressWith({name: 'Sunita, please send it to Ravi Kumar'})).toEqual(
    RAVI,
  );
});

it.each(['F-3, Best Choice, Kothrud', '12/4, Perfect Picture, Kothrud'])(
  'keeps the everyday words of %j',
  street => {
    expect(linesOf(addressWith({street}))).toBe(street);
  },
);
