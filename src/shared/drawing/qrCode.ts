import {create} from 'qrcode';

/** The bytes that each version holds at error correction level M, from version 1. */
const CAPACITIES = [
  14, 26, 42, 62, 84, 106, 122, 152, 180, 213, 251, 287, 331, 362, 412, 450,
  504, 560, 624, 666,
];
const FIRST_VERSION_MODULES = 21;
const MODULES_PER_VERSION = 4;
/** Searching for the best of the eight masks takes six times as long. */
const MASK_PATTERN = 2;

/** Dark modules that follow each other in one row. */
export interface QrBar {
  column: number;
  row: number;
  length: number;
}

export interface QrCode {
  /** Modules along one side, without the quiet zone. */
  modules: number;
  bars: QrBar[];
}

/** The side of a URL's code, without encoding it. Infinity if it is too long. */
export function qrModulesFor(url: string): number {
  const index = CAPACITIES.findIndex(capacity => url.length <= capacity);
  return index < 0
    ? Infinity
    : FIRST_VERSION_MODULES + index * MODULES_PER_VERSION;
}

function barsOf(cells: Uint8Array, row: number): QrBar[] {
  const bars: QrBar[] = [];
  let column = cells.indexOf(1);
  while (column >= 0) {
    const nextLight = cells.indexOf(0, column);
    const end = nextLight < 0 ? cells.length : nextLight;
    bars.push({column, row, length: end - column});
    column = cells.indexOf(1, end);
  }
  return bars;
}

export function encodeQr(url: string): QrCode {
  // One byte segment keeps the size equal to what qrModulesFor promised.
  const {size, data} = create(
    [{mode: 'byte', data: new TextEncoder().encode(url)}],
    {errorCorrectionLevel: 'M', maskPattern: MASK_PATTERN},
  ).modules;
  const bars: QrBar[] = [];
  for (let row = 0; row < size; row++) {
    bars.push(...barsOf(data.subarray(row * size, (row + 1) * size), row));
  }
  return {modules: size, bars};
}
