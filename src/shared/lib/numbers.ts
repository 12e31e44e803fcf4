const INDIAN_DIGITS = /(?=[\u0966-\u0d6f])\p{Nd}/gu;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export interface Limits {
  min: number;
  max: number;
}

/** Every Indian script keeps its zero at the same place in a row of sixteen. */
export function toAsciiDigits(text: string): string {
  return text.replace(INDIAN_DIGITS, digit =>
    String((digit.charCodeAt(0) - '०'.charCodeAt(0)) % 16),
  );
}

/** A typed measure, or NaN. Some keypads offer only a comma as the decimal point. */
export function parseDecimal(text: string): number {
  const plain = toAsciiDigits(text).trim().replace(',', '.').replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

export function isWithin(value: number, {min, max}: Limits): boolean {
  return value >= min && value <= max;
}

export function clamp(value: number, {min, max}: Limits): number {
  return Math.min(Math.max(value, min), max);
}
