import {screen} from '@testing-library/react-native';
import {
  expectText,
  fieldText,
  fill,
  openApp,
  openFromMenu,
  tap,
} from '../../support/app';
import {addressLabels, openShop, tapPrint} from '../../support/printing';

async function measureSheet(changes: Record<string, string> = {}) {
  const app = await openShop(addressLabels(1));
  await openFromMenu('Sheets');
  await tap('Measure your own sheet');
  const values = {
    'Sheet name': 'Jar labels',
    Columns: '3',
    Rows: '7',
    'Label width': '70',
    'Label height': '42,43',
    ...changes,
  };
  for (const [label, text] of Object.entries(values)) {
    await fill(label, text);
  }
  return app;
}

it('saves labels that fill the page exactly', async () => {
  const app = await measureSheet();
  await tap('Save sheet');
  await expectText('Your sheets');
  expect((await app.stored()).sheets.customSheets.getState()).toMatchObject([
    {name: 'Jar labels', cols: 3, labelHmm: 42.43},
  ]);
});

it('says by how much a layout is too wide', async () => {
  await measureSheet({'Gap across': '1.6'});
  await expectText('3.2 mm too wide');
  expect(screen.getByRole('button', {name: 'Save sheet'})).toBeDisabled();
});

it('refuses half a column', async () => {
  await measureSheet({Columns: '2.5'});
  await tap('Save sheet');
  await expectText('Enter a whole number');
});

it('centres the labels in one tap', async () => {
  await measureSheet({'Label width': '60', 'Label height': '40'});
  await tap('Centre the labels');
  expect([
    await fieldText('Left margin'),
    await fieldText('Top margin'),
  ]).toEqual(['15', '8.5']);
});

it('starts from a built-in sheet', async () => {
  await openApp();
  await openFromMenu('Sheets');
  await tap(/^21 per sheet/);
  await tap(/Start your own from this/);
  expect(await fieldText('Label width')).toBe('63.5');
});

it('falls back to the usual sheet when the last used one is deleted', async () => {
  const app = await measureSheet();
  await tap('Save sheet');
  await tap(/^Jar labels/);
  await tap(/Delete sheet/);
  await tap('Delete');
  await app.restart();
  await tapPrint();
  await expectText('12 per sheet');
});
