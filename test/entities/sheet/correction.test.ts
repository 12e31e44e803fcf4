import {
  BUILT_IN_SHEETS,
  builtInSheet,
} from '@/entities/sheet/model/builtInSheets';
import {
  applyCorrection,
  crowdedEdges,
  isCorrectionInRange,
} from '@/entities/sheet/model/correction';
import {NO_CORRECTION, type Correction} from '@/entities/sheet/model/sheet';
import type {Mark} from '@/shared/drawing/drawing';
import {filledRect} from '@/shared/drawing/marks';

function correctedSquare(
  xMm: number,
  yMm: number,
  change: Partial<Correction>,
): Mark[] {
  const marks = [filledRect({xMm, yMm, widthMm: 10, heightMm: 10})];
  const page = {widthMm: 200, heightMm: 300, marks};
  return applyCorrection(page, {...NO_CORRECTION, ...change}).marks;
}

it('adds exactly the offset at 100%', () => {
  expect(correctedSquare(4, 10, {offsetXmm: 2, offsetYmm: -0.5})).toMatchObject(
    [{xMm: 6, yMm: 9.5, widthMm: 10, heightMm: 10}],
  );
});

it('scales about the page centre and adds the offset afterwards', () => {
  expect(
    correctedSquare(100, 50, {offsetXmm: 5, scaleX: 1.1, scaleY: 0.9}),
  ).toMatchObject([
    {
      xMm: expect.closeTo(105),
      yMm: expect.closeTo(60),
      widthMm: 11,
      heightMm: 9,
    },
  ]);
});

it.each([
  [{offsetXmm: -10, offsetYmm: 10, scaleX: 0.9, scaleY: 1.1}, true],
  [{offsetXmm: 10.1}, false],
  [{offsetYmm: NaN}, false],
  [{scaleX: 0.89}, false],
  [{scaleY: 1.11}, false],
])('says of %p that it is in range: %s', (change, expected) => {
  expect(isCorrectionInRange({...NO_CORRECTION, ...change})).toBe(expected);
});

it('finds no ink near an edge of any sheet without a correction', () => {
  expect(
    BUILT_IN_SHEETS.flatMap(sheet => crowdedEdges(sheet, NO_CORRECTION)),
  ).toEqual([]);
});

it.each([
  ['a4-12', {offsetXmm: 2}, []],
  ['a4-12', {offsetXmm: 2.5}, ['right']],
  ['a4-12', {offsetYmm: -7}, ['top']],
  ['a4-12', {scaleX: 1.04}, ['left', 'right']],
  ['a4-110', {offsetXmm: 6}, []],
])('on %s, finds that %j crowds the edges %j', (id, change, edges) => {
  expect(crowdedEdges(builtInSheet(id), {...NO_CORRECTION, ...change})).toEqual(
    edges,
  );
});
