import fc from 'fast-check';
import {
  isCellOf,
  labelsOnPage,
  nextFreeCell,
  pageCount,
} from '@/entities/sheet/model/placement';

const FIVE_FROM_TEN = {labelCount: 5, cellsPerPage: 12, startCell: 10};

const anyPlacement = fc.integer({min: 1, max: 110}).chain(cellsPerPage =>
  fc.record({
    cellsPerPage: fc.constant(cellsPerPage),
    startCell: fc.integer({min: 1, max: cellsPerPage}),
    labelCount: fc.integer({min: 0, max: 300}),
  }),
);

it('fills the first page from the start cell and the next from cell 1', () => {
  const cells = [0, 1].map(page =>
    labelsOnPage(FIVE_FROM_TEN, page).map(({cell}) => cell),
  );
  expect(cells).toEqual([
    [10, 11, 12],
    [1, 2],
  ]);
});

it('places every label once, in order, with no empty page', () => {
  fc.assert(
    fc.property(anyPlacement, placement => {
      const pages = Array.from({length: pageCount(placement)}, (_, page) =>
        labelsOnPage(placement, page),
      );
      expect(pages).not.toContainEqual([]);
      expect(pages.flat().map(({labelIndex}) => labelIndex)).toEqual([
        ...Array(placement.labelCount).keys(),
      ]);
    }),
    {seed: 4},
  );
});

it('reaches a far page without placing the pages before it', () => {
  const endless = {...FIVE_FROM_TEN, labelCount: 1e12};
  expect(labelsOnPage(endless, 1e9)[0]).toEqual({
    labelIndex: 12e9 - 9,
    cell: 1,
  });
});

it.each([
  [5, 3],
  [3, 1],
  [0, 10],
])(
  'after %i labels from cell 10 of 12, starts next at cell %i',
  (labelCount, cell) => {
    expect(nextFreeCell({...FIVE_FROM_TEN, labelCount})).toBe(cell);
  },
);

it.each([0, 13, 1.5, NaN])('refuses %d as a cell of 12', cell => {
  expect(isCellOf(12, cell)).toBe(false);
});
