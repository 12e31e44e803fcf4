import type {Drawing} from '@/shared/drawing/drawing';
import {createBreather} from '@/shared/lib/pause';
import type {Label} from './label';

export type LabelWarning =
  /** Some of the label's own text is cut, or set too small to read. */
  | {kind: 'overflow'}
  /** No bundled font has these letters, so they are left blank. */
  | {kind: 'missing-glyph'; letters: string[]}
  /** The address needed the QR code's room. */
  | {kind: 'qr-left-out'}
  /** The From address is cut. */
  | {kind: 'from-shortened'};

export interface DrawnLabel {
  drawing: Drawing;
  warnings: LabelWarning[];
}

export interface WarnedLabel {
  index: number;
  warnings: LabelWarning[];
}

/** The labels that have warnings. It works in slices, and stops early if cancelled. */
export async function collectWarnings(
  labels: readonly Label[],
  draw: (label: Label, index: number) => DrawnLabel,
  signal?: AbortSignal,
): Promise<WarnedLabel[]> {
  const breathe = createBreather();
  const warned: WarnedLabel[] = [];
  for (const [index, label] of labels.entries()) {
    await breathe();
    if (signal?.aborted) {
      break;
    }
    const {warnings} = draw(label, index);
    if (warnings.length > 0) {
      warned.push({index, warnings});
    }
  }
  return warned;
}
