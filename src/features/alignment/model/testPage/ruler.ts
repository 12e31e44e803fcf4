import type {Mark} from '@/shared/drawing/drawing';
import {filledRect} from '@/shared/drawing/marks';
import {setLine} from '@/shared/drawing/text/setLine';
import type {Typesetter} from '@/shared/drawing/text/typesetter';

export const RULER_LENGTH_MM = 100;

const LINE_MM = 0.15;
const NUMBER_STYLE = {sizePt: 7, weight: 'regular'} as const;
const NUMBER_HEIGHT_MM = 1.6;
/** From the ruler's spine to the near side of its numbers. */
const NUMBER_INSET_MM = 3.6;

type Lie = 'level' | 'upright';

function tickLengthMm(atMm: number): number {
  if (atMm % 10 === 0) {
    return 3;
  }
  return atMm % 5 === 0 ? 2.2 : 1.3;
}

/** A bar that starts on the spine, `atMm` along it. */
function bar(lie: Lie, atMm: number, alongMm: number, outMm: number): Mark {
  const startMm = atMm - LINE_MM / 2;
  return filledRect(
    lie === 'level'
      ? {xMm: startMm, yMm: 0, widthMm: alongMm, heightMm: outMm}
      : {xMm: 0, yMm: startMm, widthMm: outMm, heightMm: alongMm},
  );
}

function number(typesetter: Typesetter, lie: Lie, atMm: number): Mark[] {
  return setLine(
    typesetter,
    String(atMm),
    NUMBER_STYLE,
    lie === 'level'
      ? {
          xMm: atMm,
          baselineMm: NUMBER_INSET_MM + NUMBER_HEIGHT_MM,
          align: 'centre',
        }
      : {xMm: NUMBER_INSET_MM, baselineMm: atMm + NUMBER_HEIGHT_MM / 2},
  );
}

/** A millimetre ruler whose 0 is at the origin. */
export function drawRuler(typesetter: Typesetter, lie: Lie): Mark[] {
  const ticksMm = Array.from({length: RULER_LENGTH_MM + 1}, (_, atMm) => atMm);
  return [
    bar(lie, 0, RULER_LENGTH_MM + LINE_MM, LINE_MM),
    ...ticksMm.map(atMm => bar(lie, atMm, LINE_MM, tickLengthMm(atMm))),
    ...ticksMm
      .filter(atMm => atMm % 10 === 0)
      .flatMap(atMm => number(typesetter, lie, atMm)),
  ];
}
