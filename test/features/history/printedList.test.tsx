import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';
import type {Stores} from '@/app/stores';
import {RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {
  expectScreen,
  expectText,
  fill,
  openApp,
  openFromMenu,
  tap,
} from '../../support/app';
import {openPrint, tapPrint} from '../../support/printing';

const JOB = [RAVI, SUNITA].map(address => ({
  label: addressLabel(address),
  copies: 1,
}));

function recordDaysAgo({history}: Stores, days: number) {
  jest.useFakeTimers({now: dayjs().subtract(days, 'day').toDate()});
  history.record(JOB, `${days} days ago`);
  jest.useRealTimers();
}

async function openPrinted(
  seed = ({history}: Stores) => history.record(JOB, '12 per sheet'),
) {
  const app = await openApp({seed});
  await openFromMenu('Printed');
  return app;
}

it('lists a job once the seller says that it printed', async () => {
  await openPrint([addressLabel(RAVI)]);
  await tapPrint();
  await tap('Yes, printed');
  await tap('Clear 1 label');
  await expectText('No labels yet');
  await openFromMenu('Printed');
  await expectScreen('Today');
  await expectText('Ravi Kumar');
});

it('sends a whole job back to the queue', async () => {
  const app = await openPrinted();
  await tap('Queue again');
  await expectText('2 labels added to the queue');
  expect(await app.queued()).toMatchObject(JOB);
});

it('sends one label back to the queue', async () => {
  const app = await openPrinted();
  await tap('Queue Ravi Kumar again');
  await expectText('Ravi Kumar added to the queue');
  expect(await app.queued()).toMatchObject([JOB[0]]);
});

it('finds a printed label by its PIN', async () => {
  await openPrinted();
  await fill(/^Search/, '342003');
  await expectText(SUNITA.name);
  expect(screen.queryByText(RAVI.name)).toBeNull();
});

it('forgets a job after 90 days', async () => {
  await openPrinted(stores =>
    [90, 91].forEach(days => recordDaysAgo(stores, days)),
  );
  await expectText('90 days ago');
  expect(screen.queryByText('91 days ago')).toBeNull();
});

it('clears the list after asking', async () => {
  await openPrinted();
  await tap('Clear this list');
  await tap('Clear');
  await expectText('Nothing printed yet');
});
