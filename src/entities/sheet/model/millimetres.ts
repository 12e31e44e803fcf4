/** Never gives -0, which would show as "−0.0". */
export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return Math.round(value * factor) / factor + 0;
}

/** To a tenth, as packs print it, with no trailing zero: "99.1", "44". */
export function formatMm(lengthMm: number): string {
  return String(roundTo(lengthMm, 1));
}
