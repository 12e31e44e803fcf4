import type {Mark} from '@/shared/drawing/drawing';
import type {LabelWarning} from '../labelWarning';

/** The body or the footer of a label, set from its own top left corner. */
export interface LabelPart {
  marks: Mark[];
  heightMm: number;
  warnings: LabelWarning[];
}

export const EMPTY_PART: LabelPart = {marks: [], heightMm: 0, warnings: []};

export function labelPart(
  {marks, heightMm}: Pick<LabelPart, 'marks' | 'heightMm'>,
  warnings: LabelWarning[] = [],
): LabelPart {
  return {marks, heightMm, warnings};
}
