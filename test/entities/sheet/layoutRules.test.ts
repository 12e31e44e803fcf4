import {
  BUILT_IN_SHEETS,
  builtInSheet,
} from '@/entities/sheet/model/builtInSheets';
import {
  centredMargins,
  fitsPage,
  overhangOf,
  paperOf,
} from '@/entities/sheet/model/layoutRules';

const TWELVE = builtInSheet('a4-12');

it.each(BUILT_IN_SHEETS)(
  'accepts the built-in $id as a starting point',
  sheet => {
    expect(fitsPage(sheet)).toBe(true);
  },
);

it.each([
  [{marginLeftMm: 11.2}, {tooWideMm: 3.2, tooTallMm: 0}],
  [{marginLeftMm: 8.1}, {tooWideMm: 0.1, tooTallMm: 0}],
  [{rows: 7}, {tooWideMm: 0, tooTallMm: 39}],
  [
    {gapXmm: 7, gapYmm: 5},
    {tooWideMm: 1, tooTallMm: 2},
  ],
])('says by how much %j runs off the page', (change, overhang) => {
  expect(overhangOf({...TWELVE, ...change})).toEqual(overhang);
});

it.each([
  {cols: 3, labelWmm: 69.9, gapXmm: 0.1, marginLeftMm: 0.1},
  {rows: 7, labelHmm: 42.43, gapYmm: 0, marginTopMm: 0},
])('accepts the exact fit %j despite rounding', change => {
  expect(fitsPage({...TWELVE, ...change})).toBe(true);
});

it('centres the labels on the page', () => {
  expect(centredMargins({...TWELVE, labelWmm: 90})).toEqual({
    marginLeftMm: 14,
    marginTopMm: 9,
  });
});

it('never centres with a margin below zero', () => {
  expect(centredMargins({...TWELVE, cols: 3}).marginLeftMm).toBe(0);
});

it.each([
  [210, 297, 'A4'],
  [101.6, 152.4, '4x6'],
  [297, 210, 'custom'],
])('calls %d × %d mm paper %s', (pageWmm, pageHmm, paper) => {
  expect(paperOf({pageWmm, pageHmm})).toBe(paper);
});
