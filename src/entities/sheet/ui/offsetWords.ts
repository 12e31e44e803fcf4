import type {TFunction} from 'i18next';

const DIRECTIONS = {
  x: {minus: 'left', plus: 'right'},
  y: {minus: 'up', plus: 'down'},
} as const;

/** "+2.0", "-0.5" or "0.0". */
export function signedMm(offsetMm: number): string {
  return `${offsetMm > 0 ? '+' : ''}${offsetMm.toFixed(1)}`;
}

/** "Moves print 2.0 mm right", so that nobody has to reason about signs. */
export function offsetWords(
  axis: 'x' | 'y',
  offsetMm: number,
  t: TFunction,
): string {
  const direction = DIRECTIONS[axis][offsetMm < 0 ? 'minus' : 'plus'];
  return offsetMm === 0
    ? t(`sheets.offset.none.${axis}`)
    : t(`sheets.offset.${direction}`, {mm: Math.abs(offsetMm).toFixed(1)});
}
