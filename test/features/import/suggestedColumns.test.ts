import {ASHA, ASHA_ROW, BINA, BINA_ROW, HEADER, readLines} from './orderFiles';

const BOTH = {addresses: [ASHA, BINA], failures: []};
const SHOP = 'Neel Weaves,9 Bapu Bazaar,Jodhpur,342003,9314520678';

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

it.each([
  [
    'headers',
    `Sender Name,Sender Address,Sender City,Sender PIN,Sender Phone,${HEADER}`,
  ],
  ['a row above the headers', `Sender,,,,,Receiver\n${HEADER},${HEADER}`],
  [
    'being the same on every row',
    `Shop Name,Store Address,Store City,Store PIN,Store Phone,${HEADER}`,
  ],
])('knows the sender’s columns by %s', async (_, top) => {
  expect(
    await readLines(top, `${SHOP},${ASHA_ROW}`, `${SHOP},${BINA_ROW}`),
  ).toMatchObject(BOTH);
});

it.each([
  ['Product Name', 'Silk Saree'],
  ['Father Name', 'Mohan Rao'],
  ['Employee Name', 'Mohan Rao'],
  ['Permanent Address', '9 Bapu Bazaar Jodhpur'],
  ['Email Address', 'asha@example.com'],
  ['Address Type', 'Home'],
  ['Address ID', '55123'],
  ['Customer ID', '7012345678'],
  ['Order State', 'Packed'],
  ['Order No', '560001'],
  ['Delivery Code', '560001'],
  ['Shipping Code', 'flat_rate'],
  ['Line No', '1'],
  ['Line: Title', 'Cotton Kurti'],
  ['Ref name', 'Sonu Pal'],
  ['Shipping no', '9314520678'],
  ['Delivery Person Name', 'Sonu Pal'],
  ['Delivery boy mobile', '9314520678'],
  ['Courier Phone', '9314520678'],
  ['Margin', '100'],
  ['Inward No', '17'],
  ['Grams', '250'],
  ['Delivery', 'next day'],
  ['Shipping', 'Standard Shipping'],
])('keeps "%s" out of the address', async (header, cell) => {
  const {addresses} = await readLines(
    `${header},${HEADER}`,
    `${cell},${ASHA_ROW}`,
  );

  expect(addresses).toEqual([ASHA]);
});

it.each([
  ['Courier name', 'Madam', 'Speed Post', 'Blue Dart'],
  ['Karigar name', 'Madam name', 'Salim Ansari', 'Salim Ansari'],
  ['Packed by', 'M/s', 'Raju Das', 'Sonu Pal'],
  ['Packed by', 'Send to', 'Raju Das', 'Sonu Pal'],
  ['Your name', 'Who is the hamper for? (Name)', 'Rohit Bansal', 'Dev Nair'],
])('passes over "%s" for the name in "%s"', async (other, name, one, two) => {
  const result = await readLines(
    `${other},${HEADER.replace('Name', name)}`,
    `${one},${ASHA_ROW}`,
    `${two},${BINA_ROW}`,
  );

  expect(result).toMatchObject(BOTH);
});

it.each(['Street / Nagar', 'Dak ghar', 'Thana', 'P.O.', 'Near'])(
  'prints the part of the address under "%s"',
  async header => {
    const {addresses} = await readLines(
      `Name,Door No,${header},City,PIN`,
      'Asha Rao,12/4 A Wing,Camp,Pune,411001',
    );

    expect(addresses).toMatchObject([{line1: '12/4 A Wing', line2: 'Camp'}]);
  },
);

it.each(['Where', 'Place'])(
  'finds the street under "%s", before an Address 2',
  async header => {
    const {addresses} = await readLines(
      `Name,${header},Address 2,City,PIN,Phone`,
      'Asha Rao,12 MG Road,Camp,Pune,411001,9822014563',
    );

    expect(addresses).toEqual([{...ASHA, line2: 'Camp'}]);
  },
);

it('takes "Their phone" over "Your phone" in a gift form', async () => {
  const {addresses} = await readLines(
    `Your phone,${HEADER.replace('Phone', 'Their phone')}`,
    `9314520678,${ASHA_ROW}`,
  );

  expect(addresses).toEqual([ASHA]);
});

it('never gives a customer the phone that is on every row', async () => {
  const {addresses} = await readLines(
    'Name,Address,City,PIN,Consignee Mobile,Customer Mobile',
    `${ASHA_ROW},9314520678`,
    `${BINA_ROW},9314520678`,
    'Dev Nair,7 Temple Road,Pune,411001,,9314520678',
  );

  expect(addresses[2]?.phone).toBe('');
});

it.each([
  ['Order dt', '04/01/2027', undefined],
  ['Order No', '101.0', '101'],
  ['Order ID,Order Number', '4815162342,SO-7', 'SO-7'],
])('finds the order number, if any, in "%s"', async (headers, cells, ref) => {
  const {parcels} = await readLines(
    `${headers},${HEADER}`,
    `${cells},${ASHA_ROW}`,
  );

  expect(parcels.map(parcel => parcel.orderRef)).toEqual([ref]);
});

it('joins the parts of a name and of an address', async () => {
  const {addresses} = await readLines(
    'Last Name,First Name,Address 2,Address 1,City,PIN,Phone',
    'Rao,Asha,Camp,12 MG Road,Pune,411001,9822014563',
  );

  expect(addresses).toEqual([{...ASHA, line2: 'Camp'}]);
});

it('prints once what two address columns both hold', async () => {
  const {addresses} = await readLines(
    'Name,Address,Full Address,Phone',
    'Asha Rao,12 MG Road,"12 MG Road, Pune 411001",9822014563',
  );

  expect(addresses).toEqual([ASHA]);
});

it('tells goods and order numbers from the address with no header', async () => {
  const result = await readLines(
    '560001,Asha Rao,Silk Saree,12 MG Road,Pune,411001,9822014563',
    '560029,Bina Shah,Cotton Saree,4 Station Road,Jaipur,302003,8130276541',
  );

  expect(result).toMatchObject(BOTH);
});

it('does not take goods for the name when they come first', async () => {
  const result = await readLines(
    `Silk Saree,${ASHA_ROW}`,
    `Wall Hanging,${BINA_ROW}`,
  );

  expect(result).toMatchObject(BOTH);
});

it('does not take the shop’s branch for the town', async () => {
  const result = await readLines(
    'Branch,Name,Address,PIN,Phone',
    'Chennai,Asha Rao,"12 MG Road, Pune",411001,9822014563',
    'Chennai,Bina Shah,"4 Station Road, Jaipur",302003,8130276541',
  );

  expect(result).toMatchObject(BOTH);
});

it('sends a gift to the employee at the current address', async () => {
  const {addresses} = await readLines(
    'Manager Name,Employee Name,Current Address,Current City,Current PIN,Phone,Permanent Address,Permanent PIN',
    `Mohan Rao,${ASHA_ROW},9 Bapu Bazaar,342003`,
  );

  expect(addresses).toEqual([ASHA]);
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

it.each([
  [
    'Name / Mobile,Kaha bhejna hai',
    'Asha Rao 9822014563,"12 MG Road, Pune 411001"',
  ],
  ['Name & Address', '"Asha Rao, 12 MG Road, Pune 411001, 9822014563"'],
  ['Name,Address', 'Asha Rao,"12 MG Road\nPune - 411001\nPh 98220 14563"'],
  [
    'Name,Address,Phone',
    'Asha Rao,"Asha Rao, 12 MG Road, Pune 411001",9822014563',
  ],
  [
    'Name,Address,City & PIN,Phone',
    'Asha Rao,12 MG Road,Pune 411001,9822014563',
  ],
  [HEADER, 'Asha Rao,"12 MG Road, Pune",Pune,411001,9822014563'],
  [HEADER, 'Asha Rao,"12 MG Road, Maharashtra",Pune,411001,9822014563'],
])('splits what shares a cell under "%s"', async (header, row) => {
  expect((await readLines(header, row)).addresses).toEqual([ASHA]);
});
