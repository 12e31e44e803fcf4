import {screen} from '@testing-library/react-native';
import type {Stores} from '@/app/stores';
import {NO_CORRECTION} from '@/entities/sheet/model/sheet';
import {expectText, fill, tap} from '../../support/app';
import {addressLabels, openPrint} from '../../support/printing';

const SHIFTED = {...NO_CORRECTION, offsetXmm: 1.5};
const alreadyAligned = ({sheets}: Stores) =>
  sheets.setCorrection('a4-12', SHIFTED);

async function openAlignment(seed?: (stores: Stores) => void) {
  const app = await openPrint(addressLabels(1), seed);
  await tap(/Alignment/);
  return {
    ...app,
    correctionOf: async (id: string) =>
      (await app.stored()).sheets.memos.getState().get(id)?.correction,
  };
}

async function enterReadings(readings: Record<string, string>) {
  await tap('Use a ruler', 'radio');
  for (const [letter, reading] of Object.entries(readings)) {
    await fill(new RegExp(`line ${letter}$`), reading);
  }
}

async function saveCorrection() {
  await tap(/^Save for/);
  await expectText(/^Saved for/);
}

it('says the direction of an offset in words, with a comma as the point', async () => {
  await openAlignment();
  await tap(/Measure/, 'tab');
  await fill('Y offset', '-0,5');
  await expectText('Moves print 0.5 mm up');
});

it('refuses an offset past 10 mm', async () => {
  await openAlignment();
  await tap(/Measure/, 'tab');
  await fill('X offset', '12');
  await expectText('Enter a number from -10 to 10');
  expect(screen.getByRole('button', {name: /^Save for/})).toBeDisabled();
});

it('warns when a correction pushes ink to the edge', async () => {
  await openAlignment();
  await tap(/Measure/, 'tab');
  await fill('X offset', '5');
  await expectText(/very near the paper’s right edge/);
});

it('works out a correction from a measured test page', async () => {
  const app = await openAlignment();
  await tap('Print test page');
  await enterReadings({A: '22', B: '192', C: '19', D: '276'});
  await saveCorrection();
  expect(await app.correctionOf('a4-12')).toEqual({
    ...NO_CORRECTION,
    offsetXmm: -2,
    offsetYmm: 1,
  });
});

it('refines the saved correction in a second round', async () => {
  const app = await openAlignment(alreadyAligned);
  await tap(/1 Print/, 'tab');
  await tap('Print test page');
  await enterReadings({A: '20.5', B: '190.5', C: '20', D: '277'});
  await saveCorrection();
  expect(await app.correctionOf('a4-12')).toEqual({
    ...NO_CORRECTION,
    offsetXmm: 1,
  });
});

it('does not correct twice when the same page is measured again', async () => {
  const app = await openAlignment();
  await tap('Print test page');
  await enterReadings({A: '22', B: '192', C: '20', D: '277'});
  await saveCorrection();
  await tap('Measure again');
  await enterReadings({A: '22', B: '192', C: '20', D: '277'});
  await saveCorrection();
  expect((await app.correctionOf('a4-12')).offsetXmm).toBe(-2);
});

it('names the slip when readings are in centimetres', async () => {
  await openAlignment();
  await tap(/Measure/, 'tab');
  await enterReadings({A: '2', B: '19', C: '20', D: '277'});
  expect(await screen.findAllByText(/looks like centimetres/)).toHaveLength(2);
});

it('copies a correction to the sheets of the same paper only', async () => {
  const app = await openAlignment(alreadyAligned);
  await tap(/Use for all A4 sheets/);
  await tap('Use for all');
  await expectText('All A4 sheets are aligned');
  expect(await app.correctionOf('a4-24')).toEqual(SHIFTED);
  expect(await app.correctionOf('a5')).toBeUndefined();
});

it('resets a correction after asking', async () => {
  const app = await openAlignment(alreadyAligned);
  await tap(/Reset this correction/);
  await tap('Reset');
  await expectText('Print test page');
  expect(await app.correctionOf('a4-12')).toBeNull();
});
