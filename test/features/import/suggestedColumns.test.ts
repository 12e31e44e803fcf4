import {ASHA, ASHA_ROW, BINA_ROW, BOTH, HEADER, readLines} from './orderFiles';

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
