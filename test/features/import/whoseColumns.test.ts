import {ASHA, ASHA_ROW, BINA_ROW, BOTH, HEADER, readLines} from './orderFiles';

const SHOP = 'Neel Weaves,9 Bapu Bazaar,Jodhpur,342003,9314520678';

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
