import type {Size} from '@/shared/drawing/drawing';
import type {Limits} from '@/shared/lib/numbers';

export const PRINTER_KINDS = ['receipt58', 'receipt80', 'labelRoll'] as const;
export type PrinterKind = (typeof PRINTER_KINDS)[number];

/** The head is narrower than the paper: 384 and 576 dots. */
export const RECEIPT_WIDTHS = {
  receipt58: {paperMm: 58, printedMm: 48},
  receipt80: {paperMm: 80, printedMm: 72},
};

export interface LabelRoll extends Size {
  /** The bare backing between two labels. */
  gapMm: number;
  /** Moves the print right. */
  offsetXmm: number;
  /** Moves the print down. */
  offsetYmm: number;
}

export const ROLL_SIZES = [
  {widthMm: 100, heightMm: 150},
  {widthMm: 100, heightMm: 100},
  {widthMm: 100, heightMm: 50},
  {widthMm: 75, heightMm: 50},
  {widthMm: 50, heightMm: 30},
  {widthMm: 50, heightMm: 25},
] as const satisfies Size[];

/** The widest is what the head of a four-inch printer covers. */
export const ROLL_LIMITS: Record<keyof LabelRoll, Limits> = {
  widthMm: {min: 20, max: 108},
  heightMm: {min: 15, max: 300},
  gapMm: {min: 0, max: 10},
  offsetXmm: {min: -5, max: 5},
  offsetYmm: {min: -5, max: 5},
};

export interface PrinterSetup {
  kind: PrinterKind;
  /** Cuts receipt paper after each label. A printer with no cutter prints a stray letter instead. */
  cut: boolean;
  /** Longer pauses, for printers whose buffer overflows and garbles the print. */
  slow: boolean;
  /** Used only by a label roll. */
  roll: LabelRoll;
}

export interface Printer extends PrinterSetup {
  /** The Bluetooth address on Android. iOS gives an id that only this phone knows. */
  id: string;
  name: string;
}

export interface SavedPrinter extends Printer {
  /** ISO time. */
  lastUsed: string;
}

export function defaultSetup(kind: PrinterKind): PrinterSetup {
  return {
    kind,
    cut: false,
    slow: false,
    roll: {...ROLL_SIZES[0], gapMm: 3, offsetXmm: 0, offsetYmm: 0},
  };
}
