import {ASHA_ROW, HEADER, readLines} from './orderFiles';

const PREPAID = {kind: 'prepaid'};
const cod = (rupees: number | null) => ({kind: 'cod', rupees});

/** The payment of one order, which has a row for each line item. */
async function paymentOf(headers: string, ...items: string[]) {
  const {parcels} = await readLines(
    `Order No,${HEADER},${headers}`,
    ...items.map(cells => `7,${ASHA_ROW},${cells}`),
  );
  expect(parcels).toMatchObject([{orderRef: '7'}]);
  return parcels[0]?.payment;
}

it.each([
  ['COD Amount', '1450'],
  ['COD Amount', '"Rs. 1,450/-"'],
  ['COD Amount', '1449.60'],
  ['C.O.D. Rs.', '1450'],
  ['Paisa,Kul rakam', 'COD,1450'],
  ['Payment', 'COD 1450'],
  ['Payment,Total', 'Cash on delivery,1450'],
  ['Payment,Total Cost', 'COD,1450'],
  ['भुगतान,रकम', 'कैश ऑन डिलीवरी,१४५०'],
  ['Gateway,Total', 'Cash on Delivery (COD),1450'],
  ['COD,Amount', 'Yes,1450'],
  ['COD,Amount', '1,1450'],
  ['Payment,Total,Advance', 'COD,2000,550'],
  ['Payment,Total,Balance', 'COD,2000,1450'],
  ['Payment,Total,Adv', 'COD,2000,550'],
  ['Payment,Total,Bal', 'COD,2000,1450'],
  ['Payment,Total,Pending Amount', 'COD,2000,1450'],
  ['Payment,Total,Outstanding', 'PPCOD,2000,1450'],
])('collects ₹1,450 where "%s" is %s', async (headers, cells) => {
  expect(await paymentOf(headers, cells)).toEqual(cod(1450));
});

it.each([
  ['Payment,Total', 'Prepaid,1450', PREPAID],
  ['Payment,Total', 'UPI,1450', PREPAID],
  ['Payment,COD Amount', 'Prepaid,1450', PREPAID],
  ['Payment,Total,Advance', 'COD,1450,1450', PREPAID],
  ['Payment,COD Amount', 'Paid on 5 Jan,', PREPAID],
  ['Payment,Total', 'Not paid,1450', undefined],
  ['Total', '1450', undefined],
  ['Total,Balance', '1450,1450', undefined],
  ['COD,Amount', 'No,1450', undefined],
  ['COD Charges', '50', undefined],
])('collects nothing where "%s" is %s', async (headers, cells, payment) => {
  expect(await paymentOf(headers, cells)).toEqual(payment);
});

it.each([
  ['Payment', 'COD'],
  ['Payment,Total', 'COD,1.450'],
  ['Payment,Total', 'COD,-1450'],
  ['Payment,COD Amount', 'COD,0'],
  ['Payment,Price,Qty', 'COD,725,2'],
  ['Payment,Total', 'Partial COD,1450'],
  ['COD Amount', '1400+50'],

  ['Payment,COD Amount,Total', 'COD,1400+50,2000'],
])('asks for the amount where "%s" is %s', async (headers, cells) => {
  expect(await paymentOf(headers, cells)).toEqual(cod(null));
});

it.each([
  ['COD Amount', ['1000', '450'], 1450],
  ['Payment,Order Total', ['COD,1450', 'COD,1450'], 1450],
  ['COD Amount,Order Total', ['1450,1450', '1450,1450'], 1450],
  ['COD Amount,Order Total', ['725,1450', '725,1450'], 1450],
  ['COD Amount', ['725', '725'], null],
])(
  'reads "%s" over the line items %j as %s',
  async (headers, items, rupees) => {
    expect(await paymentOf(headers, ...items)).toEqual(cod(rupees));
  },
);

it.each([
  ['COD', 'No', '1450'],
  ['COD,Amount', 'No,900', 'Yes,1450'],
  ['Payment Method,Total', 'Wallet,900', 'COD,1450'],
  ['Remarks,Amount', 'Call after 5,900', 'COD,1450'],
])(
  'finds the one COD order at the end of "%s"',
  async (headers, usual, last) => {
    const rows = [...Array<string>(50).fill(usual), last].map(
      cells => `${ASHA_ROW},${cells}`,
    );
    const {parcels} = await readLines(`${HEADER},${headers}`, ...rows);

    expect(
      parcels.filter(({payment}) => payment?.kind === 'cod'),
    ).toMatchObject([{payment: cod(1450)}]);
  },
);

it('does not apply an amount inside the address unseen', async () => {
  const {parcels} = await readLines(
    'Name,Address',
    'Asha Rao,"12 MG Road, Pune 411001, COD 1450"',
  );

  expect(parcels).toMatchObject([
    {payment: cod(null), message: expect.stringContaining('COD 1450')},
  ]);
});

it.each([
  'Courier amt',
  'COD extra',
  'Total pcs',
  'Old balance',
  'Days pending',
])('does not collect the figure under "%s"', async header => {
  expect(await paymentOf(`${header},Payment,Amount`, '50,COD,1450')).toEqual(
    cod(1450),
  );
});
