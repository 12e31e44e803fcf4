import {builtInSheet} from '@/entities/sheet/model/builtInSheets';
import {cellOutlines} from '@/entities/sheet/model/cellOutlines';
import {cellBox} from '@/entities/sheet/model/cells';
import {printablePart} from '@/entities/sheet/model/inkArea';
import type {Sheet} from '@/entities/sheet/model/sheet';

const EDGE_TO_EDGE = builtInSheet('a4-24-70x37');

const cellInkBox = (sheet: Sheet, cell: number) =>
  printablePart(sheet, cellBox(sheet, cell));

it.each([
  ['a4-24-70x37', {xMm: 6, yMm: 6, widthMm: 64, heightMm: 31}],
  ['a5', {xMm: 6, yMm: 6, widthMm: 136, heightMm: 198}],
  ['4x6', {xMm: 3, yMm: 3, widthMm: 95.6, heightMm: 146.4}],
])('keeps the first label of %s out of the page margin', (id, box) => {
  expect(cellInkBox(builtInSheet(id), 1)).toEqual(box);
});

it('gives a label in the middle of the page its whole cell', () => {
  expect(cellInkBox(EDGE_TO_EDGE, 5)).toEqual(cellBox(EDGE_TO_EDGE, 5));
});

it('outlines only the sides of a cell that lie outside the margin', () => {
  const lines = cellOutlines(EDGE_TO_EDGE, [cellBox(EDGE_TO_EDGE, 1)]);
  expect(lines).toMatchObject([
    {xMm: 6, yMm: 36.85, widthMm: 64, ink: 'grey'},
    {xMm: 69.85, yMm: 6, heightMm: 31, ink: 'grey'},
  ]);
});
