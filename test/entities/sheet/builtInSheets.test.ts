import {
  BUILT_IN_GROUPS,
  BUILT_IN_SHEETS,
  builtInSheet,
} from '@/entities/sheet/model/builtInSheets';
import {cellBox, cellCount} from '@/entities/sheet/model/cells';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';

it('keeps the ids that saved corrections refer to, with other makes under their count', () => {
  const ids = BUILT_IN_GROUPS.map(({usual, otherMakes}) =>
    [usual, ...otherMakes].map(sheet => sheet.id).join(' '),
  );
  expect(ids).toEqual([
    'a4-2',
    'a4-4',
    'a4-6',
    'a4-8',
    'a4-12 a4-12-oddy a4-12-l7164 a4-12-l7177',
    'a4-14',
    'a4-16',
    'a4-21',
    'a4-24 a4-24-oddy a4-24-70x37',
    'a4-65',
    'a4-110 a4-110-38x13',
    'a5',
    '4x6',
  ]);
});

it.each(BUILT_IN_SHEETS.filter(sheet => sheet.paper === 'A4'))(
  'has as many labels on $id as its id says',
  sheet => {
    expect(String(cellCount(sheet))).toBe(sheet.id.split('-')[1]);
  },
);

it.each([
  [1, 4, 10],
  [2, 106, 10],
  [3, 4, 57],
  [12, 106, 245],
])('puts cell %i of the 12 sheet at %i, %i mm', (cell, xMm, yMm) => {
  expect(cellBox(builtInSheet('a4-12'), cell)).toEqual({
    xMm,
    yMm,
    widthMm: 100,
    heightMm: 44,
  });
});

it('counts only the 65 and 110 sheets as stickers', () => {
  const stickers = BUILT_IN_SHEETS.filter(sheet =>
    isStickerSized(sheet.labelWmm, sheet.labelHmm),
  );
  expect(stickers.map(cellCount)).toEqual([65, 110, 110]);
});

it.each([
  [50, 30, false],
  [49.9, 100, true],
  [100, 29.9, true],
])(
  'says of a %d × %d mm label that it is a sticker: %s',
  (widthMm, heightMm, expected) => {
    expect(isStickerSized(widthMm, heightMm)).toBe(expected);
  },
);
