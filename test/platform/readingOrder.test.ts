import fc from 'fast-check';
import {linesInReadingOrder} from '@/platform/recognition/readingOrder';

const LETTER_WIDTH_PX = 20;
const LINE_HEIGHT_PX = 36;
const LINE_PITCH_PX = 48;

function block(leftPx: number, topPx: number, ...texts: string[]) {
  const lines = texts.map((text, index) => {
    const top = topPx + index * LINE_PITCH_PX;
    const right = leftPx + text.length * LETTER_WIDTH_PX;
    const bottom = top + LINE_HEIGHT_PX;
    const cornerPoints = [
      {x: leftPx, y: top},
      {x: right, y: top},
      {x: right, y: bottom},
      {x: leftPx, y: bottom},
    ] as const;
    return {text, cornerPoints};
  });
  return {lines};
}

function turn({lines}: ReturnType<typeof block>, degrees: number) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const move = ({x, y}: {x: number; y: number}) => ({
    x: Math.round(x * cos - y * sin),
    y: Math.round(x * sin + y * cos),
  });
  return {
    lines: lines.map(({text, cornerPoints: [a, b, c, d]}) => ({
      text,
      cornerPoints: [move(a), move(b), move(c), move(d)] as const,
    })),
  };
}

it('reads paragraphs from the top down', () => {
  const blocks = [
    block(0, 300, '98765 43210'),
    block(40, 0, 'सुनीता चौहान'),
    block(0, 100, 'शास्त्री नगर', 'जोधपुर'),
  ];
  expect(linesInReadingOrder(blocks)).toEqual([
    'सुनीता चौहान',
    'शास्त्री नगर',
    'जोधपुर',
    '98765 43210',
  ]);
});

it('reads a row from the left, though its right end sits a little higher', () => {
  expect(
    linesInReadingOrder([block(400, 92, '411001'), block(0, 100, 'PIN')]),
  ).toEqual(['PIN', '411001']);
});

it('orders the lines inside a paragraph', () => {
  const {lines} = block(0, 0, 'Ravi Kumar', 'MG Road', 'Pune');
  expect(linesInReadingOrder([{lines: lines.reverse()}])).toEqual([
    'Ravi Kumar',
    'MG Road',
    'Pune',
  ]);
});

it('does not shuffle two addresses that stand side by side', () => {
  const blocks = [
    block(600, 0, 'From: Meera', 'Jaipur 302003'),
    block(0, 0, 'To: Ravi', 'Pune 411001'),
  ];
  expect(linesInReadingOrder(blocks)).toEqual([
    'To: Ravi',
    'Pune 411001',
    'From: Meera',
    'Jaipur 302003',
  ]);
});

it("keeps a message's time off the line of the phone number beside it", () => {
  expect(
    linesInReadingOrder([block(0, 0, '98765 43210'), block(300, 8, '10:42')]),
  ).toEqual(['98765 43210', '10:42']);
});

it('reads a page the same at any tilt, in whatever order it was found', () => {
  const page = [
    block(0, 0, 'Ravi Kumar'),
    block(900, 0, 'Order 1042'),
    block(0, 80, 'Flat 2, Shanti Kunj', 'MG Road, Camp'),
    block(0, 200, 'Pune'),
    block(900, 200, '411001'),
    block(0, 260, '98765 43210'),
  ];
  const expected = page.flatMap(({lines}) => lines.map(({text}) => text));
  fc.assert(
    fc.property(
      fc.shuffledSubarray(page, {minLength: page.length}),
      fc.integer({min: -180, max: 180}),
      (found, degrees) => {
        expect(
          linesInReadingOrder(found.map(each => turn(each, degrees))),
        ).toEqual(expected);
      },
    ),
    {seed: 6},
  );
});

it('keeps the order it was given when a line has no position', () => {
  const blocks = [block(0, 100, 'Ravi Kumar'), {lines: [{text: 'Pune'}]}];
  expect(linesInReadingOrder(blocks)).toEqual(['Ravi Kumar', 'Pune']);
});

it('gives no lines for an image with no text', () => {
  expect(linesInReadingOrder([])).toEqual([]);
});
