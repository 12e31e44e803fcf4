import {screen} from '@testing-library/react-native';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {expectScreen, expectText, tap} from '../../support/app';
import {openImport} from './openImport';
import {ASHA_ROW, BINA_ROW, HEADER, textFile} from './orderFiles';

function ordersWhereBinaHas(header: string, cell: string) {
  return textFile(`${HEADER},${header}`, `${ASHA_ROW},`, `${BINA_ROW},${cell}`);
}

it.each([
  ['Order Status', 'Cancelled'],
  ['status', 'wc-cancelled'],
  ['Order State', 'CANCELED'],
  ['Remarks', 'cancelled by customer'],
  ['स्थिति', 'रद्द'],
  ['Cancelled at', '2027-01-05 10:14:00 +0530'],
])('leaves out an order whose %s is %s', async (header, cell) => {
  const app = await openImport(ordersWhereBinaHas(header, cell));
  await tap('Import 1 order');

  await expectScreen('1 label added');
  const rows = await app.queued();
  expect(rows.map(({label}) => labelTitle(label))).toEqual(['Asha Rao']);
});

it('keeps an order whose remark only speaks of cancelling', async () => {
  await openImport(ordersWhereBinaHas('Remarks', 'Do not cancel'));

  await expectText('Import 2 orders');
});

it.each(['Unshipped', ''])(
  'keeps an order with one item cancelled and one marked "%s"',
  async status => {
    await openImport(
      textFile(
        `Order ID,${HEADER},Item status`,
        `#1001,${ASHA_ROW},Cancelled`,
        `#1001,${ASHA_ROW},${status}`,
      ),
    );

    await expectText('Import 1 order');
  },
);

it('imports cancelled orders when the seller asks for them', async () => {
  await openImport(ordersWhereBinaHas('Status', 'Cancelled'));
  await tap('Leave out 1 cancelled order', 'switch');

  await expectText('Import 2 orders');
});

it('does not blame the columns when every order is cancelled', async () => {
  await openImport(textFile(`${HEADER},Status`, `${ASHA_ROW},Cancelled`));

  await expectText('Leave out 1 cancelled order');
  expect(screen.queryByText(/Choose the column/)).toBeNull();
});
