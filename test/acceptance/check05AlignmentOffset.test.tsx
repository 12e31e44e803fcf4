import {screen} from '@testing-library/react-native';
import {PATH_UNITS_PER_MM} from '@/shared/drawing/svgPaths';
import {fill, tap} from '../support/app';
import {
  addressLabels,
  openPrint,
  previewedCells,
  tapPrint,
} from '../support/printing';

/** The x of every shape's first point in the preview, in mm. */
async function previewInkXmm() {
  await previewedCells();
  const paths = screen.container
    .queryAll(node => node.type === 'RNSVGPath')
    .map(node => node.props.d);
  const ink = paths.sort((a, b) => b.length - a.length)[0];
  return [...ink.matchAll(/M(-?[\d.]+)/g)].map(
    ([, x]) => x / PATH_UNITS_PER_MM,
  );
}

it('shifts every label 2 mm to the right, also after a restart', async () => {
  const app = await openPrint(addressLabels(3));
  const before = await previewInkXmm();

  await tap(/Alignment/);
  await tap(/Measure/, 'tab');
  await fill('X offset', '2');
  await tap('Save for 12 per sheet');
  await tap('Done');
  await app.restart();
  await tapPrint();

  expect(before.length).toBeGreaterThan(100);
  expect(await previewInkXmm()).toEqual(
    before.map(xMm => expect.closeTo(xMm + 2, 1)),
  );
});
