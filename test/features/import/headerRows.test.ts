import {ASHA, ASHA_ROW, BINA_ROW, BOTH, HEADER, readLines} from './orderFiles';

it.each([
  ['in capitals', 'NAME,ADD.,CITY,P.I.N.,MOB NO'],
  ['misspelt', 'Custmer Nmae,Adress,Citty,Pincod,Moblie No'],
  ['run together', 'CUSTOMERNAME,addressLine1,city,postalcode,mobileno'],
  ['named as the fields are', 'name,line,city,pin,phone'],
  ['in Hindi', 'ग्राहक का नाम,पूरा पता,शहर,पिन कोड,फ़ोन नं.'],
  ['in a language with no word list', 'பெயர்,முகவரி,ஊர்,அஞ்சல்,கைபேசி'],
  ['that say little', 'Customer,Location,Station,Code,Number'],
  [
    'under a letterhead',
    `Neel Weaves\nPIN,342003,Phone,9314520678\n\n${HEADER}`,
  ],
  ['in two rows', 'Name,Delivery,,,Phone\n,Address,City,PIN,'],
  ['in two languages', `${HEADER}\nनाम,पता,शहर,पिन,फ़ोन`],
  ['left out', ''],
  ['left out, under a title', 'Diwali orders'],
])('copes with headers %s', async (_, top) => {
  expect(await readLines(top, ASHA_ROW, BINA_ROW)).toMatchObject(BOTH);
});

it('reads a header whose upper row names most of the columns', async () => {
  const result = await readLines(
    'Order No,Name,Address,,,Phone,COD Amt',
    ',,Street,City,PIN,,',
    `7,${ASHA_ROW},1450`,
  );

  expect(result).toMatchObject({
    parcels: [{snapshot: ASHA, orderRef: '7', payment: {rupees: 1450}}],
    failures: [],
  });
});

it('does not take a first order that says "COD" for more header', async () => {
  const {failures} = await readLines(
    `${HEADER},Mode,Advance`,
    'Dev Nair,Temple Road,,,,COD,Paid',
    ASHA_ROW,
  );

  expect(failures).toEqual([[2, 'no-pin']]);
});

it('does not take a first order with no number for the header', async () => {
  const result = await readLines(
    'Dev Nair,Temple Road,Pune,,',
    ASHA_ROW,
    BINA_ROW,
  );

  expect(result).toMatchObject({...BOTH, failures: [[1, 'no-pin']]});
});
